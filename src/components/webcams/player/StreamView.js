import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useRef } from "react";
import { startStream, streamSource } from "../../../services/webcams/stream";

const REPORT_INTERVAL_S = 0.25;
const FILL = { position: "absolute", width: "100%", height: "100%" };

function prepare(player) {
  player.muted = true;
  player.timeUpdateEventInterval = REPORT_INTERVAL_S;
  // A muted camera leaves the user's music playing.
  player.audioMixingMode = "auto";
}

/** One player for one try at a stream, reporting to `playback`. Its source never changes: a new try mounts anew. */
export default function StreamView({ uri, playback, isMuted, isPaused, onBlocked }) {
  const player = useVideoPlayer(streamSource(uri), prepare);
  const view = useRef(null);
  const handleBlocked = useEffectEvent(() => onBlocked());

  useEventListener(player, "timeUpdate", ({ currentTime, bufferedPosition }) => {
    playback.reportTime(currentTime, player.isLive);
    playback.reportBuffered(bufferedPosition);
  });
  useEventListener(player, "statusChange", ({ status }) => status === "error" && playback.reportError());
  useEventListener(player, "playToEnd", playback.reportError);

  useEffect(
    () => startStream({ player, view: view.current, uri, onError: playback.reportError, onBlocked: handleBlocked }),
    [player, uri, playback],
  );
  useEffect(() => {
    Object.assign(player, { muted: isMuted });
  }, [player, isMuted]);
  useEffect(() => {
    if (isPaused) player.pause();
  }, [player, isPaused]);

  return (
    <VideoView
      ref={view}
      player={player}
      nativeControls={false}
      contentFit="contain"
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default surface neither slides with the page nor overlaps another.
      surfaceType="textureView"
      onFirstFrameRender={playback.reportFrame}
      style={FILL}
    />
  );
}
