// The thread that draws tiles, for one set of regions.
import { parentPort, workerData } from "node:worker_threads";
import { gzipSync } from "node:zlib";
import { openCoverage } from "../regions/coverage.js";
import { openCachedDatabase, openToRead } from "../world/cachedDatabase.js";
import { WORLD_MAP } from "../world/databases.js";
import { openGazetteer } from "../world/gazetteer/gazetteer.js";
import { openTowns } from "../world/towns.js";
import { openFeatures, openPoints } from "./featureTable.js";
import { openLandforms } from "./landforms.js";
import { renderTile } from "./renderTile.js";

const worldMap = openFeatures(openCachedDatabase(workerData.dataDir, WORLD_MAP));
const towns = openTowns(workerData.dataDir);
const regions = workerData.files
  .map(openToRead)
  .map((db) => ({ featuresIn: openFeatures(db), pointsFrom: openPoints(db), covers: openCoverage(db) }));
const landformsIn = openLandforms(openGazetteer(workerData.dataDir), regions);

parentPort.on("message", (tile) =>
  parentPort.postMessage(gzipSync(renderTile(tile, { worldMap, towns, regions, landformsIn }))),
);
