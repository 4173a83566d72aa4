/** @jsxImportSource react */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { liveBars } from "../../../../utils/measure/overlay/liveBars";
import { MOVING } from "./moving";

const LENGTH = 100;
const styles = StyleSheet.create({
  line: {
    ...MOVING,
    left: -LENGTH / 2,
    top: -2.75,
    width: LENGTH,
    height: 5.5,
    borderTopWidth: 2,
    borderBottomWidth: 2,
  },
  mark: {
    ...MOVING,
    left: -LENGTH / 2,
    top: -2,
    width: LENGTH,
    height: 4,
    borderTopWidth: 1.5,
    borderBottomWidth: 1.5,
  },
  fault: { ...MOVING, left: -LENGTH / 2, top: -3.5, width: LENGTH, height: 7, borderTopWidth: 2, borderBottomWidth: 2 },
});

/** `lines` on the ground, in `color` round a `core`. `look` is "line", the thinner "mark" or the thicker "fault". */
export default memo(function Bars({ lines, viewport, color, core, look = "line", testID }) {
  return liveBars(lines, viewport).map(({ x, y, length, angle }, number) => {
    // One point longer, so that the joints close.
    const transform = [
      { translateX: x },
      { translateY: y },
      { rotate: `${angle.toFixed(4)}rad` },
      { scaleX: (length + 1) / LENGTH },
    ];
    return (
      <View
        key={number}
        testID={testID}
        style={[styles[look], { borderColor: color, backgroundColor: core, transform }]}
      />
    );
  });
});
