// The one definition of a Measurement. An optional field is one line in one of these two tables.
import * as v from "valibot";
import { barePoint, pointList } from "../geo/point.js";
import { KIND_NAMES, kindOf, measureShape } from "../geo/shape.js";
import { COLOR, defineFormat, MOMENT, TEXT } from "../saved/format.js";

const SIZE = v.pipe(v.number(), v.finite(), v.minValue(0));
const BEARING = v.pipe(SIZE, v.ltValue(360));
const MIN_HOLE_POINTS = 3;

/** What is drawn. These go into the drawing and its draft, and a new shape replaces them all. */
export const SHAPE_FIELDS = {
  kind: v.picklist(KIND_NAMES),
  points: pointList(1),
  holes: v.optional(v.array(pointList(MIN_HOLE_POINTS))),
  radiusM: v.nullish(SIZE, null),
  // A part circle runs clockwise from the first to the second.
  bearings: v.optional(v.tuple([BEARING, BEARING])),
  // The [from, to] of each stretch that a walk did not record.
  unrecorded: v.optional(v.array(pointList(2))),
};

/** What is said about a shape. These stay when it is redrawn. */
export const DETAIL_FIELDS = {
  id: TEXT,
  name: TEXT,
  notes: v.optional(v.string(), ""),
  groupId: v.optional(TEXT),
  color: v.optional(COLOR),
  rateIds: v.optional(v.array(TEXT)),
  // What an imported file said: its [key, text] pairs, the whole parcel's area, and which of its parts this is.
  attributes: v.optional(v.array(v.tuple([v.string(), v.string()]))),
  declaredAreaM2: v.optional(SIZE),
  part: v.optional(v.object({ number: SIZE, count: SIZE, otherPartsM2: SIZE })),
  // The coordinate system that it came in: "EPSG:n", or the text of a .prj that has no code.
  grid: v.optional(v.object({ name: TEXT, definition: TEXT })),
  createdAt: MOMENT,
  updatedAt: MOMENT,
  // Its place among those that were saved together.
  batchIndex: v.optional(v.number()),
};

// Fields of a later release are kept as they are.
const MeasurementSchema = v.pipe(
  v.looseObject({
    ...SHAPE_FIELDS,
    ...DETAIL_FIELDS,
    areaM2: v.nullish(SIZE, null),
    lengthM: SIZE,
    problems: v.optional(v.array(TEXT)),
  }),
  v.check((shape) => kindOf(shape).isWhole(shape), "The shape is incomplete"),
);

const wrapRing = (points) => (points.some(({ lng }) => lng > 180 || lng < -180) ? points.map(barePoint) : points);

/** Version 1 of a measurement, and of a draft, allowed longitudes past ±180. */
export const wrapLongitudes = (shape) => ({
  ...shape,
  points: wrapRing(shape.points),
  ...(shape.holes && { holes: shape.holes.map(wrapRing) }),
});

/** Version 1 sized an outline that crosses itself by a signed sum, and kept no warning. */
function withEnclosedArea(measurement) {
  const sizes = kindOf(measurement).hasArea && measureShape(measurement);
  return sizes.problems ? { ...measurement, ...sizes } : measurement;
}

export const MEASUREMENT_FORMAT = defineFormat(MeasurementSchema, [
  (released) => withEnclosedArea(wrapLongitudes(released)),
]);
