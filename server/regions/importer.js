import fs from "node:fs";
import path from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createMapWriter } from "../basemap/mapWriter.js";
import { createPlaceWriter } from "../places/placeWriter.js";
import { buildGraph } from "../routing/buildGraph.js";
import { requireFreeSpace } from "../sources/freeSpace.js";
import { UserError } from "../UserError.js";
import { openTowns } from "../world/towns.js";
import { createCoverageWriter } from "./coverage.js";
import { createDraftDatabase, createElementStore } from "./elementStore.js";
import { readOsm } from "./readOsm.js";
import { REGION_FILE, REGION_FORMAT } from "./region.js";
import { roadKind } from "./tags.js";

// The disk that an import takes at its peak. A city full of addresses takes more than its file's size suggests, so the
// room is checked again once the elements are counted.
const ROOM = { fixed: 10e6, perFileByte: 7, graphPerFileByte: 5, perShape: 200, perPlace: 650 };

function requireRoom({ input, directory }, bytesFor) {
  requireFreeSpace(directory, ROOM.fixed + bytesFor(fs.statSync(input).size), `Adding ${path.basename(input)}`);
}

// The words for one and for many.
const KEPT = {
  roads: ["road", "roads"],
  buildings: ["building", "buildings"],
  ground: ["land area", "land areas"],
  water: ["water area", "water areas"],
  places: ["place", "places"],
  addresses: ["address", "addresses"],
  streets: ["street name", "street names"],
  towns: ["town", "towns"],
};
const SKIPPED = {
  cutOff: ["outline that the extract cuts off", "outlines that the extract cuts off"],
  unnamed: ["place with no name to search for", "places with no name to search for"],
};

const describe = (counts, words) =>
  Object.fromEntries(
    Object.entries(words)
      .filter(([name]) => counts[name] > 0)
      .map(([name, [one, many]]) => [counts[name] === 1 ? one : many, counts[name]]),
  );

const percent = (share) => `${Math.floor(share * 100)}%`;
// Borders, coasts and ferry lines run on far past an extract's edge, so they do not show where its data is.
const isLocal = (tags) => tags.highway || tags.building || tags.landuse || tags.amenity || tags.natural === "peak";

async function writeShapes({ db, elements, towns, progress }) {
  // Each report also leaves a turn for tending the tools that build the road network meanwhile.
  const report = (line) => nextTurn(progress(line));
  const [map, places, cover] = [createMapWriter(db), createPlaceWriter(db), createCoverageWriter(db)];
  const total = elements.countShapes();
  let [done, cutOff] = [0, 0];
  for (const shape of elements.shapes()) {
    if (done++ % 1000 === 0) await report(`Drawing the map: ${percent(Math.min(1, done / total))}`);
    const isUsed = [map.add(shape), places.add(shape)].includes(true);
    if (!isUsed && shape.isCut) cutOff++;
    if (isUsed && isLocal(shape.tags))
      (shape.position ? [shape.position] : (shape.lines[0] ?? shape.polygons[0][0])).forEach(cover);
  }
  elements.discard();
  return {
    ...map.finish(),
    ...(await places.finish(towns, (share) => report(`Indexing places: ${percent(share)}`))),
    cutOff,
  };
}

/** Resolves to whether the extract has a road. */
async function readElements(job, elements) {
  let [hasRoads, bytes] = [false, 0];
  for await (const block of readOsm(job.input)) {
    for (const element of block.elements) {
      const { type, tags } = element;
      elements.add(element);
      hasRoads ||= Boolean(type === "way" && tags && roadKind(tags));
      if (tags) bytes += ROOM.perShape + (tags.name || tags["addr:housenumber"] ? ROOM.perPlace : 0);
    }
    job.progress(`Reading ${path.basename(job.input)}: ${percent(block.share)}`);
  }
  requireRoom(job, (size) => bytes + size * ROOM.graphPerFileByte);
  return hasRoads;
}

async function writeDatabase({ directory, config, progress }, elements) {
  const towns = openTowns(config.dataDir);
  const db = createDraftDatabase(path.join(directory, REGION_FILE));
  const scratch = path.join(directory, "scratch.sqlite");
  try {
    db.prepare("ATTACH ? AS scratch").run(scratch);
    const counts = await writeShapes({ db, elements, towns, progress });
    db.exec("COMMIT");
    return counts;
  } finally {
    towns.close();
    db.close();
    fs.rmSync(scratch, { force: true });
  }
}

/** The map and the road network are built side by side. `obstacle` is why there is no network, if there is none. */
async function writeRegion(job, elements) {
  const hasRoads = await readElements(job, elements);
  const stopping = new AbortController();
  let counts;
  const progress = (line) => counts && job.progress(line);
  const graph = hasRoads ? buildGraph({ ...job, progress, signal: stopping.signal }) : "the file has no roads";
  const graphEnded = Promise.allSettled([graph]);
  try {
    counts = await writeDatabase(job, elements);
    return { counts, obstacle: await graph };
  } finally {
    stopping.abort();
    await graphEnded;
  }
}

async function build(job) {
  requireRoom(job, (size) => size * ROOM.perFileByte);
  const elements = createElementStore(path.join(job.directory, "elements.sqlite"));
  const { counts, obstacle } = await writeRegion(job, elements).finally(elements.discard);
  const kept = describe(counts, KEPT);
  if (Object.keys(kept).length === 0) {
    throw new UserError(`${path.basename(job.input)} holds no roads, buildings, land or places.`);
  }
  const skipped = describe(counts, SKIPPED);
  if (obstacle) skipped[`road network, since ${obstacle}; there will be no directions`] = 1;
  return { format: REGION_FORMAT, hasGraph: !obstacle, kept, skipped };
}

export default { kind: "region", build };
