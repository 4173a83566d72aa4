import path from "node:path";
import { listSources } from "../../sources/store.js";
import { UserError } from "../../UserError.js";
import { openTowns } from "../../world/towns.js";
import { ADDRESS_FIELDS } from "./fields.js";
import { createPositionReader } from "./position.js";
import { readRows } from "./readRows.js";
import { toCamera } from "./toCamera.js";
import { isLinkOnly } from "../catalogue/linkOnly.js";
import { mergeCameras } from "../catalogue/merge.js";
import { runAtOnce } from "../catalogue/slices.js";
import { SOURCE_KIND, writeCameras } from "../catalogue/sourceFile.js";

const MAX_ROWS = 200_000;
const CAMERA_NOTES = {
  "cameras watch roads, so the app hides them until road cameras are switched on": ({ tags }) => tags.includes("road"),
  "addresses do not say whether they give video or stills, which the checker will find out": (camera) =>
    camera.isMediaGuessed,
};

function convert(rows, config, progress) {
  const towns = openTowns(config.dataDir);
  const cameras = [];
  const [skipped, notes] = [{}, {}];
  const count = (table, label) => label && (table[label] = (table[label] ?? 0) + 1);
  try {
    const context = { towns, positionOf: createPositionReader(rows, towns), isLocalOnly: config.isLocalOnly };
    rows.forEach((row, index) => {
      if (index % 500 === 0) progress(`Placing cameras: ${index} of ${rows.length}`);
      const { camera, skipped: reason, note } = toCamera(row, context);
      if (camera) cameras.push(camera);
      count(skipped, reason);
      count(notes, note);
    });
  } finally {
    towns.close();
  }
  return { cameras, skipped, notes };
}

// A list whose every row is skipped is reported like any other, but must not wipe out the cameras of its last version.
function refuseToEmpty(name, skipped, { dataDir }) {
  const earlier = listSources(dataDir).find((source) => source.name === name);
  if (!earlier || Object.values(earlier.kept).every((count) => count === 0)) return;
  const reasons = Object.entries(skipped).map(([reason, count]) => `${count} ${reason}`);
  throw new UserError(`The file has no usable camera (${reasons.join(", ")}), so ${name} stays as it was.`);
}

async function build({ input, name = path.basename(input), directory, config, progress }, read = readRows) {
  const rows = await read(input, name);
  if (rows.length > MAX_ROWS) throw new UserError(`A list may have ${MAX_ROWS} rows, and this has ${rows.length}.`);
  if (!rows.some((row) => Object.keys(ADDRESS_FIELDS).some((name) => row[name]))) {
    throw new UserError('The file lists no camera address. Each camera needs one, as "streamUrl" or "url".');
  }
  const { cameras: found, skipped, notes } = convert(rows, config, progress);
  const cameras = runAtOnce(mergeCameras(found));
  if (cameras.length === 0) refuseToEmpty(name, skipped, config);
  if (found.length > cameras.length) skipped["duplicates, merged"] = found.length - cameras.length;
  writeCameras(directory, cameras);
  const kept = { "video cameras": 0, "still cameras": 0 };
  for (const { media, url } of cameras) {
    const label = media === "page" || isLinkOnly(new URL(url).hostname, config) ? "links" : `${media} cameras`;
    kept[label] = (kept[label] ?? 0) + 1;
  }
  for (const [label, applies] of Object.entries(CAMERA_NOTES)) {
    const { length } = cameras.filter(applies);
    if (length > 0) notes[label] = length;
  }
  return { kept, skipped, notes };
}

/** For a list that is ours, and so is in no file. */
export const importerOfRows = (rows) => ({ kind: SOURCE_KIND, build: (job) => build(job, () => rows) });

export default { kind: SOURCE_KIND, build };
