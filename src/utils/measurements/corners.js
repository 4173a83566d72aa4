import { ringsOf } from "../geo/shape.js";

export const countCorners = (shape) => ringsOf(shape).reduce((sum, ring) => sum + ring.length, 0);

/** Up to `count` corners from the `start`th on, the outline's first, as { ring, number, point }. */
export function listCorners(shape, start, count) {
  let skip = start;
  const pages = ringsOf(shape).flatMap((points, ring) => {
    const first = skip;
    skip = Math.max(0, skip - points.length);
    return points.slice(first, first + count).map((point, index) => ({ ring, number: first + index + 1, point }));
  });
  return pages.slice(0, count);
}
