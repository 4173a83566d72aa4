import { useEffect } from "react";
import { View } from "react-native";
import { scaled } from "../../../theme/scale";
import { COLORS } from "../../../theme/tokens";
import Icon from "../../common/Icon";
import { SpringView, useSpring } from "../../common/spring";

const SIZE = scaled(64);
const DISC = { width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: "center", justifyContent: "center" };
const BEAT = { from: 1.3, spring: { damping: 4 } };

/** An arrow turned by `degrees`, or a flag where there is no direction to give. It beats on arrival. */
export default function PegArrow({ degrees, hasArrived }) {
  const [beat, scale] = useSpring("scale", 1);
  useEffect(() => {
    if (!hasArrived) return;
    scale.set(BEAT.from);
    scale.springTo(1, BEAT.spring);
  }, [hasArrived, scale]);

  const isPointing = degrees !== undefined;
  const backgroundColor = hasArrived ? COLORS.success : isPointing ? COLORS.action : COLORS.subtle;
  return (
    <SpringView aria-hidden style={[DISC, { backgroundColor }, beat]}>
      <View testID="peg-arrow" style={{ transform: [{ rotate: `${degrees ?? 0}deg` }] }}>
        <Icon name={isPointing ? "arrow-up" : "flag"} size={isPointing ? 44 : 30} color={COLORS.white} />
      </View>
    </SpringView>
  );
}
