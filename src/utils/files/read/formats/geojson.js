import { BACKUP_FORMAT } from "../../backupFormat.js";
import { FileRefusal, refuseTooDeep, refuseTooMany } from "../../refusal.js";
import { progressInText, wholeText } from "../text.js";
import { otherFormat } from "./otherFormats.js";

const TYPES = /^(feature(collection)?|geometrycollection|(multi)?(point|linestring|polygon)|circle)$/;

const listOf = (value) => (Array.isArray(value) ? value : []);
const isObject = (value) => typeof value === "object" && value !== null;

function checkDepth(value, depth) {
  refuseTooDeep(depth);
  for (const member of Object.values(value)) if (isObject(member)) checkDepth(member, depth + 1);
}

function textOf(value) {
  if (!isObject(value)) return String(value ?? "");
  checkDepth(value, 1);
  return JSON.stringify(value);
}

const typeOf = (object) => textOf(object?.type).toLowerCase();

const toLine = (positions) => ({ type: "line", positions: listOf(positions) });
const toPolygon = (rings) => ({ type: "polygon", rings: eachOf(rings, (ring) => [listOf(ring)]) });
const toPoint = (position) => ({ type: "point", position });

function eachOf(members, toPart) {
  refuseTooMany(listOf(members).length);
  return listOf(members).flatMap(toPart);
}

/** The parts of a GeoJSON geometry. */
export function partsOf(geometry, depth = 1) {
  if (!geometry) return [];
  refuseTooDeep(depth);
  const { coordinates } = geometry;
  const type = typeOf(geometry);
  if (type === "polygon") return [toPolygon(coordinates)];
  if (type === "multipolygon") return eachOf(coordinates, toPolygon);
  if (type === "linestring") return [toLine(coordinates)];
  if (type === "multilinestring") return eachOf(coordinates, toLine);
  if (type === "point" || type === "circle") return [toPoint(coordinates)];
  if (type === "multipoint") return [{ type: "point", positions: listOf(coordinates) }];
  if (type !== "geometrycollection") return [{ type: "unreadable" }];
  return eachOf(geometry.geometries, (member) => partsOf(member, depth + 1));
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
    // Python writes a missing number as a bare NaN.
    const mended = text.replace(/([[,:]\s*)NaN(?=\s*[,\]}])/g, "$1null");
    return mended === text ? parseLines(text) : parse(mended);
  }
}

function systemOf(object) {
  const crs = object?.crs;
  const { name, code, href } = crs?.properties ?? {};
  return textOf(typeof crs === "string" ? crs : (name ?? code ?? href)) || undefined;
}

function featuresIn(root) {
  if (root?.format === BACKUP_FORMAT) throw new FileRefusal("isBackup");
  if (root?.type === "Topology") throw otherFormat("TopoJSON");
  if (root?.geometryType || root?.spatialReference) throw otherFormat("Esri JSON");
  if (!(root?.type ? TYPES.test(typeOf(root)) : Array.isArray(root?.features))) throw otherFormat();
  const system = systemOf(root);
  const isGeometry = "coordinates" in root || "geometries" in root;
  const records = "features" in root ? listOf(root.features) : [isGeometry ? { geometry: root } : root];
  refuseTooMany(records.length);
  return records.map((record) => ({ record, system }));
}

function toFeature({ record, system }) {
  const { id, properties, geometry } = record ?? {};
  const attributes = isObject(properties) ? Object.entries(properties) : [];
  if (geometry?.radius) attributes.push(["radius", geometry.radius]);
  return {
    id: textOf(id),
    attributes: attributes.map(([key, value]) => [key, textOf(value)]),
    parts: partsOf(geometry),
    system: systemOf(geometry) ?? systemOf(record) ?? system,
  };
}

export function* readGeoJson(bytes) {
  const records = parse(yield* wholeText(bytes)).flatMap(featuresIn);
  for (const [index, record] of records.entries()) {
    yield { feature: toFeature(record), progress: progressInText(index / records.length) };
  }
}
