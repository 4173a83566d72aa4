import { clamp } from "../../math.js";

const ZONE = 32;
const TOP_SPEED = 420;
// A finger that starts near an edge must go this much nearer, so that a nudge there is only a nudge.
const APPROACH = 16;

/**
 * Gives a function for how fast the map scrolls under a drag, in points a second, or null. It starts where the `finger`
 * nears a side or the panel, or where the crosshair at `aim` nears the header. `insets` are the heights that those cover.
 */
export function watchEdges({ width, height }, insets) {
  const farthest = {};
  function push(side, room) {
    farthest[side] = Math.max(farthest[side] ?? room, room);
    return clamp((Math.min(ZONE, farthest[side] - APPROACH) - room) / ZONE, 0, 1);
  }
  return ({ finger, aim }) => {
    const x = push("right", width - finger.x) - push("left", finger.x);
    const y = push("bottom", height - insets.bottom + ZONE / 2 - finger.y) - push("top", aim.y - insets.top);
    return x === 0 && y === 0 ? null : { x: x * TOP_SPEED, y: y * TOP_SPEED };
  };
}
