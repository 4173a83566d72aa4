import { View } from "react-native";
import { useLastTapStore } from "../../state/app/lastTapStore";

const REACH = 24;

/** Swallows the second tap of a double tap: see lastTapStore. It goes last in a parent that fills the window. */
export default function LastTapShield() {
  const spot = useLastTapStore((state) => state.shielded);
  if (!spot) return null;
  return (
    <View
      testID="last-tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{ position: "absolute", left: spot.x - REACH, top: spot.y - REACH, padding: REACH }}
    />
  );
}
