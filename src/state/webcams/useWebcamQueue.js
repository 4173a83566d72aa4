import { useEffect, useState } from "react";
import { listWebcams } from "../../services/backend/webcams";
import { withoutRepeats } from "../../utils/webcams/queries";
import { rememberWatched } from "./webcamShelfStore";

const LOOK_AHEAD = 3;

/**
 * The cameras that the player swipes through, from `{ cameras, next, startId }`. The queue grows by the query `next`
 * as its end comes near, and never reorders under the viewer. `direction` is that of the last move.
 */
export function useWebcamQueue(start) {
  const [{ cameras, next }, setPages] = useState(start);
  const [{ id, direction }, setPosition] = useState({ id: start.startId, direction: 1 });
  const index = cameras.findIndex((camera) => camera.id === id);
  const isNearEnd = index + LOOK_AHEAD >= cameras.length;

  useEffect(() => {
    rememberWatched(id);
  }, [id]);

  useEffect(() => {
    if (!isNearEnd || !next) return undefined;
    const request = new AbortController();
    listWebcams(next, request.signal).then(
      (page) => setPages((pages) => ({ ...page, cameras: withoutRepeats([...pages.cameras, ...page.cameras]) })),
      // The cameras at hand still play, and the next move asks again.
      () => {},
    );
    return () => request.abort();
  }, [isNearEnd, next, id]);

  function move(step) {
    if (cameras[index + step]) setPosition({ id: cameras[index + step].id, direction: step });
  }

  /** Plays `camera` now, and carries on with the queue after it. */
  function detour(camera) {
    const others = cameras.filter((other) => other.id !== camera.id);
    others.splice(others.indexOf(cameras[index]) + 1, 0, camera);
    setPages({ cameras: others, next });
    setPosition({ id: camera.id, direction: 1 });
  }

  return { cameras, index, direction, move, detour };
}
