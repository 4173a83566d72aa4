import { Image } from "expo-image";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import Stage from "../player/Stage";
import { useFrameTime } from "./useFrameTime";

const FRAME_MS = 220;

/** The player's page for an old frame. A picture stays until the next has loaded, and so does its time. */
export default function PastPage({ camera, rewind: { past, go } }) {
  const { t } = useTranslation();
  const { frames, index, isPlaying } = past;
  const frame = frames[index];
  const [settled, setSettled] = useState(null);
  const time = useFrameTime(camera, settled?.frame ?? frame);
  const isReady = settled?.frame === frame;

  const advance = useEffectEvent(() => go(index + 1, true));
  useEffect(() => {
    if (!isPlaying || !isReady) return undefined;
    if (frames[index + 1]) Image.prefetch(frames[index + 1].url, "memory");
    const timer = setTimeout(advance, FRAME_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, isReady, frames, index]);

  const badges = [{ text: time, icon: "play-back" }];
  if (settled?.hasFailed) badges.push({ text: t("webcams.rewind.missing") });
  return (
    <Stage
      camera={camera}
      standing={settled ? "still" : "connecting"}
      badges={badges}
      isCurrent
      hasPicture={Boolean(settled) && !settled.hasFailed}
      aspect={settled?.aspect}
    >
      <Image
        testID="webcam-frame"
        source={frame.url}
        contentFit="contain"
        cachePolicy="memory"
        loading="eager"
        allowDownscaling={false}
        accessibilityLabel={`${camera.title}, ${time}`}
        onLoad={({ source }) => setSettled({ frame, aspect: source.width / source.height || undefined })}
        onError={() => setSettled({ frame, hasFailed: true })}
        style={StyleSheet.absoluteFill}
      />
    </Stage>
  );
}
