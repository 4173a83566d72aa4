// Close up, coasts and borders come in square tiles of latitude and longitude. Points here are [lat, lng].
import { angleBetween, vectorOf } from "../geo/sphere.js";
import { RADIANS } from "../math.js";

export const TILE_DEGREES = 10;
// Decimal places that outlines are stored with: about 100 m.
export const OUTLINE_PRECISION = 3;

/** Each tile is known by its south-west corner. */
export function tilesInView(tiles, projection) {
  const half = TILE_DEGREES / 2;
  return tiles.filter(({ south, west }) => {
    const middle = vectorOf({ lat: south + half, lng: west + half });
    const widestCorner = vectorOf({ lat: south < 0 ? south + TILE_DEGREES : south, lng: west });
    const size = angleBetween(middle, widestCorner) + 0.1 * RADIANS;
    return (
      angleBetween(middle, projection.front) < projection.reach() + size &&
      projection.isOnScreen(projection.project(middle), size * projection.radius)
    );
  });
}

/** Whether a ring's step only follows the cut between two tiles. */
export const isTileEdge = (a, b) =>
  (a[0] === b[0] && a[0] % TILE_DEGREES === 0) || (a[1] === b[1] && a[1] % TILE_DEGREES === 0);

/**
 * Corner indices of triangles that cover a ring's inside an odd number of times and its outside an even number,
 * whatever its shape. Each round skips every other corner, which keeps most triangles tiny, unlike a fan's.
 */
export function ringTriangles(cornerCount) {
  const indices = [];
  for (let step = 1; step < cornerCount; step *= 2) {
    for (let first = 0; first + step < cornerCount; first += 2 * step) {
      const last = first + 2 * step < cornerCount ? first + 2 * step : 0;
      if (last !== first) indices.push(first, first + step, last);
    }
  }
  return indices;
}

/** The part of a ring that lies between `min` and `max` along one axis, closed along the cuts. */
export function clipRing(ring, axis, min, max) {
  const clipped = [];
  ring.forEach((to, index) => {
    const from = ring.at(index - 1);
    for (const cut of from[axis] < to[axis] ? [min, max] : [max, min]) {
      if ((from[axis] - cut) * (to[axis] - cut) >= 0) continue;
      const share = (cut - from[axis]) / (to[axis] - from[axis]);
      clipped.push(from.map((value, side) => (side === axis ? cut : value + (to[side] - value) * share)));
    }
    if (to[axis] >= min && to[axis] <= max) clipped.push(to);
  });
  return clipped;
}
