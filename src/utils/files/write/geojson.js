import { kindOf } from "../../geo/shape.js";
import { attributesOf, fieldsOf, withPoints } from "../fields.js";
import { linesOf, withRightHandRule } from "./rings.js";

const positionsOf = (line) => line.map(({ lat, lng }) => [lng, lat]);

function geometryOf(shape) {
  if (shape.point) return { type: "Point", coordinates: positionsOf([shape.point])[0] };
  return kindOf(shape).hasArea
    ? { type: "Polygon", coordinates: withRightHandRule(linesOf(shape)).map(positionsOf) }
    : { type: "LineString", coordinates: positionsOf(shape.points) };
}

const featureOf = (measurement) => ({
  type: "Feature",
  properties: {
    name: measurement.name,
    notes: measurement.notes,
    ...fieldsOf(measurement),
    ...Object.fromEntries(attributesOf(measurement)),
    // Web maps draw a shape in these.
    ...(measurement.color && { stroke: measurement.color, fill: measurement.color }),
  },
  geometry: geometryOf(measurement),
});

export const writeGeoJson = (measurements, { points } = {}) =>
  `${JSON.stringify({ type: "FeatureCollection", features: withPoints(measurements, points).map(featureOf) })}\n`;
