import path from "node:path";
import { createMapWriter } from "../basemap/mapWriter.js";
import { createPlaceWriter } from "../places/placeWriter.js";
import { buildGraph } from "../routing/buildGraph.js";
import { UserError } from "../UserError.js";
import { openTowns } from "../world/towns.js";
import { createCoverageWriter } from "./coverage.js";
import { createDraftDatabase, createElementStore } from "./elementStore.js";
import { readOsm } from "./readOsm.js";
import { REGION_FILE, REGION_FORMAT } from "./region.js";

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

function writeShapes({ db, elements, towns, progress }) {
  const [map, places, cover] = [createMapWriter(db), createPlaceWriter(db), createCoverageWriter(db)];
  const total = elements.countShapes();
  let [done, cutOff] = [0, 0];
  for (const shape of elements.shapes()) {
    if (done++ % 1000 === 0) progress(`Drawing the map: ${percent(Math.min(1, done / total))}`);
    const isUsed = [map.add(shape), places.add(shape)].includes(true);
    if (!isUsed && shape.isCut) cutOff++;
    if (isUsed && isLocal(shape.tags))
      (shape.position ? [shape.position] : (shape.lines[0] ?? shape.polygons[0][0])).forEach(cover);
  }
  return {
    ...map.finish(),
    ...places.finish(towns, (share) => progress(`Indexing places: ${percent(share)}`)),
    cutOff,
  };
}

async function writeDatabase({ input, directory, config, progress }) {
  const elements = createElementStore(path.join(directory, "elements.sqlite"));
  const db = createDraftDatabase(path.join(directory, REGION_FILE));
  let towns;
  try {
    for await (const block of readOsm(input)) {
      block.elements.forEach(elements.add);
      progress(`Reading ${path.basename(input)}: ${percent(block.share)}`);
    }
    towns = openTowns(config.dataDir);
    const report = writeShapes({ db, elements, towns, progress });
    db.exec("COMMIT");
    return report;
  } finally {
    towns?.close();
    db.close();
    elements.discard();
  }
}

async function build(job) {
  const counts = await writeDatabase(job);
  const kept = describe(counts, KEPT);
  if (Object.keys(kept).length === 0) {
    throw new UserError(`${path.basename(job.input)} holds no roads, buildings, land or places.`);
  }
  const skipped = describe(counts, SKIPPED);
  const obstacle = counts.roads > 0 ? await buildGraph(job) : "the file has no roads";
  if (obstacle) skipped[`road network, since ${obstacle}; there will be no directions`] = 1;
  return { format: REGION_FORMAT, hasGraph: !obstacle, kept, skipped };
}

export default { kind: "region", build };
