import { StyleSheet, View } from "react-native";
import { useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import { GRAB_RADIUS } from "../../../utils/measure/touch/handles";

const SHIELD = { position: "absolute", width: 2 * GRAB_RADIUS, height: 2 * GRAB_RADIUS };

/** Unseen views that take the touches meant for a handle or a traced line, so that the map under them never pans. */
export default function TouchShields({ handles }) {
  const isTracing = useMeasureOptionsStore((state) => state.task === "trace");
  if (isTracing) return <View testID="touch-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
  return handles.map(({ x, y }, number) => (
    <View
      key={number}
      testID="touch-shield"
      collapsable={false}
      style={[SHIELD, { left: x - GRAB_RADIUS, top: y - GRAB_RADIUS }]}
    />
  ));
}
