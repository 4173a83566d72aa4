export const CATEGORY_ICONS = { city: "business", beach: "umbrella", mountain: "triangle", landmark: "flag" };
