// The globe's data names a category by its index here, so the order is part of the API.
export const WEBCAM_CATEGORIES = ["city", "beach", "mountain", "landmark"];
