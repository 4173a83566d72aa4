import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { MOTION } from "../../../theme/tokens";
import { standingOf } from "../../../utils/webcams/labels";
import { GIVE_UP_MS } from "../../../utils/webcams/playback";
import OfflineMessage from "./OfflineMessage";
import Stage from "./Stage";
import { useReportOutcome } from "./useOutcomes";

/** `load` is "loading", "late", "loaded" or "failed". */
function standingFrom(load, camera, verdict) {
  if (load === "loading") return "connecting";
  // The backend has the picture, so it is on its way.
  if (load === "late") return verdict?.status === "live" ? "slow" : "offline";
  return load === "failed" || standingOf(camera) === "offline" ? "offline" : "still";
}

/** The picture's address changes when the picture does, so following the camera is what refreshes it. */
export default function StillPage({ camera, verdict, recheck, isCurrent, onOutcome, ...offline }) {
  const [attempt, setAttempt] = useState(0);
  const [load, setLoad] = useState("loading");
  const [isRechecking, setIsRechecking] = useState(false);
  const [aspect, setAspect] = useState();
  const standing = isRechecking ? "connecting" : standingFrom(load, camera, verdict);
  useReportOutcome(camera.id, { offline: "failed", still: "showing" }[standing], onOutcome);

  useEffect(() => {
    if (load !== "loading") return undefined;
    const timer = setTimeout(setLoad, GIVE_UP_MS, "late");
    return () => clearTimeout(timer);
  }, [load]);

  function handleLoad({ source }) {
    setAspect(source.width / source.height || undefined);
    setLoad("loaded");
  }

  async function handleRetry() {
    setIsRechecking(true);
    await recheck();
    setIsRechecking(false);
    setLoad("loading");
    setAttempt(attempt + 1);
  }

  const message = isCurrent && standing === "offline" && (
    <OfflineMessage camera={camera} onRetry={handleRetry} {...offline} />
  );
  return (
    <Stage
      camera={camera}
      standing={standing}
      isCurrent={isCurrent}
      aspect={aspect}
      hasPicture={load === "loaded"}
      message={message}
    >
      <Image
        key={attempt}
        testID="webcam-still"
        source={camera.streamUrl}
        contentFit="contain"
        cachePolicy="none"
        loading="eager"
        allowDownscaling={false}
        transition={MOTION.fadeMs}
        accessibilityLabel={camera.title}
        onLoad={handleLoad}
        onError={() => setLoad("failed")}
        style={StyleSheet.absoluteFill}
      />
    </Stage>
  );
}
