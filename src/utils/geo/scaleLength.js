import { isImperial, LENGTH_UNITS } from "../units/units.js";
import { metersPerPoint } from "./viewport.js";

/** The longest round length (1, 2 or 5 times a power of ten) up to `mostMeters`, in `likeUnit`'s system. */
export function roundLength(mostMeters, likeUnit) {
  const [small, large] = isImperial(likeUnit) ? ["ft", "mi"] : ["m", "km"];
  const unit = mostMeters >= LENGTH_UNITS[large] ? large : small;
  const room = Math.max(1, mostMeters / LENGTH_UNITS[unit]);
  const power = 10 ** Math.floor(Math.log10(room));
  const meters = ([5, 2].find((step) => step * power <= room) ?? 1) * power * LENGTH_UNITS[unit];
  return { meters, unit };
}

/** The round length whose bar fits in `maxWidth` on a map, and that bar's `width`. */
export function scaleLength(viewpoint, maxWidth, likeUnit) {
  const perPoint = metersPerPoint(viewpoint);
  const length = roundLength(maxWidth * perPoint, likeUnit);
  return { ...length, width: length.meters / perPoint };
}
