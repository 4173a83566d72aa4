import { useEffect, useState } from "react";
import { createTouchReader } from "../../../utils/gestures/touchReader";
import { touchProps } from "../touchProps";

// A little over the time within which the systems take two taps for a double tap.
export const DOUBLE_TAP_MS = 400;

/**
 * MapView's props that keep two quick taps from zooming. Android has one switch for every zoom gesture, so it is off
 * from a tap until no second one can follow, or until another finger lands.
 */
export function useTapZoomGuard(isOn) {
  const [reader] = useState(createTouchReader);
  const [isGuarding, setIsGuarding] = useState(false);

  useEffect(() => {
    let timer;
    reader.listen(() => {
      clearTimeout(timer);
      let isTap = false;
      return {
        onTap: () => (isTap = true),
        onEnd() {
          setIsGuarding(isTap);
          if (isTap) timer = setTimeout(setIsGuarding, DOUBLE_TAP_MS, false);
        },
      };
    });
    return () => {
      reader.cancel();
      clearTimeout(timer);
    };
  }, [reader]);

  return { zoomTapEnabled: !isOn, zoomEnabled: !isGuarding, ...(isOn && touchProps(reader)) };
}
