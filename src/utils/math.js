/** One degree, in radians. */
export const RADIANS = Math.PI / 180;

/** `low` wins where the limits cross. */
export const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

/** The number `share` (0 to 1) of the way between two others. */
export const mix = (from, to, share) => from + (to - from) * share;

/** Brings degrees into 0 up to 360. Those already there keep every digit. */
export const wrapHeading = (degrees) => (degrees >= 0 && degrees < 360 ? degrees + 0 : ((degrees % 360) + 360) % 360);
