import { StyleSheet, View } from "react-native";
import { useMeasureViewStore, viewportOf } from "../../../state/measure/measureViewStore";

const ZOOM_SLACK = 0.005;

/**
 * Slides what was laid out for the resting viewpoint along with a pan, and hides it during a zoom. So a frame costs one
 * style change, however many handles there are.
 */
export default function FollowMap({ children }) {
  const viewpoint = useMeasureViewStore((state) => state.viewpoint);
  const restingViewpoint = useMeasureViewStore((state) => state.restingViewpoint);
  const { x, y } = viewportOf(viewpoint, { width: 0, height: 0 }).project(restingViewpoint);
  const opacity = Math.abs(viewpoint.zoom - restingViewpoint.zoom) > ZOOM_SLACK ? 0 : 1;
  return (
    <View
      pointerEvents="box-none"
      collapsable={false}
      style={[StyleSheet.absoluteFill, { opacity, transform: [{ translateX: x }, { translateY: y }] }]}
    >
      {children}
    </View>
  );
}
