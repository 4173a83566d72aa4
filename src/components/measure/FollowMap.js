import { StyleSheet, View } from "react-native";
import { useMeasureViewStore, viewportOf } from "../../state/measureViewStore";

const ZOOM_SLACK = 0.005;

/**
 * Slides what was laid out for the resting camera along with a pan, and hides it during a zoom. So a frame costs one
 * style change, however many handles there are.
 */
export default function FollowMap({ children }) {
  const camera = useMeasureViewStore((state) => state.camera);
  const restingCamera = useMeasureViewStore((state) => state.restingCamera);
  const { x, y } = viewportOf(camera, { width: 0, height: 0 }).project(restingCamera);
  const opacity = Math.abs(camera.zoom - restingCamera.zoom) > ZOOM_SLACK ? 0 : 1;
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
