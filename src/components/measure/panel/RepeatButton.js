import { memo, useEffect, useState } from "react";
import { haptics } from "../../../services/device/haptics";
import RoundButton from "../../common/RoundButton";

const PACE = { firstMs: 400, slowestMs: 300, fastestMs: 50, quickening: 0.8 };

// In a browser, the button would take the focus only to drop it on turning disabled, at the cost of a layout.
const leaveFocus = (event) => event.preventDefault();

/** Steps once when pressed, and ever faster while held, as a backspace key does. */
export default memo(function RepeatButton({ onStep, isDisabled, ...button }) {
  const [isHeld, setIsHeld] = useState(false);
  // A button that turns disabled under the finger never reports the lift.
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    let timer;
    function step(delayMs) {
      onStep();
      haptics.light();
      timer = setTimeout(() => step(Math.max(PACE.fastestMs, delayMs * PACE.quickening)), delayMs);
    }
    step(PACE.slowestMs);
    return () => clearTimeout(timer);
  }, [isHeld, onStep]);

  return (
    <RoundButton
      isDisabled={isDisabled}
      delayLongPress={PACE.firstMs}
      onPress={() => onStep()}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      onMouseDown={leaveFocus}
      {...button}
    />
  );
});
