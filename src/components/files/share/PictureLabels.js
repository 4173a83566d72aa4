import { Fragment } from "react";
import { View } from "react-native";
import { blend, gapBetween } from "../../../utils/geo/plane";
import AppText from "../../common/AppText";

const DOT = { width: 5, height: 5 };

const boxStyle = ({ x, y, width, height, angle = 0 }) => ({
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
  transform: [{ rotate: `${angle}rad` }],
});

const lineStyle = (a, b) =>
  boxStyle({ ...blend(a, b, 0.5), width: gapBetween(a, b), height: 1, angle: Math.atan2(b.y - a.y, b.x - a.x) });

/** The `marks` of pictureMarks, as views: a browser's capture of SVG text loses the app's typeface. */
export default function PictureLabels({ marks }) {
  const tied = marks.filter(({ leader }) => leader);
  return (
    <>
      {tied.map((mark, index) => (
        <Fragment key={index}>
          <View className="absolute bg-subtle" style={lineStyle(mark.leader, mark)} />
          <View
            className="absolute rounded-full border border-white bg-ink"
            style={boxStyle({ ...mark.leader, ...DOT })}
          />
        </Fragment>
      ))}
      {marks.map(({ lines: [text], ...box }, index) => (
        <View
          key={index}
          className="absolute items-center justify-center rounded-pill bg-smoke"
          style={{ ...boxStyle(box), width: undefined, minWidth: box.width }}
        >
          <AppText variant="tiny" allowFontScaling={false} className="text-white">
            {text}
          </AppText>
        </View>
      ))}
    </>
  );
}
