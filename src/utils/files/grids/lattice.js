// A projection with its datum shift costs some fifty sines a point, and is smooth. So it is worked out at nine points of
// each cell that a file touches, and parabolas through these give the rest, to a tenth of a millimetre.
const TOLERANCE_DEGREES = 1e-9;
const STEPS = [0, 0.5, 1];
const PROBE = 0.2;

const parabola = (first, middle, last) => [first, 4 * middle - 3 * first - last, 2 * (first + last) - 4 * middle];

/** The nine coefficients, by powers of u within powers of v, of values given row by row. */
function fit(rows) {
  const byRow = rows.map((row) => parabola(...row));
  const byPower = [0, 1, 2].map((power) => parabola(...byRow.map((row) => row[power])));
  return [0, 1, 2].flatMap((power) => byPower.map((column) => column[power]));
}

function surface([a, b, c, d, e, f, g, h, i]) {
  return (u, v) => a + u * (b + u * c) + v * (d + u * (e + u * f) + v * (g + u * (h + u * i)));
}

/** Null where the cell is not smooth, as at a pole or the antimeridian. */
function createCell(exact) {
  const nodes = STEPS.map((v) => STEPS.map((u) => exact(u, v)));
  const [lat, lng] = ["lat", "lng"].map((axis) => surface(fit(nodes.map((row) => row.map((node) => node[axis])))));
  const probe = exact(PROBE, PROBE);
  const error = Math.abs(lat(PROBE, PROBE) - probe.lat) + Math.abs(lng(PROBE, PROBE) - probe.lng);
  return error < TOLERANCE_DEGREES ? { lat, lng } : null;
}

/** A quicker `toPoint(x, y)`, with cells of `size` in the units of x and y. */
export function onLattice(toPoint, size) {
  const cells = new Map();
  let left = NaN;
  let bottom = NaN;
  let cell;
  return (x, y) => {
    let u = x / size - left;
    let v = y / size - bottom;
    if (!(u >= 0 && u < 1 && v >= 0 && v < 1)) {
      left = Math.floor(x / size);
      bottom = Math.floor(y / size);
      const key = `${left} ${bottom}`;
      if (!cells.has(key)) {
        cells.set(
          key,
          createCell((across, up) => toPoint((left + across) * size, (bottom + up) * size)),
        );
      }
      cell = cells.get(key);
      u = x / size - left;
      v = y / size - bottom;
    }
    return cell ? { lat: cell.lat(u, v), lng: cell.lng(u, v) } : toPoint(x, y);
  };
}
