// A whole shape in one cell: well-known text, an ODK geoshape or geotrace, or GeoJSON.
import { wktToGeoJSON } from "betterknown";
import { FileRefusal } from "../../refusal.js";
import { partsOf } from "../formats/geojson.js";
import { isBlank } from "../shapes/positions.js";

// A header such as "Surface (ha)" or "Polygon (name)" is no shape.
const WKT =
  /^(?:srid\s*=\s*(\d+)\s*;\s*)?((?:multi)?(?:point|linestring|polygon)|multi(?:surface|curve)|geometrycollection|(?:curve|compound)\w+?|circularstring)\s*(?:zm?|m)?\s*(?:\((?!\s*(?!nan|null)\p{L}[\p{L} °.]*\))|empty$)/iu;
const GEOSHAPE = /^-?\d+\.\d+(?: +[-\d.]+){1,3} *; *-?\d+\.\d+ +-?\d/;
const GEOJSON = /^\{[^]{0,2000}"coordinates"/;
const NUMBER = /^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?$/i;

/** 2 for a cell that holds a line or polygon, 1 for a point or a shape cut short, and 0 for any other. */
export function rateShapeCell(cell = "") {
  const type = WKT.exec(cell.slice(0, 100))?.[2];
  if (type) return /point/i.test(type) || !/(\)|empty)$/i.test(cell) ? 1 : 2;
  return GEOSHAPE.test(cell) || GEOJSON.test(cell) ? 2 : 0;
}

// The library wants each position to have just the values that its type announces, and reads "4B" as 4.
function flatPosition(_, opening, position) {
  if (/empty/i.test(position)) return opening + position;
  const [x, y] = position.trim().split(" ");
  if (isBlank(x) || (y !== undefined && isBlank(y))) return `${opening}NaN NaN`;
  if (!NUMBER.test(x) || !NUMBER.test(y)) throw new Error("Not a position");
  return `${opening}${x} ${y}`;
}

function readWkt(cell, srid) {
  const flat = cell
    .replace(/^srid[^;]*;/i, "")
    .replace(/\s+/g, " ")
    .replace(/(?<=point|string|polygon|collection) ?(zm?|m)\b/gi, "")
    .replace(/([(,])([^(),]*)(?=[,)])/g, flatPosition);
  return { parts: partsOf(wktToGeoJSON(flat)), system: Number(srid) > 0 ? `EPSG:${srid}` : undefined };
}

/** "latitude longitude altitude accuracy;" for each point. A geoshape ends where it began, and a geotrace does not. */
function readGeoshape(cell) {
  const points = cell.split(";").filter((point) => point.trim() !== "");
  const positions = points.map((point) => point.trim().split(/\s+/, 2).reverse());
  const isClosed = positions.length > 3 && positions[0].every((value, axis) => +value === +positions.at(-1)[axis]);
  return {
    parts: [isClosed ? { type: "polygon", rings: [positions] } : { type: "line", positions, isRecorded: true }],
  };
}

/** `{ parts, system? }`, as a feature has them. */
export function readShapeCell(cell = "") {
  if (isBlank(cell)) return { parts: [] };
  try {
    if (GEOSHAPE.test(cell)) return readGeoshape(cell);
    if (!cell.startsWith("{")) return readWkt(cell, WKT.exec(cell.slice(0, 100))?.[1]);
    const json = JSON.parse(cell);
    return { parts: partsOf(json.geometry ?? json) };
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    return { parts: [{ type: "unreadable" }] };
  }
}
