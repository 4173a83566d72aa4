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

/** Numbers from 0 to 1 that follow from `seed`. */
export function dice(seed) {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  const roll = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  roll();
  return roll;
}

/** `places` as a receiver gives them: off by `noiseM` each way, in a drift that keeps `memory` of itself a step. */
export function drifting(places, { noiseM, memory = 0.95, seed = 1 }) {
  const roll = dice(seed);
  const normal = () => noiseM * Math.sqrt(-2 * Math.log(roll())) * Math.cos(2 * Math.PI * roll());
  let offset = [normal(), normal()];
  return places.map(([east, north]) => {
    offset = offset.map((own) => memory * own + Math.sqrt(1 - memory ** 2) * normal());
    return [east + offset[0], north + offset[1]];
  });
}

export const fixesAt = (places, { accuracyM = 5, everyS = 1, fromS = 0 } = {}) =>
  places.map((place, step) => ({ ...ground(place), accuracyM, timestamp: (fromS + step * everyS) * 1000 }));

/** Reads "0,0 100,0" as two places. */
export const route = (text) => text.split(" ").map((pair) => pair.split(",").map(Number));
