import * as v from "valibot";
import { pointList } from "../geo/point.js";
import { kindOf } from "../geo/shape.js";
import { SHAPE_FIELDS, wrapLongitudes } from "../measurements/schema.js";
import { defineFormat } from "../saved/format.js";
import { isComplete } from "./drawing.js";

// A shape with corners may lack some yet. Any other is whole from its first point.
const canBeDrawn = (drawing) =>
  drawing.activeRing <= drawing.holes.length && (kindOf(drawing).hasCorners || kindOf(drawing).isWhole(drawing));

/** An unsaved drawing, as it is stored. */
export const DRAFT_FORMAT = defineFormat(
  v.pipe(
    v.looseObject({
      ...SHAPE_FIELDS,
      holes: v.array(pointList(0)),
      activeRing: v.pipe(v.number(), v.integer(), v.minValue(0)),
      measurementId: v.nullable(v.string()),
      originals: v.optional(v.array(v.pipe(v.looseObject(SHAPE_FIELDS), v.check(isComplete)))),
    }),
    v.check(canBeDrawn),
  ),
  [wrapLongitudes],
);
