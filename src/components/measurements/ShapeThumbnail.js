import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { scaled } from "../../theme/scale";
import { RADII } from "../../theme/tokens";
import { kindOf } from "../../utils/geo/shape";
import { thumbnailPath } from "../../utils/measurements/thumbnailPath";

// The drawing's own units: the shape fills SIDE, with MARGIN around it.
const SIDE = 32;
const MARGIN = 8;

/** A small drawing of a shape on a tile of its colour. `size` is in phone points. */
export default memo(function ShapeThumbnail({ shape, color, size = 48 }) {
  const side = scaled(size);
  const line = { stroke: color, strokeWidth: 2, strokeLinejoin: "round", strokeLinecap: "round" };
  const area = { fill: kindOf(shape).hasArea ? color : "none", fillOpacity: 0.3, fillRule: "evenodd" };
  return (
    <View aria-hidden style={{ borderRadius: scaled(RADII.field), backgroundColor: `${color}1A` }}>
      <Svg width={side} height={side} viewBox={`${-MARGIN} ${-MARGIN} ${SIDE + 2 * MARGIN} ${SIDE + 2 * MARGIN}`}>
        <Path d={thumbnailPath(shape, SIDE)} {...line} {...area} />
      </Svg>
    </View>
  );
});
