// Where each node of an extract is. Nodes come in the order of their ids, and are packed in runs, at a quarter of the
// size of a row each. A way's nodes mostly share a run, so a look-up seldom reaches the database.
import { LRUCache } from "lru-cache";
import { PbfReader, PbfWriter } from "pbf";
import { UNITS_PER_DEGREE } from "./packedLines.js";

const RUN_LENGTH = 64;
const CACHED_RUNS = 8000;
// A node is its id, longitude and latitude.
const WIDTH = 3;

/** Whole numbers as bytes: each one's step from the number `width` places before it. */
export function packSteps(numbers, width = 1) {
  const pbf = new PbfWriter();
  numbers.forEach((number, at) => pbf.writeSVarint(at < width ? number : number - numbers[at - width]));
  return pbf.finish();
}

export function unpackSteps(bytes, width = 1) {
  const [pbf, numbers] = [new PbfReader(bytes), []];
  while (pbf.pos < pbf.length)
    numbers.push(pbf.readSVarint() + (numbers.length < width ? 0 : numbers[numbers.length - width]));
  return numbers;
}

/** The index of the last of every `width`th number that is at most `id`, or a negative one. */
function lastUpTo(sorted, id, width) {
  let [low, high] = [0, sorted.length / width];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle * width] <= id) low = middle + 1;
    else high = middle;
  }
  return (low - 1) * width;
}

/** `add` every node, then `finish`, and then ask for `positionOf(id)`: `[lng, lat]`, or undefined. */
export function createNodePositions(db) {
  db.exec("CREATE TABLE runs (id INTEGER PRIMARY KEY, nodes); CREATE TABLE strays (id INTEGER PRIMARY KEY, lng, lat)");
  const insertRun = db.prepare("INSERT INTO runs VALUES (?, ?)");
  const selectRun = db.prepare("SELECT nodes FROM runs WHERE id = ?").pluck();
  const insertStray = db.prepare("REPLACE INTO strays VALUES (?, ?, ?)");
  const selectStray = db.prepare("SELECT lng, lat FROM strays WHERE id = ?").raw();
  const runs = new LRUCache({ max: CACHED_RUNS });
  const firstIds = [];
  let [open, lastId, hasStrays] = [[], -Infinity, false];

  function finish() {
    if (open.length > 0) insertRun.run(firstIds.push(open[0]) - 1, packSteps(open, WIDTH));
    open = [];
  }

  function runAt(index) {
    let run = runs.get(index);
    if (!run) runs.set(index, (run = unpackSteps(selectRun.get(index), WIDTH)));
    return run;
  }

  return {
    add({ id, lon, lat }) {
      // An editor numbers new nodes downwards.
      if (id <= lastId) hasStrays = Boolean(insertStray.run(id, lon, lat));
      else open.push((lastId = id), Math.round(lon * UNITS_PER_DEGREE), Math.round(lat * UNITS_PER_DEGREE));
      if (open.length === RUN_LENGTH * WIDTH) finish();
    },
    finish,
    positionOf(id) {
      const stray = hasStrays && selectStray.get(id);
      const index = lastUpTo(firstIds, id, 1);
      if (stray || index < 0) return stray || undefined;
      const run = runAt(index);
      const at = lastUpTo(run, id, WIDTH);
      return run[at] === id ? [run[at + 1] / UNITS_PER_DEGREE, run[at + 2] / UNITS_PER_DEGREE] : undefined;
    },
  };
}
