// The geometry of a Shapefile, by ESRI's Technical Description of 1998. Heights and measures follow x and y, unread.
import { FileRefusal } from "../../refusal.js";
import { groupRings } from "./groupRings.js";

const HEADER_BYTES = 100;
const [POINT, LINE, POLYGON, MULTIPOINT] = [1, 3, 5, 8];

export const isShp = (bytes) => bytes[0] === 0 && bytes[1] === 0 && bytes[2] === 0x27 && bytes[3] === 0x0a;

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function refuseUnless(isSound) {
  if (!isSound) throw new FileRefusal("damaged");
}

/** Where each record starts. Editing leaves gaps and stale records in a .shp, which only its index knows about. */
function recordStarts(view, shx) {
  const starts = [];
  if (shx) {
    const index = viewOf(shx);
    refuseUnless(isShp(shx) && shx.length >= HEADER_BYTES && index.getUint32(24) * 2 <= shx.length);
    const end = index.getUint32(24) * 2;
    for (let at = HEADER_BYTES; at + 8 <= end; at += 8) starts.push(index.getUint32(at) * 2);
    return starts;
  }
  const end = view.getUint32(24) * 2;
  refuseUnless(end <= view.byteLength);
  for (let at = HEADER_BYTES; at + 12 <= end; at += 8 + view.getUint32(at + 4) * 2) starts.push(at);
  return starts;
}

function positionsAt(view, start, count) {
  const positions = [];
  for (let at = start, end = start + 16 * count; at < end; at += 16) {
    positions.push([view.getFloat64(at, true), view.getFloat64(at + 8, true)]);
  }
  return positions;
}

function linesAt(view, start, end) {
  refuseUnless(start + 44 <= end);
  const lineCount = view.getUint32(start + 36, true);
  const pointCount = view.getUint32(start + 40, true);
  const pointsStart = start + 44 + 4 * lineCount;
  refuseUnless(pointsStart + 16 * pointCount <= end);
  const firstOf = (line) => (line < lineCount ? view.getUint32(start + 44 + 4 * line, true) : pointCount);
  return Array.from({ length: lineCount }, (_, line) => {
    refuseUnless(firstOf(line) <= firstOf(line + 1) && firstOf(line + 1) <= pointCount);
    return positionsAt(view, pointsStart + 16 * firstOf(line), firstOf(line + 1) - firstOf(line));
  });
}

function* partsAt(view, start, end) {
  const type = view.getUint32(start, true);
  const flatType = type < 30 ? type % 10 : type;
  if (type === 0) return [];
  if (flatType === LINE) return linesAt(view, start, end).map((positions) => ({ type: "line", positions }));
  if (flatType === POLYGON) return yield* groupRings(linesAt(view, start, end));
  if (flatType === MULTIPOINT) {
    refuseUnless(start + 40 <= end && start + 40 + 16 * view.getUint32(start + 36, true) <= end);
    return [{ type: "point", positions: positionsAt(view, start + 40, view.getUint32(start + 36, true)) }];
  }
  if (flatType !== POINT) return [{ type: "unreadable" }];
  refuseUnless(start + 20 <= end);
  return [{ type: "point", position: positionsAt(view, start + 4, 1)[0] }];
}

/** Gives the `count` of records, and `partsOf(index)`, a generator that yields where it may pause and returns the parts. */
export function openShp(shp, shx) {
  refuseUnless(isShp(shp) && shp.length >= HEADER_BYTES);
  const view = viewOf(shp);
  const starts = recordStarts(view, shx);
  let unreadBytes = shp.length;
  function partsOf(index) {
    const start = starts[index];
    refuseUnless(start >= HEADER_BYTES && start + 12 <= shp.length);
    const length = view.getUint32(start + 4) * 2;
    // An index that names one record many times could fill the memory from a small file.
    refuseUnless(start + 8 + length <= shp.length && (unreadBytes -= length) >= 0);
    return partsAt(view, start + 8, start + 8 + length);
  }
  return { count: starts.length, partsOf };
}
