import { FileRefusal } from "../../refusal.js";
import { LAYER_FILE, layersIn, readLayer, refuseLoneSibling, stemOf } from "../shapefile/layers.js";
import { isWorkbook, readWorkbook } from "../tables/workbook.js";
import { formatOfPacked, otherFormat } from "./otherFormats.js";
import { listZip, progressInPacked, unzipFiles } from "./unzip.js";

export const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 8;

const MAP_FILE = /\.(kml|kmz|gpx|geojson[ls]?)(\.gz)?$/i;
// These may as well be a download's description or its list of codes.
const MAYBE_MAP_FILE = /\.(json|jsonl|ndjson|xml|csv|tsv|txt|wkt|xlsx|zip)(\.gz)?$/i;
const NOT_A_MAP = ["unknownFormat", "otherFormat", "noColumns", "empty", "encoding"];

/** A path inside the archive in one spelling, whatever its slashes, dots, letter case and escaped spaces. */
function plainPath(path) {
  const steps = [];
  for (const step of path.toLowerCase().replaceAll("%20", " ").split(/[\\/]/)) {
    if (step === "..") steps.pop();
    else if (step !== "." && step !== "") steps.push(step);
  }
  return steps.join("/");
}

/** Reads every file once: doc.kml first, and a linked file where its link stands. Returns why any was no map file. */
function* readFiles(files, readInner) {
  const totalBytes = files.reduce((sum, file) => sum + file.bytes.length, 0);
  const byPath = new Map(files.map((file) => [plainPath(file.name), file]));
  const unread = new Set(files);
  const refusals = [];
  let readBytes = 0;

  function* readFile(file) {
    if (!unread.delete(file)) return;
    let share = 0;
    for (const { progress = share, ...item } of readInner(file.bytes)) {
      readBytes += (progress - share) * file.bytes.length;
      share = progress;
      const href = item.link?.href;
      const target = href && (byPath.get(plainPath(`${file.name}/../${href}`)) ?? byPath.get(plainPath(href)));
      if (target) yield* readFile(target);
      else yield { ...item, progress: progressInPacked(Math.min(1, readBytes / totalBytes)) };
    }
  }

  for (const file of [byPath.get("doc.kml"), ...files]) {
    try {
      yield* readFile(file);
    } catch (error) {
      if (MAP_FILE.test(file.name) || !(error instanceof FileRefusal && NOT_A_MAP.includes(error.reason))) throw error;
      refusals.push(error);
    }
  }
  return refusals;
}

const isShpName = (name) => /\.shp$/i.test(name);

/** Beside a Shapefile, tables and XML describe it, and a map file of its name holds the same shapes again. */
function wantedAmong(names) {
  const layers = new Set(names.filter(isShpName).map(stemOf));
  if (layers.size === 0) return (name) => MAP_FILE.test(name) || MAYBE_MAP_FILE.test(name);
  return (name) => (layers.has(stemOf(name)) ? LAYER_FILE.test(name) : MAP_FILE.test(name) || /\.zip$/i.test(name));
}

/** Reads the Shapefiles and other map files among `{ name, bytes }`. */
export function* readTogether(allFiles, readInner) {
  const isWanted = wantedAmong(allFiles.map(({ name }) => name));
  const files = allFiles.filter(({ name }) => isWanted(name));
  const layers = layersIn(files);
  for (const [index, layer] of layers.entries()) {
    for (const item of readLayer(layer, layers.length > 1)) {
      if (item.progress) item.progress = progressInPacked((index + item.progress) / layers.length);
      yield item;
    }
  }
  const others = files.filter(({ name }) => !LAYER_FILE.test(name));
  const refusals = yield* readFiles(others, readInner);
  if (layers.length > 0 || refusals.length < others.length) return;
  throw refusals.find(({ reason }) => reason !== "unknownFormat") ?? otherFormat();
}

/** Reads a workbook, or the map files in a KMZ or ZIP. */
export function* readZip(bytes, unpacked, readInner) {
  const sizes = listZip(bytes);
  if (isWorkbook(sizes)) return yield* readWorkbook(bytes, sizes, unpacked);
  const names = [...sizes.keys()];
  refuseLoneSibling(names.filter((name) => !name.endsWith("/")));
  const other = formatOfPacked(names);
  if (other && !names.some((name) => MAP_FILE.test(name) || isShpName(name))) throw otherFormat(other);

  const isWanted = wantedAmong(names);
  const wanted = new Map([...sizes].filter(([name]) => isWanted(name)));
  return yield* readTogether(yield* unzipFiles(bytes, wanted, unpacked), readInner);
}
