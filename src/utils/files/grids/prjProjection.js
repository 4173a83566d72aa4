import { completeParameters, METHODS } from "./methods.js";
import { nameKey } from "./names.js";
import { childOf, numberOf } from "./wkt.js";

const PARAMETER_NAMES = [
  [/^(centralmeridian|longitudeof(center|centre|origin|naturalorigin))$/, "lon_0"],
  [/^latitudeof(center|centre|origin|naturalorigin)$/, "lat_0"],
  [/^falseeasting$/, "x_0"],
  [/^falsenorthing$/, "y_0"],
  [/^scalefactor(atnaturalorigin)?$/, "k_0"],
  [/^(pseudo)?standardparallel1$/, "lat_1"],
  [/^standardparallel2$/, "lat_2"],
  [/^azimuth$/, "alpha"],
  [/^(rectifiedgridangle|xyplanerotation)$/, "gamma"],
  [/^(height|projectionplaneoriginheight)$/, "h_0"],
  [/^(xscale|yscale|auxiliaryspheretype|semimajor|semiminor)$/, "other"],
];

function methodOf(root, stated) {
  const key = nameKey(childOf(root, "PROJECTION")?.values[0]);
  const method = Object.keys(METHODS).find((one) => METHODS[one].names.some((name) => nameKey(name) === key));
  const axes = root.children.filter(({ kind }) => kind === "AXIS").map(({ values }) => nameKey(values[1]));
  const isTurned = axes.includes("south") || axes.includes("west");
  if (key === "krovak") {
    const isEastward = stated.get("xscale") === -1 || axes.includes("east") || /east|north/i.test(root.values[0]);
    return isEastward ? "krovak" : "krovakSouth";
  }
  if (method === "tmerc" && (stated.get("scalefactor") < 0 || axes.sort().join() === "south,west")) return "tmercSouth";
  return isTurned && !METHODS[method]?.turn ? undefined : method;
}

/** `{ method, parameters, unit }` of a PROJCS. Undefined where any part is unknown, since that would move the grid. */
export function projectionOf(root, degreesPerUnit) {
  const unit = numberOf(childOf(root, "UNIT"));
  const nodes = root.children.filter(({ kind }) => kind === "PARAMETER");
  const stated = new Map(nodes.map((node) => [nameKey(node.values[0]), numberOf(node)]));
  const method = methodOf(root, stated);
  if (!method || !(unit > 0)) return undefined;
  const given = {};
  for (const [key, value] of stated) {
    const name = PARAMETER_NAMES.find(([pattern]) => pattern.test(key))?.[1];
    if (!name || !Number.isFinite(value)) return undefined;
    given[name] = name === "k_0" ? Math.abs(value) : value * (/^[xyh]_/.test(name) ? unit : degreesPerUnit);
  }
  if (!METHODS[method].writes.k_0 && (given.k_0 ?? 1) !== 1) return undefined;
  return { method, parameters: completeParameters(method, given), unit };
}
