// The engine takes a spoilt tile for land with no roads, so the tiles are checked here.
import fs from "node:fs";
import path from "node:path";
import { filesIn, findDamage } from "../sources/checksums.js";
import { GRAPH_FOLDER } from "./engine.js";

// Where a tile's header states the tile's size. It is all there is to check in a region with no checksums.
const SIZE_AT = 224;

function hasStatedSize(file) {
  const [handle, stated] = [fs.openSync(file), Buffer.alloc(4)];
  try {
    return fs.readSync(handle, stated, 0, 4, SIZE_AT) === 4 && stated.readUInt32LE() === fs.fstatSync(handle).size;
  } finally {
    fs.closeSync(handle);
  }
}

/** What is wrong with the road network in a region's folder, or undefined. */
export function findGraphDamage(directory) {
  const graph = path.join(directory, GRAPH_FOLDER);
  const tiles = fs.existsSync(graph) ? filesIn(graph).filter((name) => name.endsWith(".gph")) : [];
  if (tiles.length === 0) return `${GRAPH_FOLDER} is missing`;
  const cut = tiles.find((name) => !hasStatedSize(path.join(graph, name)));
  return cut
    ? `${path.join(GRAPH_FOLDER, cut)} is damaged`
    : findDamage(directory, (name) => name.startsWith(GRAPH_FOLDER));
}
