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

// The most that an import takes on disk, in sizes of its file.
const PEAK_SIZES = 12;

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
const isLocal = (tags) => tags.highway || tags.building || tags.landuse || tags.amenity;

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
async function readElements({ input, progress }, elements) {
  let hasRoads = false;
  for await (const block of readOsm(input)) {
    block.elements.forEach(elements.add);
    hasRoads ||= block.elements.some(({ type, tags }) => type === "way" && tags && roadKind(tags));
    progress(`Reading ${path.basename(input)}: ${percent(block.share)}`);
  }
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
  requireFreeSpace(job.directory, PEAK_SIZES * fs.statSync(job.input).size, `Adding ${path.basename(job.input)}`);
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
