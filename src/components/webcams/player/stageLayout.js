import { createContext } from "react";
import { scaled } from "../../../theme/scale";

const TOP_BAR = 62;
// Upright, the frame holds a 4:3 picture at full width, and leaves over half of the height to what is below it.
const MOST = { ofWidth: 0.8, ofHeight: 0.46 };

/** What `layOutStage` gives, and `onTap` for a tap on the picture. */
export const StageLayout = createContext(null);

/** `frame` is the picture's box, the whole window when `isFilling`, and `room` what the controls leave free of it. */
export function layOutStage({ width, height, insets, panelHeight, isFilling }) {
  const top = insets.top + scaled(TOP_BAR);
  if (isFilling) {
    return {
      isFilling,
      frame: { top: 0, left: 0, width, height },
      room: { top, left: 0, width, height: Math.max(0, height - top - panelHeight) },
      // The badges stand beside the Back button.
      badgeInset: { top: insets.top + scaled(22), left: insets.left + scaled(72) },
      cornerInset: { bottom: Math.max(panelHeight, insets.bottom) + scaled(10), right: insets.right + scaled(16) },
    };
  }
  const frame = { top, left: 0, width, height: Math.min(width * MOST.ofWidth, (height - top) * MOST.ofHeight) };
  return {
    isFilling,
    frame,
    room: frame,
    badgeInset: { top: scaled(10), left: scaled(16), right: scaled(16) },
    cornerInset: { bottom: scaled(4), right: scaled(16) },
  };
}
