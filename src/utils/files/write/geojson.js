import { kindOf } from "../../geo/shape.js";
import { attributesOf, fieldsOf } from "../fields.js";
import { linesOf, withRightHandRule } from "./rings.js";

const positionsOf = (line) => line.map(({ lat, lng }) => [lng, lat]);

const geometryOf = (shape) =>
  kindOf(shape).hasArea
    ? { type: "Polygon", coordinates: withRightHandRule(linesOf(shape)).map(positionsOf) }
    : { type: "LineString", coordinates: positionsOf(shape.points) };

const featureOf = (measurement) => ({
  type: "Feature",
  properties: {
    name: measurement.name,
    notes: measurement.notes,
    ...fieldsOf(measurement),
    ...Object.fromEntries(attributesOf(measurement)),
  },
  geometry: geometryOf(measurement),
});

export const writeGeoJson = (measurements) =>
  `${JSON.stringify({ type: "FeatureCollection", features: measurements.map(featureOf) })}\n`;
