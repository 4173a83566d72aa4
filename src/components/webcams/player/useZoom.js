import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { panned, toggled, WHOLE, zoomed } from "../../../utils/webcams/zoom";
import { useSpring } from "../../common/spring";

// Less than a swipe needs, so that a zoomed picture takes the drag before the pager does.
const PAN_START = 6;
// Phones measure a double tap from where its first tap landed, and a thumb seldom lands twice on one spot.
const SLACK = { tap: 16, doubleTap: 48 };
const SETTLE = { overshootClamping: true };

function createMover(springs, onZoomed) {
  let view = WHOLE;
  return (change, isSmooth = false) => {
    view = change(view);
    for (const [name, spring] of Object.entries(springs)) {
      if (isSmooth) spring.springTo(view[name], SETTLE);
      else spring.set(view[name]);
    }
    onZoomed(view.scale > 1);
  };
}

/** Pinch, double tap and drag for a picture in `box` (see utils/webcams/zoom). `layers` are styles, outermost first. */
export function useZoom(box, isEnabled, onTap) {
  const [shiftX, x] = useSpring("translateX", 0);
  const [shiftY, y] = useSpring("translateY", 0);
  const [growth, scale] = useSpring("scale", 1);
  const [isZoomed, setIsZoomed] = useState(false);
  const [move] = useState(() => createMover({ x, y, scale }, setIsZoomed));

  useEffect(() => () => move(() => WHOLE), [move, isEnabled, box.width, box.height]);

  const toggle = (spot) => move((view) => toggled(view, spot, box), true);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isEnabled)
    .onChange(({ scaleChange, focalX, focalY }) =>
      move((view) => zoomed(view, scaleChange, { x: focalX, y: focalY }, box)),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .minDistance(PAN_START)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => move((view) => panned(view, changeX, changeY, box)));
  const tap = () => Gesture.Tap().runOnJS(true);
  const taps = Gesture.Exclusive(
    tap()
      .withTestId(isEnabled ? "picture-double-tap" : undefined)
      .maxDistance(SLACK.doubleTap)
      .numberOfTaps(2)
      .maxDelay(250)
      .enabled(isEnabled)
      .onStart(toggle),
    tap()
      .maxDistance(SLACK.tap)
      .enabled(Boolean(onTap))
      // iOS switches a tap back on whenever it resets one.
      .onStart(() => onTap?.()),
  );

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), taps),
    layers: [shiftX, shiftY, growth],
    isZoomed,
    toggle: () => toggle({ x: box.width / 2, y: box.height / 2 }),
  };
}
