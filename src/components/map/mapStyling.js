// What the phone's map and the web's draw alike.
import { COLORS, GLOW_STROKES } from "../../theme/tokens";

export const TILT_DEGREES = 50;
export const FLIGHT_MS = 700;

const RESTING_STROKES = [{ width: 2.5, opacity: 1 }];

/** A shape's strokes, widest first. */
export const strokesOf = ({ isGlowing }) => (isGlowing ? GLOW_STROKES : RESTING_STROKES);

/** A #RRGGBB colour as #RRGGBBAA. */
export const withOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");

export const ACCURACY_FILL = withOpacity(COLORS.actionBright, 0.14);
