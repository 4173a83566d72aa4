import { measureShape } from "../geo/shape.js";
import { fitName, fitNotes } from "./names.js";
import { parseMeasurement } from "./schema.js";

/** As `createMeasurement`, for points that hold only `lat` and `lng`. It keeps them, which spares a file a second copy. */
export function adoptShape({
  id,
  name,
  notes,
  kind,
  points,
  holes,
  radiusM,
  createdAt = new Date().toISOString(),
  updatedAt = createdAt,
}) {
  const shape = {
    kind,
    points: kind === "circle" ? points.slice(0, 1) : points,
    ...(kind === "area" && holes?.length > 0 && { holes }),
    radiusM: kind === "circle" ? radiusM : null,
  };
  const texts = { name: fitName(name), notes: fitNotes(notes ?? "") };
  return parseMeasurement({ id, ...texts, ...shape, ...measureShape(shape), createdAt, updatedAt });
}

const bareRing = (points) => points.map(({ lat, lng }) => ({ lat, lng }));

/**
 * A Measurement of a shape, with its sizes worked out and an overlong name or notes cut to fit.
 * Throws where the name is empty or the shape incomplete.
 */
export const createMeasurement = (fields) =>
  adoptShape({ ...fields, points: bareRing(fields.points), holes: fields.holes?.map(bareRing) });
