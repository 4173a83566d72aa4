import { useEffect, useState } from "react";
import { BEFORE_PLAYBACK, createPlayback } from "../../utils/webcams/playback";
import { useNetworkStore } from "../app/networkStore";

/**
 * `[state, playback]` for one camera's stream, given the backend's present verdict on it, if any. Each resume and each
 * return of the connection rejoins the live edge.
 */
export function usePlayback({ status, checkedAt } = {}, isPaused) {
  const [state, setState] = useState(BEFORE_PLAYBACK);
  const [playback] = useState(() => createPlayback(setState));

  useEffect(() => {
    if (isPaused) return playback.pause();
    playback.open();
    const stopFollowing = useNetworkStore.subscribe(({ isOnline }, before) => {
      if (isOnline && !before.isOnline) playback.open();
    });
    return () => {
      stopFollowing();
      playback.stop();
    };
  }, [playback, isPaused]);

  useEffect(() => playback.reportVerdict({ status, checkedAt }), [playback, status, checkedAt]);

  return [state, playback];
}
