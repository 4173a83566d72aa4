import { createViewport } from "../../../utils/geo/viewport";

// Google keeps its camera within limits of its own, so some views are never reached.
const MOST_RETRIES = 4;
const NEAR = { points: 2, zoom: 0.02 };

function isAt(viewpoint, goal) {
  const { x, y } = createViewport({ ...viewpoint, width: 0, height: 0 }).project(goal);
  return Math.hypot(x, y) < NEAR.points && Math.abs(viewpoint.zoom - goal.zoom) < NEAR.zoom;
}

/**
 * Where the map should be, as a move: { viewpoint, isFlying }. Android stops a flight when the padding changes, and goes
 * back to its old camera when its screen returns, so a move is held until it is made or a finger takes over.
 */
export function createAim(initialViewpoint) {
  let move = { viewpoint: initialViewpoint, isFlying: false };
  let retriesLeft = 0;

  function follow(viewpoint) {
    if (retriesLeft === 0) move = { viewpoint, isFlying: false };
  }

  return {
    /** Holds a new move, or the last one again, and gives it. */
    hold(next = move) {
      retriesLeft = MOST_RETRIES;
      return (move = next);
    },
    release: () => (retriesLeft = 0),
    follow,
    /** The map came to rest at `viewpoint`. Gives the move to send again, if it stopped short. */
    rest(viewpoint) {
      retriesLeft = isAt(viewpoint, move.viewpoint) ? 0 : Math.max(0, retriesLeft - 1);
      follow(viewpoint);
      return retriesLeft > 0 ? move : null;
    },
  };
}
