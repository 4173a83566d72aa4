// The view around the map listens to React Native's own touch events, which reach it while the map pans too.
// Gesture Handler's would not: on Android, Google's map claims each touch as it lands, and that cancels every handler
// that is not active yet. The canvas starts at the screen's corner, so page coordinates are its own.

/** Google's map cannot be told to stand still in time for a drag, so views over the handles keep touches from it. */
export const NEEDS_SHIELDS = true;

const LOGO = { width: 80, height: 34 };

/** Google's logo lies at the left, just above what covers the map's `bottom`. */
export const isOnCredit = ({ x, y }, { size, bottom }) =>
  x < LOGO.width && y > size.height - bottom - LOGO.height && y < size.height - bottom;

const spotOf = ({ pageX, pageY }) => ({ x: pageX, y: pageY });

/** The props through which a view feeds a touch reader (see utils/gestures/touchReader.js), and any relay of pinches. */
export const touchProps = (reader, relay) => ({
  onTouchStart({ nativeEvent }) {
    const { touches, changedTouches = [nativeEvent] } = nativeEvent;
    reader.down(spotOf(nativeEvent), touches.length);
    relay?.down(touches.map(spotOf), changedTouches.map(spotOf));
  },
  onTouchMove({ nativeEvent }) {
    reader.move(spotOf(nativeEvent));
    relay?.move(nativeEvent.touches.map(spotOf));
  },
  onTouchEnd() {
    reader.up();
    relay?.end();
  },
  onTouchCancel() {
    reader.cancel();
    relay?.end();
  },
});
