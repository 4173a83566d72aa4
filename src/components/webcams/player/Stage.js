import { Image } from "expo-image";
import { useContext } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { COLORS, MOTION } from "../../../theme/tokens";
import BadgeRow from "../BadgeRow";
import { useWebcamLabels } from "../useWebcamLabels";
import { StageLayout } from "./stageLayout";

/**
 * One page of the player: the picture (`children`) with its badges, over a soft copy of the thumbnail.
 * A thumbnail is cropped, so it stands in only as a blur, until `hasPicture`.
 * `standing` is what the badge says; null says nothing.
 */
export default function Stage({ camera, standing, hasPicture = false, message, children }) {
  const { frame, room, badgeInset } = useContext(StageLayout);
  const { badges } = useWebcamLabels(camera, standing ?? "connecting");
  const isWaiting = ["connecting", "buffering", "slow"].includes(standing);
  return (
    <View className="flex-1 overflow-hidden bg-space">
      <Image
        source={camera.thumbnailUrl}
        blurRadius={40}
        cachePolicy="memory"
        transition={MOTION.fadeMs}
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, { opacity: 0.45, transform: [{ scale: 1.4 }] }]}
      />
      <View pointerEvents="none" className="absolute items-center justify-center bg-black" style={frame}>
        {children}
        {!hasPicture && (
          <Image
            source={camera.thumbnailUrl}
            blurRadius={6}
            cachePolicy="memory"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
        {message && <View className="absolute inset-0 bg-backdrop" />}
        {isWaiting && (
          <View className="rounded-full bg-smoke p-4">
            <ActivityIndicator color={COLORS.white} aria-hidden />
          </View>
        )}
        {standing && !message && <BadgeRow role="status" badges={badges} className="absolute" style={badgeInset} />}
      </View>
      {message && (
        <View pointerEvents="box-none" className="absolute items-center justify-center px-4" style={room}>
          {message}
        </View>
      )}
    </View>
  );
}
