import { useEffect, useState } from "react";
import { listWebcams } from "../../services/backend/webcams";
import { isOwn } from "../../utils/webcams/ownWebcam";
import { withoutRepeats } from "../../utils/webcams/queries";
import { nextRound } from "../../utils/webcams/tour";
import { rememberWatched } from "./webcamShelfStore";

const LOOK_AHEAD = 3;

/**
 * The cameras that the player swipes through, from `{ cameras, next, startId, renewal }`. The queue grows by the query `next`
 * as its end comes near, and never reorders under the viewer. `direction` is that of the last move.
 */
export function useWebcamQueue({ startId, renewal, ...firstPage }) {
  const [{ cameras, next, id, direction }, setQueue] = useState({ ...firstPage, id: startId, direction: 1 });
  const change = (changes) => setQueue((queue) => ({ ...queue, ...changes }));
  const index = cameras.findIndex((camera) => camera.id === id);
  const isNearEnd = index + LOOK_AHEAD >= cameras.length;
  const isRemembered = !isOwn(cameras[index]);

  useEffect(() => {
    if (isRemembered) rememberWatched(id);
  }, [id, isRemembered]);

  useEffect(() => {
    if (!isNearEnd || !next) return undefined;
    const request = new AbortController();
    listWebcams(next, request.signal).then(
      (page) =>
        setQueue((queue) => ({ ...queue, ...page, cameras: withoutRepeats([...queue.cameras, ...page.cameras]) })),
      // The cameras at hand still play, and the next move asks again.
      () => {},
    );
    return () => request.abort();
  }, [isNearEnd, next, id]);

  function move(step) {
    if (cameras[index + step]) change({ id: cameras[index + step].id, direction: step });
  }

  /** Plays `camera` now, and carries on with the queue after it. */
  function detour(camera) {
    if (camera.id === id) return;
    const others = cameras.filter((other) => other.id !== camera.id);
    others.splice(others.indexOf(cameras[index]) + 1, 0, camera);
    change({ cameras: others, id: camera.id, direction: 1 });
  }

  /** Passes the next camera over, without leaving this one. */
  const skip = () =>
    change({ cameras: [...cameras.slice(0, index), cameras[index + 1], cameras[index], ...cameras.slice(index + 2)] });

  /** Carries on from the list's start. A list that changes with the hour is asked for anew, by the query `renewal`. */
  async function startOver() {
    const fresh = renewal && (await listWebcams(renewal).catch(() => null));
    setQueue((queue) => {
      const current = queue.cameras.find((camera) => camera.id === queue.id);
      return { ...queue, ...fresh, cameras: nextRound(current, (fresh ?? queue).cameras, queue.cameras) };
    });
  }

  return { cameras, index, direction, move, detour, skip, startOver };
}
