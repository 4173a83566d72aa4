import { memo } from "react";
import { Rect, Text } from "react-native-svg";
import { pillOf } from "./pillOf";

/** One pill from labelLayout, inside an <Svg>. */
function EdgeLabel(label) {
  const { box, type } = pillOf(label);
  return (
    <>
      <Rect {...box} />
      <Text textAnchor="middle" {...type}>
        {label.text}
      </Text>
    </>
  );
}

export default memo(EdgeLabel);
