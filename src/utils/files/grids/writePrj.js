import { systemByCode } from "./catalogue.js";
import { METHODS } from "./methods.js";

const DEGREE = ["Degree", 0.0174532925199433];
const GRAD = ["Grad", 0.0157079632679489];
const UNITS = [
  [1, "Meter"],
  [0.3048, "Foot"],
  [1200 / 3937, "Foot_US"],
];

const node = (kind, name, ...values) =>
  `${kind}["${name.replace(/[^\w+]+/g, "_").replace(/_$/, "")}"${values.map((value) => `,${value}`).join("")}]`;

function geographicOf({ name, ellipsoid, radius, flattening, meridian, meridianName }, degrees) {
  return node(
    "GEOGCS",
    `GCS_${name.replace(/^D_/, "")} ${meridian ? meridianName : ""}`,
    node("DATUM", name, node("SPHEROID", ellipsoid, radius, flattening)),
    node("PRIMEM", meridianName, meridian),
    node("UNIT", ...(degrees === 1 ? DEGREE : GRAD)),
  );
}

/** ESRI's Lambert has a second parallel or a scale, and its Mercator a parallel or a scale, never both. */
function statedOf({ method, parameters }) {
  const { k_0, lat_1, lat_2 } = parameters;
  if (method === "lcc") return { ...parameters, ...(lat_1 === lat_2 ? { lat_2: null } : { k_0: null }) };
  if (method === "merc") return { ...parameters, ...(k_0 === 1 ? { k_0: null, lat_0: null } : { lat_1: null }) };
  return parameters;
}

/** The text of a .prj in ESRI's spelling, which every GIS reads. A system that came from a .prj of its own keeps that. */
export function writePrj(system) {
  const { prj, name, datum, method, unit } = system;
  if (prj) return prj;
  if (!method) return geographicOf(datum, unit);
  const { names, writes, fixed = {} } = METHODS[method];
  // France's old grids are stated in grads, and PROJ knows them in no other unit.
  const { unit: degrees } = systemByCode(datum.code);
  const inOwnUnit = (key, value) =>
    /^[xyh]_/.test(key) ? +(value / unit).toFixed(5) : +(key === "k_0" ? value : value / degrees).toPrecision(12);
  const stated = statedOf(system);
  const figures = Object.entries(stated)
    .filter(([, value]) => value !== null)
    .map(([key, value]) => [writes[key], inOwnUnit(key, value)]);
  const [size, unitName] = UNITS.find(([metres]) => Math.abs(metres - unit) < 1e-10) ?? [unit, "Unit"];
  return node(
    "PROJCS",
    name,
    geographicOf(datum, degrees),
    node("PROJECTION", method === "merc" && stated.k_0 ? names[1] : names[0]),
    ...[...figures, ...Object.entries(fixed)].map((pair) => node("PARAMETER", ...pair)),
    node("UNIT", unitName, size),
  );
}
