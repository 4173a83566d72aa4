import { barePoint } from "../geo/point.js";
import { kindOf, measureShape } from "../geo/shape.js";
import { pickFields, withChanges } from "../saved/format.js";
import { fitName, fitNotes } from "./names.js";
import { DETAIL_FIELDS, MEASUREMENT_FORMAT, SHAPE_FIELDS } from "./schema.js";

const NO_SHAPE = Object.fromEntries(Object.keys(SHAPE_FIELDS).map((name) => [name, undefined]));

/** The fields of a measurement or a drawing that say what is drawn. */
export const pickShape = (source) => pickFields(source, SHAPE_FIELDS);

function measured(source) {
  const { holes: _holes, ...own } = pickShape(source);
  const shape = { ...own, ...kindOf(source).geometry(source) };
  return { ...shape, ...measureShape(shape) };
}

const withBarePoints = (fields) => ({
  ...fields,
  points: fields.points.map(barePoint),
  holes: fields.holes?.map((hole) => hole.map(barePoint)),
});

const checked = (record) =>
  MEASUREMENT_FORMAT.read({ ...record, name: fitName(record.name), notes: fitNotes(record.notes ?? "") });

/** As `createMeasurement`, for points that hold only `lat` and `lng`. It keeps them, which spares a file a second copy. */
export function adoptShape(fields) {
  const createdAt = fields.createdAt ?? new Date().toISOString();
  return checked({ createdAt, updatedAt: createdAt, ...pickFields(fields, DETAIL_FIELDS), ...measured(fields) });
}

/**
 * A Measurement of a shape, with its sizes worked out and an overlong name or notes cut to fit. It takes the fields
 * that schema.js declares. Throws where the name is empty or the shape incomplete.
 */
export const createMeasurement = (fields) => adoptShape(withBarePoints(fields));

/**
 * `measurement` with other details (undefined takes one away), or with a whole new shape where `changes` has points.
 * All else stays, fields of a later release included.
 */
export function reviseMeasurement(measurement, changes) {
  const details = Object.fromEntries(Object.entries(changes).filter(([name]) => Object.hasOwn(DETAIL_FIELDS, name)));
  const shape = changes.points && {
    ...NO_SHAPE,
    problems: undefined,
    ...measured(withBarePoints({ kind: measurement.kind, ...changes })),
  };
  return checked(withChanges(measurement, { ...details, ...shape }));
}
