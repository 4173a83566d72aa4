/** @jsxImportSource react */
import { memo } from "react";
import { liveBars } from "../../../../utils/measure/overlay/liveBars";
import { Box } from "../elements";
import { movedTo, MOVING } from "./moving";

const LENGTH = 100;

const barOf = (height, rim) => ({
  ...MOVING,
  left: -LENGTH / 2,
  top: -height / 2,
  width: LENGTH,
  height,
  boxSizing: "border-box",
  borderStyle: "solid",
  borderWidth: 0,
  borderTopWidth: rim,
  borderBottomWidth: rim,
});

const LOOKS = { line: barOf(5.5, 2), mark: barOf(4, 1.5), fault: barOf(7, 2) };

/** `lines` on the ground, in `color` round a `core`. `look` is "line", the thinner "mark" or the thicker "fault". */
export default memo(function Bars({ lines, viewport, color, core, look = "line", testID }) {
  return liveBars(lines, viewport).map((bar, number) => {
    // One point longer, so that the joints close.
    const transform = [
      ...movedTo(bar),
      { rotate: `${bar.angle.toFixed(4)}rad` },
      { scaleX: (bar.length + 1) / LENGTH },
    ];
    return (
      <Box
        key={number}
        testID={testID}
        style={{ ...LOOKS[look], borderColor: color, backgroundColor: core, transform }}
      />
    );
  });
});
