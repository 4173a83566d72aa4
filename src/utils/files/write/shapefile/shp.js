const HEADER_BYTES = 100;

export const [POINT, LINE, POLYGON] = [1, 3, 5];

function boxOf(positions) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    position.forEach((value, axis) => {
      box[axis] = Math.min(box[axis], value);
      box[axis + 2] = Math.max(box[axis + 2], value);
    });
  }
  return box;
}

const writeDoubles = (view, at, numbers) => numbers.forEach((one, index) => view.setFloat64(at + 8 * index, one, true));

function fileOf(byteCount, type, box) {
  const view = new DataView(new ArrayBuffer(byteCount));
  view.setInt32(0, 9994);
  view.setInt32(24, byteCount / 2);
  view.setInt32(28, 1000, true);
  view.setInt32(32, type, true);
  writeDoubles(view, 36, box);
  return view;
}

function writeShape(view, at, type, { lines, positions, box }) {
  view.setInt32(at, type, true);
  writeDoubles(view, at + 4, type === POINT ? positions[0] : box);
  if (type === POINT) return;
  view.setInt32(at + 36, lines.length, true);
  view.setInt32(at + 40, positions.length, true);
  let first = 0;
  lines.forEach((line, index) => {
    view.setInt32(at + 44 + 4 * index, first, true);
    first += line.length;
  });
  writeDoubles(view, at + 44 + 4 * lines.length, positions.flat());
}

/** The bytes of `{ shp, shx }` for shapes of one type, each a list of lines of [x, y]. */
export function writeShp(type, shapes) {
  const records = shapes.map((lines) => {
    const positions = lines.flat();
    const length = (type === POINT ? 4 : 44 + 4 * lines.length) + 16 * positions.length;
    return { lines, positions, box: boxOf(positions), length };
  });
  const box = boxOf(records.flatMap((record) => [record.box.slice(0, 2), record.box.slice(2)]));
  const byteCount = records.reduce((sum, { length }) => sum + 8 + length, HEADER_BYTES);
  const [shp, shx] = [byteCount, HEADER_BYTES + 8 * records.length].map((size) => fileOf(size, type, box));
  let at = HEADER_BYTES;
  records.forEach((record, index) => {
    shx.setInt32(HEADER_BYTES + 8 * index, at / 2);
    shx.setInt32(HEADER_BYTES + 8 * index + 4, record.length / 2);
    shp.setInt32(at, index + 1);
    shp.setInt32(at + 4, record.length / 2);
    writeShape(shp, at + 8, type, record);
    at += 8 + record.length;
  });
  return { shp: new Uint8Array(shp.buffer), shx: new Uint8Array(shx.buffer) };
}
