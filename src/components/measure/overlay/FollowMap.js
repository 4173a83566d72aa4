import { Platform, StyleSheet, View } from "react-native";
import { driftOf, isMapMoving, useMeasureViewStore } from "../../../state/measure/measureViewStore";

// A phone's map tells where it is a frame or two late, so what followed it would trail the outline.
const CAN_KEEP_UP = Platform.OS === "web";

function transformOf(view) {
  if (!isMapMoving(view)) return "still";
  const { x, y, isZooming } = driftOf(view);
  return CAN_KEEP_UP && !isZooming ? `translateX(${x}px) translateY(${y}px)` : "hidden";
}

/**
 * Slides what was laid out for the resting viewpoint along with a pan, or hides it until the map rests. So a frame
 * costs one style change at most, however many handles there are.
 */
export default function FollowMap({ children }) {
  const transform = useMeasureViewStore(transformOf);
  const style = { still: null, hidden: { opacity: 0 } };
  return (
    <View
      testID="follow-map"
      pointerEvents={transform === "still" ? "box-none" : "none"}
      collapsable={false}
      style={[StyleSheet.absoluteFill, transform in style ? style[transform] : { transform }]}
    >
      {children}
    </View>
  );
}
