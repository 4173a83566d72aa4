// The ground is a grid of latitude and longitude, just fine enough for the zoom and just wide enough for the view.
import { dot, pointTowards, vectorOf } from "../geo/sphere.js";
import { RADIANS } from "../math.js";

// How far a flat cell may stray from the sphere, in points.
const MAX_SAG = 0.5;
const WIDEST_STEP = 7.5;

/**
 * The `{ lat, lng, reach, step }`, in degrees, of a grid that covers all that is in view. They move by whole cells, so
 * that few frames need a new grid.
 */
export function gridFor(projection) {
  const fineEnough = Math.sqrt((8 * MAX_SAG) / projection.radius) / RADIANS;
  const step = WIDEST_STEP / 2 ** Math.max(0, Math.ceil(Math.log2(WIDEST_STEP / fineEnough)));
  const { lat, lng } = pointTowards(projection.front);
  const snap = (degrees, round) => round(degrees / step) * step;
  const reach = snap(projection.reach() / RADIANS, Math.ceil) + step;
  return { lat: snap(lat, Math.round), lng: snap(lng, Math.round), reach, step };
}

/** Each corner's vector and place in the Earth's picture, and triangles that turn anticlockwise when seen from outside. */
export function createGrid({ lat, lng, reach, step }) {
  const [south, north] = [Math.max(lat - reach, -90), Math.min(lat + reach, 90)];
  const sine = Math.abs(lat) + reach < 90 ? Math.sin(reach * RADIANS) / Math.cos(lat * RADIANS) : null;
  const halfColumns = Math.ceil((sine ? Math.asin(sine) / RADIANS : 180) / step);
  const [rows, columns] = [(north - south) / step + 1, 2 * halfColumns + 1];
  const [middle, minDepth] = [vectorOf({ lat, lng }), Math.cos(reach * RADIANS)];
  const [position, texcoord, indices, isNear] = [[], [], [], []];

  for (let row = 0, corner = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++, corner++) {
      const point = { lat: south + step * row, lng: lng + step * (column - halfColumns) };
      const vector = vectorOf(point);
      position.push(vector.x, vector.y, vector.z);
      texcoord.push(0.5 + point.lng / 360, 0.5 - point.lat / 180);
      isNear.push(dot(vector, middle) > minDepth);
      if (row === 0 || column === 0) continue;
      const below = corner - columns;
      if (isNear[below - 1] || isNear[below] || isNear[corner - 1] || isNear[corner])
        indices.push(below - 1, below, corner - 1, corner - 1, below, corner);
    }
  }
  return { position, texcoord, indices: new Uint32Array(indices) };
}
