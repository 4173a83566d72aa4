// The app loads all of these, and JSTS with them, on first use, as one bundle.
export { merge, subtract } from "./combine.js";
export { splitByLine } from "./line.js";
export { inset, outset, widen } from "./offset.js";
export { twiceCoveredM2 } from "./overlap.js";
export { bearingAlong, bearingOfLongestEdge, splitIntoShares } from "./shares.js";
export { cutMover, cutTurner, planCuts } from "./cuts.js";
export { shapeAt } from "./picking.js";
export { solveDivision } from "./solve.js";
