import { useContext } from "react";
import { ActivityIndicator, View } from "react-native";
import { COLORS } from "../../../theme/tokens";
import BadgeRow from "../BadgeRow";
import { useWebcamLabels } from "../useWebcamLabels";
import Blur from "./Blur";
import { StageLayout } from "./stageLayout";
import ZoomFrame from "./ZoomFrame";

/**
 * One page of the player: the picture (`children`) with its badges, over a soft copy of the thumbnail. That stands in
 * until `hasPicture`. `standing` is what the badge says, unless `badges` do.
 */
export default function Stage({
  camera,
  standing,
  badges: ownBadges,
  isCurrent,
  hasPicture,
  aspect,
  message,
  children,
}) {
  const { frame, room, badgeInset } = useContext(StageLayout);
  const { badges } = useWebcamLabels(camera, standing);
  return (
    <View className="flex-1 overflow-hidden bg-space">
      <View className="absolute overflow-hidden" style={frame}>
        <Blur camera={camera} radius={24} opacity={0.4} />
        <ZoomFrame aspect={aspect} isEnabled={isCurrent && hasPicture && !message}>
          {children}
          {!hasPicture && <Blur camera={camera} />}
        </ZoomFrame>
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          {message && <View className="absolute inset-0 bg-backdrop" />}
          {["connecting", "buffering", "slow"].includes(standing) && (
            <View className="rounded-full bg-smoke p-4">
              <ActivityIndicator color={COLORS.white} aria-hidden />
            </View>
          )}
          {!message && <BadgeRow role="status" badges={ownBadges ?? badges} className="absolute" style={badgeInset} />}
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
