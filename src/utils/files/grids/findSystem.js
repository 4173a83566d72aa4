import { systemByCode } from "./catalogue.js";
import { readPrj } from "./readPrj.js";

const MAX_TEXT_LENGTH = 8000;

// What other registries, and older EPSG releases, call some of EPSG's systems.
const OTHER_NAMES = [
  [/\bcrs:?84h?$|^wgs.?(19)?84$/i, 4326],
  [/\bcrs:?83$/i, 4269],
  [/\bcrs:?27$/i, 4267],
  [/\b(900913|102100|102113|3785)$/, 3857],
  [/\b102067$/, 5514],
  [/\b31700$/, 3844],
  [/\b(rgf93)?lamb93$/i, 2154],
  [/\betrs89_utm32$/i, 25832],
  [/\betrs89_utm33$/i, 25833],
];

/**
 * `{ name, system }` for what a file declares: the text of a .prj, a `crs` name or link, or an EPSG code. `system` is
 * undefined where it cannot be placed.
 */
export function findSystem(declared) {
  const text = declared.slice(0, MAX_TEXT_LENGTH).trim();
  if (/^\w+\s*[[(]/.test(text)) return readPrj(text);
  const name = text.slice(0, 100).replace(/\s+/g, " ");
  const epsg = /(?:^|epsg\b.*?)(\d{4,6})(?:\+\d+|\D*)$/i.exec(name)?.[1];
  const code = OTHER_NAMES.find(([pattern]) => pattern.test(name))?.[1] ?? epsg;
  return { name: epsg ? `EPSG:${epsg}` : name, system: code && systemByCode(code) };
}

/** The text that `findSystem` finds a system by. */
export const textOfSystem = ({ code, prj }) => prj ?? `EPSG:${code}`;
