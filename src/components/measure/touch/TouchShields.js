import { View } from "react-native";
import { GRAB_RADIUS } from "../../../utils/measure/touch/handles";

const SHIELD = { position: "absolute", width: 2 * GRAB_RADIUS, height: 2 * GRAB_RADIUS };

/** Unseen views that take the touches meant for a handle, so that the map under them never pans. */
export default function TouchShields({ handles }) {
  return handles.map(({ x, y }, number) => (
    <View
      key={number}
      testID="touch-shield"
      collapsable={false}
      style={[SHIELD, { left: x - GRAB_RADIUS, top: y - GRAB_RADIUS }]}
    />
  ));
}
