import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { scaled } from "../../../theme/scale";
import { COLORS } from "../../../theme/tokens";
import Icon from "../../common/Icon";

const SIZE = scaled(64);
const DISC = { width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: "center", justifyContent: "center" };
const BEAT_MS = 300;
const HALF_BEATS = 6;

/** An arrow turned by `degrees`, or a flag where there is no direction to give. It beats on arrival. */
export default function PegArrow({ degrees, hasArrived }) {
  const scale = useSharedValue(1);
  const beat = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(hasArrived ? withRepeat(withTiming(1.15, { duration: BEAT_MS }), HALF_BEATS, true) : 1);
  }, [hasArrived, scale]);

  const isPointing = degrees !== undefined;
  const backgroundColor = hasArrived ? COLORS.success : isPointing ? COLORS.action : COLORS.subtle;
  return (
    <Animated.View aria-hidden style={[DISC, { backgroundColor }, beat]}>
      <View testID="peg-arrow" style={{ transform: [{ rotate: `${degrees ?? 0}deg` }] }}>
        <Icon name={isPointing ? "arrow-up" : "flag"} size={isPointing ? 44 : 30} color={COLORS.white} />
      </View>
    </Animated.View>
  );
}
