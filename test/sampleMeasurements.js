// Sample measurements for Jest, the browser tests and the benchmarks.
import { pointAt } from "../src/utils/geo/geodesic.js";
import { createMeasurement } from "../src/utils/measurements/measurement.js";

export const SAMPLE_ORIGIN = { lat: 42.5, lng: 1.52 };

export function squareAt(corner, sideM) {
  const east = pointAt(corner, 90, sideM);
  return [corner, east, pointAt(east, 0, sideM), pointAt(corner, 0, sideM)];
}

/** "Field A", a square of 1 ha, unless `fields` say otherwise. */
export const sampleMeasurement = (fields) =>
  createMeasurement({
    id: "field-a",
    name: "Field A",
    kind: "area",
    points: squareAt(SAMPLE_ORIGIN, 100),
    createdAt: "2025-05-01T10:00:00.000Z",
    ...fields,
  });

/** A winding path of `count` points, with every digit that a coordinate can have. */
export const sampleTrack = (count) =>
  Array.from({ length: count }, (_, step) => ({
    lat: SAMPLE_ORIGIN.lat + step / 700_003 + Math.sin(step / 911) / 201,
    lng: SAMPLE_ORIGIN.lng + step / 900_007 + Math.cos(step / 1499) / 101,
  }));

/** `measurements` as stored records, { key: data }. */
export const measurementRecords = (measurements) =>
  Object.fromEntries(measurements.map((measurement) => [`measurement:${measurement.id}`, measurement]));
