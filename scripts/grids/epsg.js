// Writes src/utils/files/grids/tables/epsg.js from the EPSG dataset in PROJ's database. Run it again for newer codes.
import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { completeParameters, METHODS, PARAMETERS } from "../../src/utils/files/grids/methods.js";
import { nameKey } from "../../src/utils/files/grids/names.js";
import { ROOT } from "../lib/run.js";
import { shiftsOf } from "./shifts.js";

const database = new Database(path.join(process.env.PROJ_DATA ?? "/usr/share/proj", "proj.db"), { readonly: true });
const select = (sql, ...values) => database.prepare(sql).all(...values);
const tableOf = (name) =>
  new Map(select(`SELECT * FROM ${name} WHERE auth_name = 'EPSG'`).map((row) => [Number(row.code), row]));
const TABLES = ["unit_of_measure", "ellipsoid", "prime_meridian", "geodetic_datum", "geodetic_crs", "conversion"];
const [units, ellipsoids, meridians, datums, geodetics, conversions] = TABLES.map(tableOf);

const EPSG_PARAMETERS = {
  lon_0: [8802, 8812, 8822, 8833],
  lat_0: [8801, 8811, 8821],
  x_0: [8806, 8816, 8826],
  y_0: [8807, 8817, 8827],
  k_0: [8805, 8815, 8819],
  lat_1: [8818, 8823],
  lat_2: [8824],
  alpha: [8813, 1036],
  gamma: [8814],
  h_0: [1039],
};
const PACKED_DEGREES = 9110;

/** In degrees or metres. */
function valueOf(number, unitCode) {
  const unit = units.get(Number(unitCode));
  if (Number(unitCode) !== PACKED_DEGREES)
    return number * unit.conv_factor * (unit.type === "angle" ? 180 / Math.PI : 1);
  const [, degrees, minutes, seconds] = /(\d+)\.(\d\d)(\d+)/.exec(Math.abs(number).toFixed(12));
  return Math.sign(number) * (Number(degrees) + minutes / 60 + seconds / 1e8 / 3600);
}

const figure = (number) => +number.toPrecision(12) || "";
const axesOf = ({ coordinate_system_code: code }) =>
  select("SELECT * FROM axis WHERE coordinate_system_code = ? ORDER BY coordinate_system_order", code);
const aliases = select("SELECT * FROM alias_name WHERE auth_name = 'EPSG' AND table_name LIKE 'geodetic%'");
const aliasesOf = (table, { code }) =>
  aliases.filter((alias) => alias.table_name === table && String(alias.code) === String(code));

function boxOf(table, { code }) {
  const [box] = select(
    `SELECT min(west_lon) w, min(south_lat) s, max(east_lon) e, max(north_lat) n FROM usage JOIN extent
     ON extent.auth_name = extent_auth_name AND extent.code = extent_code
     WHERE object_table_name = ? AND object_auth_name = 'EPSG' AND object_code = ?`,
    table,
    code,
  );
  return box.w === null ? "-180,-90,180,90" : Object.values(box).join();
}

async function datumRow(system) {
  const datum = datums.get(Number(system.datum_code));
  const ellipsoid = ellipsoids.get(Number(datum.ellipsoid_code));
  const meridian = meridians.get(Number(datum.prime_meridian_code));
  const { semi_major_axis: major, semi_minor_axis: minor, inv_flattening: flattening } = ellipsoid;
  const radius = valueOf(major, ellipsoid.uom_code);
  const shifts = await shiftsOf(system.code, meridian.longitude);
  // "Monte Mario (Rome)" is "Monte Mario" with another prime meridian, and its shifts serve where it has none.
  const twin = meridian.longitude !== 0 && geographics.find(({ name }) => `${name} (${meridian.name})` === system.name);
  if (twin) shifts.push(...(await shiftsOf(twin.code)).map((shift) => shift.with(4, shift[4] + 1000)));
  // EPSG gives no shift for many frames of the satellite age, which lie within 2 m of WGS84.
  if (shifts.length === 0 && Math.abs(radius - 6378137) < 1.5) shifts.push([-180, -90, 180, 90, 2, 0, 0, 0, 0]);
  if (shifts.length === 0 || major === minor) return [];
  const others = [...aliasesOf("geodetic_datum", datum), ...aliasesOf("geodetic_crs", system)];
  // ESRI has one datum for all meridians, and a GIS finds the shift by that name.
  const esriName = aliasesOf("geodetic_datum", { code: twin?.datum_code ?? datum.code }).find(
    ({ source }) => source === "ESRI",
  )?.alt_name;
  const keys = new Set([datum.name, system.name, ...others.map((alias) => alias.alt_name)].map(nameKey));
  const row = [
    system.code,
    esriName ?? datum.name,
    ellipsoid.name,
    [radius, flattening ?? major / (major - minor), valueOf(meridian.longitude, meridian.uom_code)].map(figure),
    meridian.name,
    `,${[...keys].filter((key) => key.length > 2)},`,
    shifts.map((shift) => shift.map(figure).join().replace(/,+$/, "")).join(";"),
  ];
  return [{ code: Number(system.code), text: row.join("|") }];
}

