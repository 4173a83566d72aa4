import { BACKUP_FORMAT } from "../backupFormat.js";
import { FileRefusal } from "../refusal.js";
import { requireDegrees } from "./crs.js";
import { toNumber } from "./numbers.js";
import { progressInText, wholeText } from "./text.js";

const MAX_DEPTH = 20;

const listOf = (value) => (Array.isArray(value) ? value : []);
const toPoint = (position) =>
  Array.isArray(position) ? { lat: toNumber(position[1]), lng: toNumber(position[0]) } : { lat: NaN, lng: NaN };
const toLine = (positions) => ({ kind: "distance", points: listOf(positions).map(toPoint) });

function toArea(rings) {
  const [points = [], ...holes] = listOf(rings).map((ring) => listOf(ring).map(toPoint));
  return { kind: "area", points, holes };
}

/** The parts of a GeoJSON geometry. */
export function partsOf(geometry, depth = 0) {
  if (!geometry) return [];
  requireDegrees(geometry.crs);
  const { coordinates } = geometry;
  const type = String(geometry.type).toLowerCase();
  if (type === "polygon") return [toArea(coordinates)];
  if (type === "multipolygon") return listOf(coordinates).map(toArea);
  if (type === "linestring") return [toLine(coordinates)];
  if (type === "multilinestring") return listOf(coordinates).map(toLine);
  if (type === "point" || type === "multipoint") return [{ kind: "point" }];
  if (type !== "geometrycollection" || depth > MAX_DEPTH) return [{ kind: "unreadable" }];
  return listOf(geometry.geometries).flatMap((member) => partsOf(member, depth + 1));
}

// QGIS and ogr2ogr also write one feature a line, with or without a record separator before each.
function parseLines(text) {
  try {
    const lines = text.split("\n").map((line) => line.replace("\x1e", "").trim());
    return lines.filter(Boolean).map((line) => JSON.parse(line));
  } catch {
    throw new FileRefusal("damaged");
  }
}

function parse(text) {
  try {
    return [JSON.parse(text)].flat();
  } catch {
    return parseLines(text);
  }
}

function featuresIn(root) {
  if (root?.format === BACKUP_FORMAT) throw new FileRefusal("isBackup");
  // Esri JSON and TopoJSON look alike, but hold their shapes another way.
  const isGeoJson = root?.type ? root.type !== "Topology" : Array.isArray(root?.features) && !root.geometryType;
  if (!isGeoJson) throw new FileRefusal("unknownFormat");
  requireDegrees(root.crs);
  if ("features" in root) return listOf(root.features);
  return ["coordinates" in root || "geometries" in root ? { geometry: root } : root];
}

export function* readGeoJson(bytes) {
  const features = parse(yield* wholeText(bytes)).flatMap(featuresIn);
  for (let index = 0; index < features.length; index++) {
    const { properties, geometry, crs } = features[index] ?? {};
    // Let go as it is read, a large file is never in memory twice.
    features[index] = null;
    requireDegrees(crs);
    const attributes = typeof properties === "object" ? Object.entries(properties ?? {}) : [];
    const progress = progressInText(index / features.length);
    yield { feature: { attributes, parts: partsOf(geometry) }, progress };
  }
}
