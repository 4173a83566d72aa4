// Surveyed outlines and GPS tracks have edges of a few metres. For those, Gauss's mid-latitude series gives the WGS84
// geodesic to a part in a billion, at a small fraction of the cost of the general solution.
import { RADIANS } from "../math.js";
import { wrapLng } from "./viewport.js";

export const EQUATOR_RADIUS_M = 6378137;
const FLATTENING = 1 / 298.257223563;
export const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
const MAX_STEP_DEGREES = 0.02;

/**
 * `{ areaM2, lengthM }` of an outline. `metersOfLongEdge(a, b)` measures the edges that the series cannot; a ring with
 * such an edge, or around a pole, gives null.
 */
export function measureShortEdges(points, isClosed, metersOfLongEdge) {
  const { abs, cos, sin, sqrt } = Math;
  const edgeCount = isClosed ? points.length : points.length - 1;
  let lengthM = 0;
  let areaM2 = 0;
  let turn = 0;
  // The area, for each radian of longitude, between the first point's parallel and the current point's.
  let band = 0;

  for (let index = 0; index < edgeCount; index++) {
    const a = points[index];
    const b = points[(index + 1) % points.length];
    const latStep = b.lat - a.lat;
    const lngStep = wrapLng(b.lng - a.lng);
    if (abs(latStep) > MAX_STEP_DEGREES || abs(lngStep) > MAX_STEP_DEGREES) {
      if (isClosed) return null;
      lengthM += metersOfLongEdge(a, b);
      continue;
    }
    const dLat = latStep * RADIANS;
    const dLng = lngStep * RADIANS;
    const midLat = a.lat * RADIANS + dLat / 2;
    const sine = sin(midLat);
    const wSquared = 1 - ECCENTRICITY_SQUARED * sine * sine;
    const normalRadius = EQUATOR_RADIUS_M / sqrt(wSquared);
    const parallelRadius = normalRadius * cos(midLat);
    const northM = ((normalRadius * (1 - ECCENTRICITY_SQUARED)) / wSquared) * dLat;
    const eastM = parallelRadius * dLng;

    const latTerm = (dLat * dLat) / 24;
    const lngTerm = (dLng * dLng) / 24;
    const x = eastM * (1 + latTerm - lngTerm * sine * sine);
    const y = northM * (1 - lngTerm * (2 + sine * sine));
    lengthM += sqrt(x * x + y * y);

    // The trapezoid rule, plus the geodesic's bow towards the pole.
    const bandStep = parallelRadius * northM * (1 - latTerm);
    areaM2 += dLng * (band + bandStep / 2 + (sine * (eastM * eastM + 3 * northM * northM)) / 12);
    band += bandStep;
    turn += lngStep;
  }

  if (!isClosed) return { areaM2: 0, lengthM };
  return abs(turn) > 180 ? null : { areaM2: abs(areaM2), lengthM };
}