function projectionOf(system) {
  const conversion = conversions.get(Number(system.conversion_code));
  const method = Object.keys(METHODS).find((key) => METHODS[key].epsg.includes(Number(conversion.method_code)));
  const directions = axesOf(system).map(({ orientation }) => orientation);
  if (!method || (!METHODS[method].turn && [...directions].sort().join() !== "east,north")) return null;
  const given = {};
  for (let n = 1; conversion[`param${n}_code`]; n++) {
    const name = PARAMETERS.find((key) => EPSG_PARAMETERS[key].includes(Number(conversion[`param${n}_code`])));
    given[name] = valueOf(conversion[`param${n}_value`], conversion[`param${n}_uom_code`]);
  }
  const parameters = completeParameters(method, given);
  const list = PARAMETERS.map((name) => figure(parameters[name] ?? 0));
  return { method, parameters: list.join().replace(/,+$/, ""), isNorthFirst: directions[0] === "north" };
}

function systemRow(table, system, datumCode, { method = "", parameters = "", isNorthFirst } = {}) {
  const unit = units.get(Number(axesOf(system)[0].uom_code));
  const size = unit.conv_factor ? valueOf(1, unit.code) : 1;
  const flags = (system.deprecated ? "d" : "") + (isNorthFirst ? "n" : "");
  return [system.code, system.name, datumCode, method, parameters, figure(size), boxOf(table, system), flags].join("|");
}

const byAge = (a, b) => a.deprecated - b.deprecated || a.code - b.code;
const geographics = [...geodetics.values()].filter(({ type }) => type === "geographic 2D").sort(byAge);
const datumRows = (await Promise.all(geographics.map(datumRow))).flat();
const isPlaced = (code) => datumRows.some((row) => row.code === Number(code));

const systemRows = [
  ...geographics.filter(({ code }) => isPlaced(code)).map((system) => systemRow("geodetic_crs", system, system.code)),
  ...[...tableOf("projected_crs").values()].sort(byAge).flatMap((system) => {
    const projection = isPlaced(system.geodetic_crs_code) && projectionOf(system);
    return projection ? [systemRow("projected_crs", system, system.geodetic_crs_code, projection)] : [];
  }),
];

const flatTwin = ({ datum_code }) => geographics.find((system) => system.datum_code === datum_code)?.code;
const withHeights = [
  ...[...tableOf("compound_crs").values()].map((system) => [system.code, system.horiz_crs_code]),
  ...[...geodetics.values()].filter(({ type }) => type === "geographic 3D").map((one) => [one.code, flatTwin(one)]),
].filter(([, code]) => code);

const [{ value: version }] = select("SELECT value FROM metadata WHERE key = 'EPSG.VERSION'");
const block = (name, columns, rows) => `\n// ${columns}\nexport const ${name} = \`\n${rows.join("\n")}\n\`;\n`;
fs.writeFileSync(
  path.join(ROOT, "src/utils/files/grids/tables/epsg.js"),
  [
    `// Written by scripts/grids/epsg.js from the EPSG Dataset ${version}, © IOGP, https://epsg.org/terms-of-use.html\n`,
    block(
      "DATUMS",
      "code|name|ellipsoid|radius,1/flattening,meridian|meridian|keys|west,south,east,north,accuracy,offshore,shift…;…",
      datumRows.map(({ text }) => text),
    ),
    block(
      "SYSTEMS",
      "code|name|datum|method|parameters|unit|west,south,east,north|deprecated, northing first",
      systemRows,
    ),
    block(
      "WITH_HEIGHTS",
      "code|the same system without heights",
      withHeights.map((pair) => pair.join("|")),
    ),
  ].join(""),
);
