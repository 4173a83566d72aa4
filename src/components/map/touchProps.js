// The view around the map listens to React Native's own touch events, which reach it while the map pans too.
// Gesture Handler's would not: on Android, Google's map claims each touch as it lands, and that cancels every handler
// that is not active yet. The canvas starts at the screen's corner, so page coordinates are its own.

/** Google's map cannot be told to stand still in time for a drag, so views over the handles keep touches from it. */
export const NEEDS_SHIELDS = true;

const spotOf = ({ pageX, pageY }) => ({ x: pageX, y: pageY });

/** The props through which a view feeds a touch reader (see utils/gestures/touchReader.js). */
export const touchProps = (reader) => ({
  onTouchStart: ({ nativeEvent }) => reader.down(spotOf(nativeEvent), nativeEvent.touches.length),
  onTouchMove: ({ nativeEvent }) => reader.move(spotOf(nativeEvent)),
  onTouchEnd: reader.up,
  onTouchCancel: reader.cancel,
});
