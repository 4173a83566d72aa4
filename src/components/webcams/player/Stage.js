import { Image } from "expo-image";
import { useContext } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { COLORS } from "../../../theme/tokens";
import BadgeRow from "../BadgeRow";
import { useWebcamLabels } from "../useWebcamLabels";
import { StageLayout } from "./stageLayout";
import ZoomFrame from "./ZoomFrame";

const blurOf = ({ thumbnailUrl }, radius, style) => (
  <Image
    source={thumbnailUrl}
    blurRadius={radius}
    cachePolicy="memory"
    accessibilityLabel=""
    style={[StyleSheet.absoluteFill, style]}
  />
);

/**
 * One page of the player: the picture (`children`) with its badges, over a soft copy of the thumbnail. A thumbnail is
 * cropped, so it stands in only as a blur, until `hasPicture`. `standing` is what the badge says, unless `badges` do.
 */
export default function Stage({
  camera,
  standing,
  badges: ownBadges,
  isCurrent = false,
  hasPicture = false,
  aspect,
  message,
  children,
}) {
  const { frame, room, badgeInset } = useContext(StageLayout);
  const { badges } = useWebcamLabels(camera, standing ?? "connecting");
  return (
    <View className="flex-1 overflow-hidden bg-space">
      <View className="absolute overflow-hidden" style={frame}>
        {blurOf(camera, 24, { opacity: 0.4 })}
        <ZoomFrame aspect={aspect} isEnabled={isCurrent && hasPicture && !message}>
          {children}
          {!hasPicture && blurOf(camera, 6)}
        </ZoomFrame>
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          {message && <View className="absolute inset-0 bg-backdrop" />}
          {["connecting", "buffering", "slow"].includes(standing) && (
            <View className="rounded-full bg-smoke p-4">
              <ActivityIndicator color={COLORS.white} aria-hidden />
            </View>
          )}
          {standing && !message && (
            <BadgeRow role="status" badges={ownBadges ?? badges} className="absolute" style={badgeInset} />
          )}
        </View>
      </View>
      {message && (
        <View pointerEvents="box-none" className="absolute items-center justify-center px-4 py-1" style={room}>
          {message}
        </View>
      )}
    </View>
  );
}
