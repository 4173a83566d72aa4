import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { SpringView, useSpring } from "../../common/spring";

const SWIPE_START = 16;
const SWIPE_SHARE = 0.2;
const FLICK_SPEED = 600;
const END_RESISTANCE = 0.25;
const SETTLE = { overshootClamping: true };

/** Slides between `items`, keeping only the current one and its two neighbours mounted. */
export default function Pager({ items, index, width, onMove, onDragToward, renderItem }) {
  const rest = -index * width;
  const [slide, shift] = useSpring("translateX", rest);
  const { id } = items[index];
  const last = useRef({ index, id });

  useLayoutEffect(() => {
    // The list may be put in another order around the current item.
    const step = id === last.current.id ? 0 : index - last.current.index;
    last.current = { index, id };
    if (step === 0) return void shift.set(rest);
    // However far the index jumps, the pages slide by one.
    shift.set(shift.get() - (step - Math.sign(step)) * width);
    shift.springTo(rest, SETTLE);
  }, [id, index, width, rest, shift]);

  const stepFor = (travel) => (items[index - Math.sign(travel)] ? -Math.sign(travel) : 0);

  const pan = Gesture.Pan()
    .withTestId("camera-swipe")
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .onUpdate(({ translationX }) => {
      const step = stepFor(translationX);
      shift.set(rest + translationX * (step ? 1 : END_RESISTANCE));
      if (step) onDragToward(step);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isFlick = velocityX * Math.sign(translationX) > FLICK_SPEED;
      const step = isCompleted && (isFlick || Math.abs(translationX) > width * SWIPE_SHARE) && stepFor(translationX);
      if (step) onMove(step);
      else shift.springTo(rest, SETTLE);
    });

  const first = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} className="absolute inset-0 overflow-hidden">
        <SpringView style={[{ width: items.length * width, height: "100%" }, slide]}>
          {items.slice(first, index + 2).map((item, offset) => (
            <View
              key={item.id}
              testID={first + offset === index ? "current-camera" : undefined}
              aria-hidden={first + offset !== index}
              className="absolute inset-y-0"
              style={{ left: (first + offset) * width, width }}
            >
              {renderItem(item, first + offset - index)}
            </View>
          ))}
        </SpringView>
      </View>
    </GestureDetector>
  );
}
