import { useEffect, useState } from "react";
import { askCamera } from "../../services/webcams/askCamera";
import { BEFORE_PLAYBACK, createPlayback, isWaiting, STALL_MS } from "../../utils/webcams/playback";
import { useNetworkStore } from "../app/networkStore";

/**
 * `[state, playback]` for the stream at `uri`, given the backend's present verdict on it, if any. Each resume and each
 * return of the connection rejoins the live edge.
 */
export function usePlayback(uri, { status, checkedAt } = {}, isPaused) {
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

  // A player tells nothing of its first requests, so a long wait is judged by timing one of our own.
  const waitingAttempt = isWaiting(state) ? state.attempt : null;
  useEffect(() => {
    if (waitingAttempt === null) return undefined;
    const request = new AbortController();
    const timer = setTimeout(async () => {
      const answer = await askCamera(uri, { signal: request.signal });
      if (answer) playback.reportAnswer(answer.delayMs);
    }, STALL_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [playback, uri, waitingAttempt]);

  return [state, playback];
}
