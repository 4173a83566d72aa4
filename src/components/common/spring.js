import { useMemo } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { MOTION } from "../../theme/tokens";

export const SpringView = Animated.View;

/**
 * A number that moves a SpringView by one `transform`: "translateX" or "translateY" in points, "rotate" in degrees, or
 * "scale". Gives the view's style, and `{ get(), set(value), springTo(value, options) }`.
 */
export function useSpring(transform, initial) {
  const shared = useSharedValue(initial);
  const style = useAnimatedStyle(() => ({
    transform: [{ [transform]: transform === "rotate" ? `${shared.get()}deg` : shared.get() }],
  }));
  const spring = useMemo(
    () => ({
      get: () => shared.get(),
      set: (value) => shared.set(value),
      springTo: (value, options) => shared.set(withSpring(value, { ...MOTION.spring, ...options })),
    }),
    [shared],
  );
  return [style, spring];
}
