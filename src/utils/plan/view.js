import { flatMapAround } from "../geo/plane.js";
import { outlineOf } from "../geo/shape.js";
import { POINTS_PER_MM } from "./pdf/document.js";

const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const LARGEST_SCALE = 10;
const LONE_POINT_SCALE = 1000;
const LEAST_HEIGHT = 230;
const PADDING = 34;
const POINTS_PER_METER = 1000 * POINTS_PER_MM;

const pointsOf = ({ shape, point }) => (shape ? outlineOf(shape) : [point]);

/** The box round spots of { x, y }. */
export function boxAround(spots) {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of spots) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left, height: bottom - top };
}

function roundScale(least) {
  const power = 10 ** Math.floor(Math.log10(least));
  return ROUND_STEPS.find((step) => step * power >= least) * power;
}

/**
 * The largest round scale, 1 : `scale`, at which `items` fit a frame of at most this size, with true north up at their
 * middle. `project(point)` gives points from the frame's top left corner, and `height` is as much as is needed.
 */
export function viewOf(items, { width, height: mostHeight }) {
  const points = items.flatMap(pointsOf);
  const { toPlane } = flatMapAround(points);
  const ground = boxAround(points.map(toPlane));
  const least = Math.max(ground.width / (width - 2 * PADDING), ground.height / (mostHeight - 2 * PADDING));
  const scale = least > 0 ? roundScale(Math.max(LARGEST_SCALE, least * POINTS_PER_METER)) : LONE_POINT_SCALE;
  const pointsPerMeter = POINTS_PER_METER / scale;
  const height = Math.max(LEAST_HEIGHT, ground.height * pointsPerMeter + 2 * PADDING);

  function project(point) {
    const { x, y } = toPlane(point);
    return {
      x: width / 2 + (x - ground.left - ground.width / 2) * pointsPerMeter,
      y: height / 2 - (y - ground.top - ground.height / 2) * pointsPerMeter,
    };
  }

  const boxOf = (some) => boxAround(some.flatMap(pointsOf).map(project));
  return { width, height, scale, pointsPerMeter, spanM: Math.max(ground.width, ground.height), project, boxOf };
}
