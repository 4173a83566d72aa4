import { ORIGIN } from "../../geo/plane.js";

export const around = (ring, at) => [ring.at(at - 1), ring[(at + 1) % ring.length]];
const sum = (numbers) => numbers.reduce((total, own) => total + own, 0);
const doubleArea = (ring) => sum(ring.map(({ x, y }, at) => ring.at(at - 1).x * y - ring.at(at - 1).y * x));

/** The flat `ring`, moved as little as gives it the area of `model`: each corner square to the line between its neighbours. */
export function withAreaOf(model, ring) {
  const outwards = ring.map(({ isPinned }, at) => {
    const [before, after] = around(ring, at);
    return isPinned ? ORIGIN : { x: after.y - before.y, y: before.x - after.x };
  });
  const share = (doubleArea(model) - doubleArea(ring)) / (sum(outwards.map(({ x, y }) => x * x + y * y)) || 1);
  return ring.map((own, at) => ({ ...own, x: own.x + share * outwards[at].x, y: own.y + share * outwards[at].y }));
}
