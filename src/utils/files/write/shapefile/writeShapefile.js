import { strToU8, zipSync } from "fflate";
import { kindOf } from "../../../geo/shape.js";
import { attributeKeysOf, attributesOf, FIELDS, fieldsOf, withPoints } from "../../fields.js";
import { safeFileName } from "../../fileName.js";
import { projectorFor } from "../projectorFor.js";
import { linesOf } from "../rings.js";
import { writeDbf } from "./dbf.js";
import { LINE, POINT, POLYGON, writeShp } from "./shp.js";

const decimalsOf = (key) => (key.startsWith("part_") ? 0 : /_m2?$/.test(key) ? 3 : 9);

function columnsOf(measurements) {
  const column = (key, rows, decimals) => ({ key, decimals, values: rows.map((row) => row[key]) });
  const fields = measurements.map(fieldsOf);
  const attributes = measurements.map((measurement) => new Map(attributesOf(measurement)));
  const used = FIELDS.filter((key) => fields.some((row) => row[key] !== undefined));
  return [
    column("name", measurements),
    ...used.map((key) => column(key, fields, typeof fields[0][key] === "string" ? undefined : decimalsOf(key))),
    column("notes", measurements),
    ...attributeKeysOf(measurements).map((key) => ({ key, values: attributes.map((row) => row.get(key)) })),
  ];
}

function isClockwise(ring) {
  const [[x0, y0]] = ring;
  const turn = ([x, y], [nextX, nextY] = ring[0]) => (x - x0) * (nextY - y0) - (nextX - x0) * (y - y0);
  return ring.reduce((sum, position, index) => sum + turn(position, ring[index + 1]), 0) < 0;
}

/** A Shapefile tells a hole by its winding, on the grid's own axes: the outline is clockwise. */
const wound = (rings) => rings.map((ring, index) => (isClockwise(ring) === (index === 0) ? ring : ring.reverse()));

/** A zip with layers of areas, lines and points, since a layer holds one type. It is in `grid`, or else in WGS84. */
export async function writeShapefile(measurements, { title = "", grid, points } = {}) {
  const { prj, project } = await projectorFor(grid);
  const layers = [
    { ending: "areas", type: POLYGON, members: measurements.filter((one) => kindOf(one).hasArea) },
    { ending: "lines", type: LINE, members: measurements.filter((one) => !kindOf(one).hasArea) },
    { ending: "points", type: POINT, members: withPoints([], points) },
  ].filter(({ members }) => members.length > 0);

  const entries = layers.flatMap(({ ending, type, members }) => {
    const shapes = members.map((member) => project(member.point ? [[member.point]] : linesOf(member)));
    const files = {
      ...writeShp(type, type === POLYGON ? shapes.map(wound) : shapes),
      dbf: writeDbf(columnsOf(members)),
      prj: strToU8(prj),
      cpg: strToU8("UTF-8"),
    };
    const stem = safeFileName(title, "").replace(/\.$/, layers.length > 1 ? `_${ending}.` : ".");
    // Coordinates hardly compress, and trying takes a phone seconds.
    const packed = (bytes) => [bytes, { level: bytes === files.shp ? 0 : 1 }];
    return Object.entries(files).map(([extension, bytes]) => [stem + extension, packed(bytes)]);
  });
  return zipSync(Object.fromEntries(entries));
}
