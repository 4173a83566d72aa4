// Parallel cuts through a region. A cut's `level` is how far it lies to the right of the plane's origin, for someone
// who looks along the cuts. All here is one pass over the corners, so it can follow a finger.
import { RADIANS } from "../../math.js";

const MOST_STEPS = 60;
const CLOSE_ENOUGH = 1e-12;

/** `rings` have the ground to their left. */
export function sweepAcross(rings, bearing) {
  const [sin, cos] = [Math.sin(bearing * RADIANS), Math.cos(bearing * RADIANS)];
  const levelOf = ({ x, y }) => x * cos - y * sin;
  const alongOf = ({ x, y }) => x * sin + y * cos;
  const turned = rings.map((ring) => ({ levels: ring.map(levelOf), alongs: ring.map(alongOf) }));
  let [low, high] = [Infinity, -Infinity];
  for (const { levels } of turned) {
    for (let index = 0; index < levels.length; index++) {
      if (levels[index] < low) low = levels[index];
      if (levels[index] > high) high = levels[index];
    }
  }

  /** The `area` to the left of `level`, the `length` of ground that a cut there crosses, and its `first` and `last` end. */
  function at(level) {
    let [area, length, first, last] = [0, 0, Infinity, -Infinity];
    for (const { levels, alongs } of turned) {
      for (let to = 0, from = levels.length - 1; to < levels.length; from = to++) {
        const a = levels[from] - level;
        const b = levels[to] - level;
        if (a < 0 && b < 0) area += (a + b) * (alongs[to] - alongs[from]);
        else if (a < 0 || b < 0) {
          const along = alongs[from] + ((alongs[to] - alongs[from]) * a) / (a - b);
          area += a < 0 ? a * (along - alongs[from]) : b * (alongs[to] - along);
          length += a < 0 ? -along : along;
          if (along < first) first = along;
          if (along > last) last = along;
        }
      }
    }
    return { area: area / 2, length, first, last };
  }

  const whole = at(high + 1).area;

  /** The level with `area` to its left, by Newton's method, which falls back on halving. */
  function levelFor(area) {
    let [left, right] = [low, high];
    let level = low + ((high - low) * area) / whole;
    for (let step = 0; step < MOST_STEPS; step++) {
      const found = at(level);
      if (Math.abs(found.area - area) <= whole * CLOSE_ENOUGH) break;
      if (found.area < area) left = level;
      else right = level;
      level += (area - found.area) / found.length;
      if (!(level > left && level < right)) level = (left + right) / 2;
    }
    return level;
  }

  const spotAt = (level, along) => ({ x: level * cos + along * sin, y: along * cos - level * sin });

  return { whole, levelOf, alongOf, spotAt, at, levelFor };
}
