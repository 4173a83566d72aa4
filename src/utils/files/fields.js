import { KIND_NAMES, kindOf } from "../geo/shape.js";

export const PART_CIRCLE_FIELDS = ["start_deg", "end_deg"];
const PARCEL_PART_FIELDS = ["part_no", "part_count", "others_m2"];
/** A table has columns for these only where a shape needs them. */
export const RARE_FIELDS = [...PART_CIRCLE_FIELDS, ...PARCEL_PART_FIELDS, "deed_m2"];

/** What every export says about a measurement, beside its name and notes. Sizes are in m and m². */
export const FIELDS = ["kind", "area_m2", "length_m", "radius_m", "center_lat", "center_lng", ...RARE_FIELDS];

const toMillimeters = (size) => Math.round(size * 1000) / 1000;

/** The name of a record's group, and its colour. Exports list them first among its attributes. */
export const BELONGING = ["group", "color"];

/** The records of an export: `measurements`, and then one with a `point` for each of the named `points`. */
export const withPoints = (measurements, points = []) => [
  ...measurements,
  ...points.map((point) => ({ name: point.name, notes: "", group: point.group, point })),
];

const partFieldsOf = ({ number, count, otherPartsM2 }) => ({
  part_no: number,
  part_count: count,
  others_m2: toMillimeters(otherPartsM2),
});

/** The `part` that a Map of an export's fields gives, if it gives one. */
export function statedPart(values) {
  const [number, count, otherPartsM2] = PARCEL_PART_FIELDS.map((key) => Number(values.get(key)));
  const isSound = number >= 1 && count >= number && otherPartsM2 >= 0 && Number.isFinite(count + otherPartsM2);
  return isSound ? { number, count, otherPartsM2 } : undefined;
}

/** The declared area that a Map of an export's fields gives, if it gives one. */
export function statedDeclaredArea(values) {
  const areaM2 = Number(values.get("deed_m2"));
  return areaM2 > 0 && areaM2 < Infinity ? areaM2 : undefined;
}

const shapeFieldsOf = (measurement) => ({
  kind: measurement.kind,
  ...(kindOf(measurement).hasArea && { area_m2: toMillimeters(measurement.areaM2) }),
  length_m: toMillimeters(measurement.lengthM),
  ...kindOf(measurement).fields(measurement),
  ...(measurement.part && partFieldsOf(measurement.part)),
  ...(measurement.declaredAreaM2 > 0 && { deed_m2: toMillimeters(measurement.declaredAreaM2) }),
});

/** The `FIELDS` that apply to a record. */
export const fieldsOf = (record) => (record.point ? { kind: "favorite" } : shapeFieldsOf(record));

/** The module of the kind that a file's `kind` field names, or null: other programs use that field for anything. */
export const statedKind = (kind) => (KIND_NAMES.includes(kind) ? kindOf({ kind }) : null);

const OWN_KEYS = new Set(["name", "notes", "wkt", ...FIELDS, ...BELONGING]);

/** A record's [key, text] pairs. Those that came with an import go under keys that no export uses for something else. */
export const attributesOf = (record) => [
  ...BELONGING.filter((key) => record[key]).map((key) => [key, record[key]]),
  ...(record.attributes ?? []).map(([key, text]) => [OWN_KEYS.has(key.toLowerCase()) ? `${key}_` : key, text]),
];

export const attributeKeysOf = (measurements) => [...new Set(measurements.flatMap(attributesOf).map(([key]) => key))];

/** The grid that those of `measurements` that were imported in one all came in. */
export function sharedGridOf(measurements) {
  const grids = measurements.flatMap(({ grid }) => grid ?? []);
  return grids.every(({ definition }) => definition === grids[0].definition) ? grids[0] : undefined;
}
