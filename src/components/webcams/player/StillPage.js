import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { MOTION } from "../../../theme/tokens";
import { standingOf } from "../../../utils/webcams/labels";
import { GIVE_UP_MS } from "../../../utils/webcams/playback";
import OfflineMessage from "./OfflineMessage";
import Stage from "./Stage";

/** The picture's address changes when the picture does, so following the camera is what refreshes it. */
export default function StillPage({ camera, isCurrent, onSettled, ...offline }) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const standing = standingOf(camera);
  const isOffline = outcome === "failed" || (outcome === "loaded" && standing === "offline");

  useEffect(() => {
    if (outcome) return undefined;
    const timer = setTimeout(setOutcome, GIVE_UP_MS, "failed");
    return () => clearTimeout(timer);
  }, [outcome]);

  useEffect(() => {
    if (isCurrent && outcome) onSettled();
  }, [isCurrent, outcome, onSettled]);

  function handleRetry() {
    setOutcome(null);
    setAttempt(attempt + 1);
  }

  const message = isCurrent && isOffline && <OfflineMessage camera={camera} onRetry={handleRetry} {...offline} />;
  return (
    <Stage
      camera={camera}
      standing={isOffline ? "offline" : outcome ? "still" : "connecting"}
      hasPicture={outcome === "loaded"}
      message={message}
    >
      <Image
        key={attempt}
        testID="webcam-still"
        source={camera.streamUrl}
        contentFit="contain"
        cachePolicy="none"
        loading="eager"
        transition={MOTION.fadeMs}
        accessibilityLabel={camera.title}
        onLoad={() => setOutcome("loaded")}
        onError={() => setOutcome("failed")}
        style={StyleSheet.absoluteFill}
      />
    </Stage>
  );
}
