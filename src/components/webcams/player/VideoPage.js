import { usePlayback } from "../../../state/webcams/usePlayback";
import { isMoving } from "../../../utils/webcams/playback";
import OfflineMessage from "./OfflineMessage";
import Stage from "./Stage";
import StreamView from "./StreamView";
import { useReportOutcome } from "./useOutcomes";

export default function VideoPage({
  camera,
  verdict,
  recheck,
  isCurrent,
  isMuted,
  isPaused,
  onBlocked,
  onOutcome,
  ...offline
}) {
  const [{ phase, attempt, hasFrame }, playback] = usePlayback(camera.streamUrl, verdict, isPaused);
  useReportOutcome(
    camera.id,
    phase === "offline" ? "failed" : isMoving(phase) ? "showing" : hasFrame && "starting",
    onOutcome,
  );

  function handleRetry() {
    playback.open();
    recheck();
  }

  const message = isCurrent && phase === "offline" && (
    <OfflineMessage camera={camera} onRetry={handleRetry} {...offline} />
  );
  return (
    <Stage camera={camera} standing={phase} isCurrent={isCurrent} hasPicture={hasFrame} message={message}>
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
