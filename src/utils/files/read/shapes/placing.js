// The one place where a file's own x and y become points on WGS84. A feature's `system` is what its file declares: the
// text of a `crs` member or "EPSG:n" for an SRID, UNNAMED_GRID for eastings and northings, or undefined.
import { wrapLng } from "../../../geo/viewport.js";
import { FileRefusal } from "../../refusal.js";

export const UNNAMED_GRID = "unnamed grid";

// EPSG keeps 4000 to 4799 for latitude and longitude from Greenwich. National systems added since lie outside that
// block: Taiwan, Iraq, the Balkans, Costa Rica, Turkey, Chile, Argentina, Uruguay, Peru, Ukraine, the USA, Mexico,
// Japan, Italy, Russia, Australia, Canada and France.
const OTHER_CODES_IN_DEGREES = new Set([
  3821, 3824, 3889, 3906, 4937, 4979, 5365, 5252, 5360, 5340, 5381, 5373, 5561, 6318, 6365, 6668, 6706, 7683, 7844,
  8255, 9777, 9782,
]);

/** Longitudes from 180 to 360 are brought into range. */
function placeDegrees(positions) {
  const points = [];
  for (let index = 0; index < positions.length; index++) {
    const lng = positions[index][0];
    const lat = positions[index][1];
    if (lat > 90 || lat < -90) return { reason: Math.abs(lat) <= 180 && Math.abs(lng) <= 90 ? "swapped" : "projected" };
    if (lng > 360 || lng < -360) return { reason: "projected" };
    points.push({ lat, lng: lng > 180 || lng < -180 ? wrapLng(lng) : lng });
  }
  return { points };
}

/**
 * Gives a function from a list of [x, y] numbers to `{ points }`, or to `{ reason }` where they are no place on Earth.
 * Refuses a system that it cannot place.
 */
export function placerFor(system) {
  if (system === UNNAMED_GRID) throw new FileRefusal("projected");
  const epsg = system && Number(/(?:^|epsg\b.*?)(\d{4,6})\D*$/i.exec(system.slice(0, 200))?.[1]);
  if (!epsg || (epsg >= 4000 && epsg < 4800) || OTHER_CODES_IN_DEGREES.has(epsg)) return placeDegrees;
  throw new FileRefusal("projectedSystem", { system: `EPSG:${epsg}` });
}
