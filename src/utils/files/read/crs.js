import { FileRefusal } from "../refusal.js";

// EPSG keeps 4000 to 4799 for latitude and longitude from Greenwich. National systems added since lie outside that
// block: Taiwan, Iraq, the Balkans, Costa Rica, Turkey, Chile, Argentina, Uruguay, Peru, Ukraine, the USA, Mexico,
// Japan, Italy, Russia, Australia, Canada and France.
const OTHER_CODES_IN_DEGREES = new Set([
  3821, 3824, 3889, 3906, 4937, 4979, 5365, 5252, 5360, 5340, 5381, 5373, 5561, 6318, 6365, 6668, 6706, 7683, 7844,
  8255, 9777, 9782,
]);

/** Refuses a GeoJSON `crs` member that names anything but degrees. */
export function requireDegrees(crs) {
  if (!crs) return;
  const { name, code, href } = crs.properties ?? {};
  const label = String(name ?? code ?? href ?? "");
  const epsg = Number(/(?:^|epsg\b.*?)(\d{4,6})\D*$/i.exec(label.slice(0, 200))?.[1]);
  if (!epsg || (epsg >= 4000 && epsg < 4800) || OTHER_CODES_IN_DEGREES.has(epsg)) return;
  throw new FileRefusal("projectedSystem", { system: `EPSG:${epsg}` });
}
