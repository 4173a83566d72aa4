import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** A view that calls `onSwipe(isDown)` when a finger lifts after a swipe of `travel` points. The swipe presses nothing. */
export default function SwipeArea({ travel, onSwipe, ...props }) {
  const swipe = useMemo(() => {
    // One pan per direction: as a pan starts its translation is reset, and its velocity is 0 after a dropped frame.
    const pan = (isDown) =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(isDown ? travel : -travel)
        .onEnd((event, isCompleted) => isCompleted && onSwipe(isDown));
    return Gesture.Race(pan(true), pan(false));
  }, [travel, onSwipe]);

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
