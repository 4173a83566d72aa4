// Lines as bytes: each one's length, then the step from position to position in OpenStreetMap's own unit.
import { PbfReader, PbfWriter } from "pbf";

export const UNITS_PER_DEGREE = 1e7;
// Lines this short are never thinned, so that small rings stay rings.
const SHORT_LINE = 8;

export function packLines(lines) {
  const pbf = new PbfWriter();
  let [x, y] = [0, 0];
  for (const line of lines) {
    pbf.writeVarint(line.length);
    for (const [lng, lat] of line) {
      const [nextX, nextY] = [Math.round(lng * UNITS_PER_DEGREE), Math.round(lat * UNITS_PER_DEGREE)];
      pbf.writeSVarint(nextX - x);
      pbf.writeSVarint(nextY - y);
      [x, y] = [nextX, nextY];
    }
  }
  return pbf.finish();
}

/** Leaves out positions within `minStep` degrees of the last one kept, which a zoomed-out map could not show. */
export function unpackLines(bytes, minStep = 0) {
  const pbf = new PbfReader(bytes);
  const lines = [];
  let [lng, lat, x, y] = [0, 0, 0, 0];
  while (pbf.pos < pbf.length) {
    const length = pbf.readVarint();
    const line = [];
    for (let i = 0; i < length; i++) {
      x += pbf.readSVarint();
      y += pbf.readSVarint();
      const step = Math.abs(x / UNITS_PER_DEGREE - lng) + Math.abs(y / UNITS_PER_DEGREE - lat);
      if (step < minStep && length > SHORT_LINE && i > 0 && i < length - 1) continue;
      lng = x / UNITS_PER_DEGREE;
      lat = y / UNITS_PER_DEGREE;
      line.push([lng, lat]);
    }
    lines.push(line);
  }
  return lines;
}
