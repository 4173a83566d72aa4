import { isImperial, LENGTH_UNITS } from "../units/units.js";
import { metersPerPoint } from "./viewport.js";

/** The longest round length (1, 2 or 5 times a power of ten) whose bar fits in `maxWidth`, in `likeUnit`'s system. */
export function scaleLength(viewpoint, maxWidth, likeUnit) {
  const perPoint = metersPerPoint(viewpoint);
  const [small, large] = isImperial(likeUnit) ? ["ft", "mi"] : ["m", "km"];
  const unit = maxWidth * perPoint >= LENGTH_UNITS[large] ? large : small;
  const room = Math.max(1, (maxWidth * perPoint) / LENGTH_UNITS[unit]);
  const power = 10 ** Math.floor(Math.log10(room));
  const meters = ([5, 2].find((step) => step * power <= room) ?? 1) * power * LENGTH_UNITS[unit];
  return { meters, unit, width: meters / perPoint };
}
