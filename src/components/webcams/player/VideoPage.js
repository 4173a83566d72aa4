import { useEffect } from "react";
import { usePlayback } from "../../../state/webcams/usePlayback";
import OfflineMessage from "./OfflineMessage";
import Stage from "./Stage";
import StreamView from "./StreamView";

export default function VideoPage({ camera, verdict, isCurrent, isMuted, isPaused, onBlocked, onSettled, ...offline }) {
  const [{ phase, attempt, hasFrame }, playback] = usePlayback(verdict, isPaused);
  const isSettled = isCurrent && (hasFrame || phase === "offline");

  useEffect(() => {
    if (isSettled) onSettled();
  }, [isSettled, onSettled]);

  const message = isCurrent && phase === "offline" && (
    <OfflineMessage camera={camera} onRetry={playback.open} {...offline} />
  );
  return (
    <Stage camera={camera} standing={phase} hasPicture={hasFrame} message={message}>
      {attempt !== null && (
        <StreamView
          key={attempt}
          uri={camera.streamUrl}
          playback={playback}
          isMuted={isMuted}
          isPaused={isPaused}
          onBlocked={onBlocked}
        />
      )}
    </Stage>
  );
}
