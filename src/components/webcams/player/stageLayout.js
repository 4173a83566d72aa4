import { createContext } from "react";
import { scaled } from "../../../theme/scale";

const WIDESCREEN = 16 / 9;
const TOP_BAR = 60;

export const StageLayout = createContext(null);

/** `room` is what the controls leave free, and `frame` the picture's box: the whole window when `isFilling`. */
export function layOutStage({ width, height, insets, panelHeight, isFilling }) {
  const top = insets.top + scaled(TOP_BAR);
  const room = { top, left: 0, width, height: Math.max(0, height - top - panelHeight) };
  if (isFilling) {
    const whole = { top: 0, left: 0, width, height };
    // The badges stand beside the Back button.
    const badgeInset = { top: insets.top + scaled(22), left: insets.left + scaled(72) };
    return { room, frame: whole, badgeInset };
  }
  const frameHeight = Math.min(room.height, width / WIDESCREEN);
  const frame = { ...room, top: top + (room.height - frameHeight) / 2, height: frameHeight };
  return { room, frame, badgeInset: { top: scaled(10), left: scaled(12), right: scaled(12) } };
}
