// The databases of world data. The number in a name rises with each change to what its script writes.
import path from "node:path";

const scriptAt = (file) => path.join(import.meta.dirname, file);

export const TOWNS = { name: "towns-5.sqlite", script: scriptAt("buildTowns.js") };
export const GAZETTEER = { name: "gazetteer-2.sqlite", script: scriptAt("gazetteer/buildGazetteer.js") };
export const WORLD_MAP = { name: "world-map-3.sqlite", script: scriptAt("../basemap/buildWorldMap.js") };
