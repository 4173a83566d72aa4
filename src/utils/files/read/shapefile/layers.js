// A Shapefile is a layer made of sibling files with one name: .shp, and mostly .shx, .dbf, .prj and .cpg.
import { isomorphicDecode } from "@exodus/bytes/encoding.js";
import { FileRefusal } from "../../refusal.js";
import { UNNAMED_GRID } from "../shapes/placing.js";
import { openDbf } from "./dbf.js";
import { openShp, refuseUnless } from "./shp.js";

// GeoServer names the encoding in a .cst.
export const LAYER_FILE = /\.(shp|shx|dbf|prj|cpg|cst)$/i;
const MAX_PLOT_DEGREES = 2;

export const stemOf = (name) =>
  name
    .replace(/\.\w+$/, "")
    .normalize()
    .toLowerCase();

/** Sorts `{ name, bytes }` into `{ name, shp, shx, … }`, one for each .shp. */
export function layersIn(files) {
  const layers = new Map();
  for (const { name, bytes } of files) {
    const kind = LAYER_FILE.exec(name)?.[1].toLowerCase();
    const stem = stemOf(name);
    if (kind) layers.set(stem, { ...layers.get(stem), name: name.replace(/^.*[\\/]|\.\w+$/g, ""), [kind]: bytes });
  }
  return [...layers.values()].filter(({ shp }) => shp);
}

const textOf = (bytes) =>
  bytes &&
  isomorphicDecode(bytes.subarray(0, 2 ** 14))
    .replace(/^\xef\xbb\xbf|\0/g, "")
    .trim();

/** Without a .prj, small figures are degrees, unless a plot is so wide that they must be a site's own metres. */
function guessSystem([part]) {
  const positions = part.rings?.[0] ?? part.positions ?? [];
  return positions.some(([x]) => Math.abs(x - positions[0][0]) > MAX_PLOT_DEGREES) ? UNNAMED_GRID : undefined;
}

/** Yields a layer's features. Among several layers, each feature says which it is from. */
export function* readLayer({ name, shp, shx, dbf, prj, cpg, cst }, isOneOfMany) {
  const shapes = openShp(shp, shx);
  const table = dbf?.length > 0 && openDbf(dbf, textOf(cpg ?? cst));
  // With a row too many or too few, names and declared areas would go to the wrong parcels.
  refuseUnless(!table || table.count === shapes.count);
  let system = textOf(prj) || null;
  for (let index = 0; index < shapes.count; index++) {
    const progress = index / shapes.count;
    const attributes = table ? table.attributesOf(index) : [];
    if (!attributes) {
      yield { progress };
      continue;
    }
    const parts = yield* shapes.partsOf(index);
    if (system === null && parts.length > 0) system = guessSystem(parts);
    if (isOneOfMany && !attributes.some(([key]) => key === "length_m")) attributes.push(["layer", name]);
    yield { feature: { attributes, parts, system: system ?? undefined }, progress };
  }
}

/** Refuses a Shapefile's sibling that came without its .shp. */
export function refuseLoneSibling(names) {
  const isSibling = (name) => /\.(shx|dbf|prj|cpg|cst|qix|sb[nx]|qmd|shp\.xml)$/i.test(name);
  if (names.length > 0 && names.every(isSibling)) throw new FileRefusal("noShp");
}
