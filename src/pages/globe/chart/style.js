// Each colour is given by day and by night. Those of land and sea are the ground's own, in earth.frag.glsl.
const LAND = ["#66784f", "#3a4650"];
const SEA = ["#164a8c", "#0a1736"];
const RIVER = ["#6db3f2", "#3f74b8"];

/** Drawn only where an added region has the true coast, since the globe's own is a kilometre or so off. */
export const COAST = [
  { layer: "sea", fill: SEA },
  { layer: "land", fill: LAND },
  { layer: "shore", kinds: ["sea"], fill: SEA },
  { layer: "shore", kinds: ["land"], fill: LAND },
];

/** From the bottom up. A `width` in points makes lines. */
export const INLAND = [
  { layer: "ground", kinds: ["farmland", "orchard", "meadow", "park"], fill: ["#7f9156", "#414e55"] },
  { layer: "ground", kinds: ["scrub", "wetland"], fill: ["#6f7f50", "#3a4850"] },
  { layer: "ground", kinds: ["forest"], fill: ["#3c5c38", "#273840"] },
  { layer: "ground", kinds: ["rock", "sand"], fill: ["#96937f", "#555e6b"] },
  { layer: "ground", kinds: ["ice"], fill: ["#dde8ee", "#7c8ca3"] },
  { layer: "ground", kinds: ["residential", "industrial", "institution"], fill: ["#b3a78f", "#8a7248"] },
  { layer: "waterways", fill: RIVER, width: 1.3 },
  { layer: "water", fill: ["#2563ab", "#16305f"] },
  { layer: "roads", kinds: ["secondary", "runway"], fill: ["#d9d2b4", "#8f8468"], width: 0.9 },
  { layer: "roads", kinds: ["motorway", "primary"], fill: ["#f5e6b0", "#d9ae5c"], width: 1.5 },
];

/** The kinds of town, from the best known down, each with the reach of its streets in kilometres. */
export const TOWN_KM = { capital: 2.5, city: 4, town: 1.9, village: 0.9 };
export const TOWN_GLOW = ["#d8cbb0", "#ffc266"];
