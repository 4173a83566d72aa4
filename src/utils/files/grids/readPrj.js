import { overlapOf } from "./boxes.js";
import { datumsNamed, systemByCode, systemsWith } from "./catalogue.js";
import { nameKey } from "./names.js";
import { projectionOf } from "./prjProjection.js";
import { isSlight, WORLD } from "./shifts.js";
import { childOf, codeOf, numberOf, parseWkt } from "./wkt.js";

const WEB_MERCATOR = /pseudo.?mercator|web.?mercator|google|popular.visuali/i;
const NAMELESS = /unknown|unnamed|not.specified|^(d_)?(bessel|kras+ov|international|clarke|everest|airy)/i;
const PARIS = 2.33722917;
const SATELLITE_RADIUS = 6378137;

const isNear = (a, b, tolerance) => Math.abs(a - b) <= tolerance;
const hasEllipsoid = (a, b) => isNear(a.radius, b.radius, 1.5) && isNear(a.flattening, b.flattening, 0.01);
const hasMeridian = (a, b) => isNear(a.meridian, b.meridian, 1e-6);

const isSameGrid = (a, b) =>
  hasMeridian(a.datum, b.datum) &&
  isNear(a.unit, b.unit, 1e-9) &&
  Object.entries(a.parameters ?? {}).every(([name, value]) =>
    isNear(value, b.parameters[name], /^[xyh]_/.test(name) ? 0.02 : /^lat_|^lon_|^k_/.test(name) ? 2e-8 : 1e-6),
  );

/** What a GEOGCS states of the Earth's figure. */
function earthOf(geographic) {
  const spheroid = childOf(childOf(geographic, "DATUM"), "SPHEROID", "ELLIPSOID");
  const meridian = childOf(geographic, "PRIMEM");
  // Programs disagree on whether Paris is given in degrees or in grads.
  const offset = /paris$/i.test(meridian?.values[0]) ? PARIS : numberOf(meridian) || 0;
  return { radius: numberOf(spheroid), flattening: numberOf(spheroid, 2), meridian: offset };
}

function knownDatum(geographic, earth) {
  const named = [childOf(geographic, "DATUM"), geographic].flatMap((node) => datumsNamed(node?.values[0]));
  const fitting = [systemByCode(codeOf(geographic))?.datum, ...named].filter((one) => one && hasEllipsoid(one, earth));
  return fitting.find((datum) => hasMeridian(datum, earth)) ?? fitting[0];
}

const everywhere = (helmert, accuracy = 0) => [{ box: WORLD, accuracy, helmert }];

/**
 * A nameless datum is told by its grid, where only one datum has that grid on that ellipsoid. On the
 * satellites' ellipsoid it is WGS84, except where such a twin is shifted, as Greece's is.
 */
function shiftsByGrid(stated, datumName) {
  const twins = stated.method ? systemsWith(stated.method).filter((system) => isSameGrid(system, stated)) : [];
  const datums = [...new Set(twins.map(({ datum }) => datum))].filter((datum) => hasEllipsoid(datum, stated.datum));
  const isModern = isNear(stated.datum.radius, SATELLITE_RADIUS, 1.5) && stated.datum.flattening > 298;
  if (!isModern) return datums.length === 1 && NAMELESS.test(datumName) ? datums[0].shifts : undefined;
  const shifted = datums.filter(({ shifts }) => !shifts.some(isSlight));
  return [...everywhere([0, 0, 0], Infinity), ...shifted.flatMap(({ shifts }) => shifts)];
}

/** EPSG's entry for what a .prj states. Of several, the one with its code, the likest name, or the widest area. */
function listedTwin(root, stated, datum) {
  const twins = systemsWith(stated.method, datum).filter((system) => isSameGrid(system, stated));
  const words =
    String(root.values[0])
      .toLowerCase()
      .match(/[a-z]+|\d+/g) ?? [];
  const likeness = ({ name }) => words.filter((word) => nameKey(name).includes(word)).length;
  const breadth = ({ box, isNorthFirst }) => overlapOf(box, WORLD) - isNorthFirst / 1000;
  return (
    twins.find(({ code }) => code === codeOf(root)) ??
    twins.find(({ name }) => nameKey(name) === nameKey(root.values[0])) ??
    twins.sort((a, b) => likeness(b) - likeness(a) || breadth(b) - breadth(a))[0]
  );
}

function systemOf(root) {
  const geographic = root.kind === "PROJCS" ? childOf(root, "GEOGCS") : root;
  if (geographic?.kind !== "GEOGCS") return systemByCode(codeOf(root));
  const projectionName = childOf(root, "PROJECTION")?.values[0];
  if (/mercator/i.test(projectionName) && WEB_MERCATOR.test(root.values[0])) return systemByCode(3857);

  const degrees = +((numberOf(childOf(geographic, "UNIT")) * 180) / Math.PI).toPrecision(7);
  const projection = root === geographic ? { unit: degrees } : projectionOf(root, degrees);
  const earth = earthOf(geographic);
  if (!projection || !(degrees > 0 && earth.radius > 6e6 && earth.flattening > 200)) return undefined;
  const stated = { ...projection, datum: earth };

  const datum = knownDatum(geographic, earth);
  const same = datum && listedTwin(root, stated, datum);
  const helmert = childOf(childOf(geographic, "DATUM"), "TOWGS84")?.values.map(Number) ?? [];
  const hasOwnShift = [3, 7].includes(helmert.length) && helmert.every(Number.isFinite) && helmert.some(Boolean);
  // As in GDAL, an EPSG code overrules the one shift that older programs wrote for a whole datum.
  if (same && (!hasOwnShift || same.code === codeOf(root))) return same;
  const shifts = hasOwnShift
    ? everywhere(helmert)
    : (datum?.shifts ?? shiftsByGrid(stated, childOf(geographic, "DATUM").values[0]));
  return shifts && { ...stated, box: same?.box, datum: { ...earth, shifts } };
}

/** `{ name, system }` from the text of a .prj, in ESRI's or the OGC's spelling. `system` is undefined where unknown. */
export function readPrj(text) {
  const whole = parseWkt(text);
  const root = /^COMP/.test(whole?.kind) ? whole.children[0] : whole;
  if (!root) return { name: text.slice(0, 60).replace(/\s+/g, " ") };
  const name = String(root.values[0]).slice(0, 80).replaceAll("_", " ");
  const system = systemOf(root) ?? (root === whole ? undefined : systemByCode(codeOf(whole)));
  return { name, system: system && { name, prj: system.code ? undefined : text, ...system } };
}
