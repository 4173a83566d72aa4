import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { COLORS } from "../../../theme/tokens";
import { isDaylight, subsolarPoint } from "../../../utils/geo/sun";

const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

/** A slider over `frames`, coloured by day and night at the camera. */
export default function Scrubber({ camera, frames, index, label, valueText, onChange }) {
  const [width, setWidth] = useState(1);
  const follow = ({ x }) => onChange(Math.floor((x / width) * frames.length));
  const step = (name) => name in STEPS && onChange(index + STEPS[name]);
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);
  const colorOf = ({ at }) => (isDaylight(camera, subsolarPoint(new Date(at))) ? COLORS.actionBright : COLORS.space);
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={frames.length - 1}
        aria-valuenow={index}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onKeyDown={({ key }) => step(key)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-11 flex-1 justify-center"
      >
        <View pointerEvents="none" className="h-2 flex-row overflow-hidden rounded-full">
          {frames.map((frame) => (
            <View key={frame.at} style={{ flex: 1, backgroundColor: colorOf(frame) }} />
          ))}
        </View>
        <View
          pointerEvents="none"
          className="absolute -ml-3 size-6 rounded-full border-2 border-action bg-white"
          style={{ left: `${((index + 0.5) / frames.length) * 100}%` }}
        />
      </View>
    </GestureDetector>
  );
}
