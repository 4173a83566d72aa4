import { RADIANS } from "../math.js";
import { wrapLng } from "./viewport.js";

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const DAY_MS = 86_400_000;
// At sunrise the sun's centre is this far below the horizon, because of its width and of refraction.
export const SUNRISE_SINE = Math.sin(-0.833 * RADIANS);

const sin = (degrees) => Math.sin(degrees * RADIANS);
const cos = (degrees) => Math.cos(degrees * RADIANS);

/** Where the sun is straight overhead, by the Astronomical Almanac's short formulas (good to about 0.01°). */
export function subsolarPoint(date) {
  const days = (date - J2000_MS) / DAY_MS;
  const anomaly = 357.528 + 0.9856003 * days;
  const longitude = 280.46 + 0.9856474 * days + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly);
  const tilt = 23.439 - 4e-7 * days;
  const rightAscension = Math.atan2(cos(tilt) * sin(longitude), cos(longitude)) / RADIANS;
  const siderealAngle = 280.46061837 + 360.98564736629 * days;
  return { lat: Math.asin(sin(tilt) * sin(longitude)) / RADIANS, lng: wrapLng(rightAscension - siderealAngle) };
}

/** Whether `point` is between sunrise and sunset, `sun` being the subsolar point. */
export const isDaylight = (point, sun) =>
  sin(point.lat) * sin(sun.lat) + cos(point.lat) * cos(sun.lat) * cos(point.lng - sun.lng) > SUNRISE_SINE;

/**
 * Minutes until the nearest "sunset" or "sunrise" at `point`, negative if it has passed, and NaN in polar day or night.
 * `sun` is the subsolar point, which moves a degree in four minutes.
 */
export function minutesUntil(event, { lat, lng }, sun) {
  const halfDay = Math.acos((SUNRISE_SINE - sin(lat) * sin(sun.lat)) / (cos(lat) * cos(sun.lat))) / RADIANS;
  const degrees = (event === "sunset" ? halfDay : -halfDay) - (lng - sun.lng);
  return 4 * (degrees - 360 * Math.round(degrees / 360));
}
