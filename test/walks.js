// Routes for tests, as [east, north] in meters.
import { pointAt } from "../src/utils/geo/geodesic.js";

const ORIGIN = { lat: 42.5, lng: 1.52 };

export const ground = ([east, north]) =>
  pointAt(ORIGIN, (Math.atan2(east, north) * 180) / Math.PI, Math.hypot(east, north));

export const shoelace = (ring) =>
  Math.abs(ring.reduce((sum, [x, y], index) => sum + ring.at(index - 1)[0] * y - ring.at(index - 1)[1] * x, 0)) / 2;

/** Where someone is after each step of `stepM` along `corners`, and at the end. */
export function along(corners, stepM) {
  const places = [];
  let ahead = 0;
  corners.slice(1).forEach(([x, y], index) => {
    const [fromX, fromY] = corners[index];
    const length = Math.hypot(x - fromX, y - fromY);
    for (; ahead < length; ahead += stepM) {
      places.push([fromX + ((x - fromX) * ahead) / length, fromY + ((y - fromY) * ahead) / length]);
    }
    ahead -= length;
  });
  return [...places, corners.at(-1)];
}
