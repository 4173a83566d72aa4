// Coordinate systems load on first use, as one bundle: Metro moves whatever two lazy bundles share into start-up.
export { findSystem, textOfSystem } from "./findSystem.js";
export { placerOf } from "./placer.js";
export { searchGrids, suggestGrids } from "./offers.js";
export { projectorOf } from "./projector.js";
