// A Shapefile lists all the rings of a parcel together: outlines clockwise, and holes the other way, in any order.
import Flatbush from "flatbush";
import { refuseTooMany } from "../../refusal.js";

// Real outlines lie apart. This bounds the work on a pile of them.
const MAX_OUTLINES_TRIED = 20;

function describe(positions) {
  const [x0, y0] = positions[0] ?? [0, 0];
  let [west, south, east, north] = [x0, y0, x0, y0];
  let twiceArea = 0;
  for (let index = 1; index < positions.length; index++) {
    const x = positions[index][0];
    const y = positions[index][1];
    twiceArea += (positions[index - 1][0] - x0) * (y - y0) - (x - x0) * (positions[index - 1][1] - y0);
    if (x < west) west = x;
    if (x > east) east = x;
    if (y < south) south = y;
    if (y > north) north = y;
  }
  return { positions, box: [west, south, east, north], size: Math.abs(twiceArea), isClockwise: twiceArea < 0 };
}

function holds(ring, [x, y]) {
  let isInside = false;
  for (let index = 0, last = ring[ring.length - 1]; index < ring.length; last = ring[index++]) {
    const next = ring[index];
    if (next[1] > y === last[1] > y) continue;
    if (x < next[0] + ((last[0] - next[0]) * (y - next[1])) / (last[1] - next[1])) isInside = !isInside;
  }
  return isInside;
}

/** A hole may touch its outline, so five of its corners vote. Wound like the outline, it needs them all. */
function liesIn(inner, outer) {
  const { positions } = inner;
  const corners = [0, 1, 2, 3, 4].map((step) => positions[Math.floor((step * (positions.length - 1)) / 5)]);
  const votes = corners.filter((corner) => holds(outer.positions, corner)).length;
  return votes >= (inner.isClockwise === outer.isClockwise ? 5 : 2);
}

const encloses = ({ box: a }, { box: b }) => a[0] <= b[0] && a[1] <= b[1] && a[2] >= b[2] && a[3] >= b[3];

/** Returns a polygon for each outline. A ring is a hole where the smallest ring around it is an outline. */
export function* groupRings(lines) {
  if (lines.length <= 1) return lines.map((positions) => ({ type: "polygon", rings: [positions] }));
  refuseTooMany(lines.length);
  const rings = lines.filter((line) => line.length > 0).map(describe);
  if (rings.length === 0) return [];
  if (rings.some(({ size }) => !Number.isFinite(size))) return [{ type: "unreadable" }];
  const outlines = rings.filter(({ isClockwise }) => isClockwise);
  if (outlines.length === 1 && rings.every((ring) => ring.size <= outlines[0].size)) {
    return [{ type: "polygon", rings: rings.map(({ positions }) => positions) }];
  }

  const index = new Flatbush(rings.length);
  for (const { box } of rings) index.add(...box);
  index.finish();
  for (const ring of [...rings].sort((a, b) => b.size - a.size)) {
    const around = index
      .search(...ring.box, (at) => rings[at].size > ring.size && encloses(rings[at], ring))
      .map((at) => rings[at])
      .sort((a, b) => a.size - b.size)
      .slice(0, MAX_OUTLINES_TRIED)
      .find((outer) => liesIn(ring, outer));
    if (around?.polygon) around.polygon.rings.push(ring.positions);
    else ring.polygon = { type: "polygon", rings: [ring.positions] };
    yield {};
  }
  return rings.flatMap(({ polygon }) => polygon ?? []);
}
