import * as v from "valibot";
import { MIN_POINTS } from "../geo/shape.js";

export const MAX_RADIUS_M = 100_000;

// A plain loop with no calls: a schema for each of a track's 50,000 points would slow every start of the app.
function areAllPoints(points) {
  for (let index = 0; index < points.length; index++) {
    const lat = points[index]?.lat;
    const lng = points[index]?.lng;
    if (typeof lat !== "number" || typeof lng !== "number") return false;
    if (!(lat >= -90 && lat <= 90 && lng >= -360 && lng <= 360)) return false;
  }
  return true;
}

const ring = (minPoints) =>
  v.custom((points) => Array.isArray(points) && points.length >= minPoints && areAllPoints(points));

const size = v.pipe(v.number(), v.finite(), v.minValue(0));
const text = v.pipe(v.string(), v.nonEmpty());
const moment = v.pipe(
  v.string(),
  v.check((iso) => !Number.isNaN(Date.parse(iso))),
);

const hasItsGeometry = ({ kind, points, radiusM }) =>
  points.length >= MIN_POINTS[kind] && (kind !== "circle" || (radiusM > 0 && radiusM <= MAX_RADIUS_M));

export const MeasurementSchema = v.pipe(
  v.object({
    id: text,
    kind: v.picklist(Object.keys(MIN_POINTS)),
    name: text,
    notes: v.optional(v.string(), ""),
    points: ring(1),
    holes: v.optional(v.array(ring(MIN_POINTS.area))),
    radiusM: v.nullish(size, null),
    areaM2: v.nullish(size, null),
    lengthM: size,
    createdAt: moment,
    updatedAt: moment,
  }),
  v.check(hasItsGeometry, "The shape is incomplete"),
);

/** Returns the Measurement in `data`, or throws where it is not one. */
export const parseMeasurement = (data) => v.parse(MeasurementSchema, data);
