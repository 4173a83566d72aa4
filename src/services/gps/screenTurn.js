import { addOrientationChangeListener, getOrientationAsync, Orientation } from "expo-screen-orientation";

const TURNS = {
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/**
 * Calls `onTurn` with the degrees clockwise from the device's top edge, which the sensors measure, to the top of what
 * the screen shows. Returns a function that stops it.
 */
export function watchScreenTurn(onTurn) {
  const report = (orientation) => onTurn(TURNS[orientation] ?? 0);
  getOrientationAsync().then(report);
  const subscription = addOrientationChangeListener(({ orientationInfo }) => report(orientationInfo.orientation));
  return () => subscription.remove();
}
