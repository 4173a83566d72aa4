const WGS84_PRJ =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

/** A flat map has no antimeridian, so a shape that crosses it runs on past 180°. */
function inDegrees(lines) {
  const [[{ lng: first }]] = lines;
  return lines.map((line) => line.map(({ lat, lng }) => [lng + 360 * Math.round((first - lng) / 360), lat]));
}

/** Resolves to `{ prj, project(lines) }` for a measurement's `grid`, or for WGS84 where that is undefined. */
export const projectorFor = async (grid) =>
  grid ? (await import("../grids/grids.js")).projectorOf(grid) : { prj: WGS84_PRJ, project: inDegrees };
