import fc from "fast-check";
import { ringsOf } from "../geo/shape";
import * as edits from "./drawing.js";
import { record, startHistory, stepBack, stepForward } from "./history.js";

const onCorner = (edit) => (drawing, point, pick) => {
  const corners = ringsOf(drawing).flatMap((points, ring) => points.map((_point, index) => ({ ring, index })));
  return corners.length === 0 ? drawing : edit(drawing, corners[pick % corners.length], point);
};
const add = (drawing, point) => edits.addPoints(drawing, [point]);
const reset = (_drawing, _point, pick) => edits.emptyDrawing(pick % 4 ? "area" : "distance");
const EDITS = [
  ...Array(6).fill(add),
  ...[edits.insertCorner, edits.moveHandle, edits.removeCorner, edits.removeCorner].map(onCorner),
  edits.beginCutOut,
  edits.endCutOut,
  reset,
];
const point = fc.record({ lat: fc.integer({ min: -80, max: 80 }), lng: fc.integer({ min: -180, max: 180 }) });

test("any run of edits is undone and redone through the very same drawings", () => {
  const runs = fc.array(fc.tuple(fc.constantFrom(...EDITS), point, fc.nat()), { maxLength: 60, size: "max" });
  fc.assert(
    fc.property(runs, (run) => {
      let history = startHistory(edits.emptyDrawing("area"));
      const seen = [JSON.stringify(history.present)];
      for (const [edit, ...values] of run) {
        const next = edit(history.present, ...values);
        if (next !== history.present) seen.push(JSON.stringify(next));
        history = record(history, next);
        expect([0, next.holes.length]).toContain(next.activeRing);
      }
      for (const wanted of [...seen].reverse()) {
        expect(JSON.stringify(history.present)).toBe(wanted);
        history = stepBack(history);
      }
      for (const wanted of seen) {
        expect(JSON.stringify(history.present)).toBe(wanted);
        history = stepForward(history);
      }
    }),
    { seed: 11, numRuns: 150 },
  );
});

test("an edit after an undo drops what could be redone", () => {
  const history = record(stepBack(record(startHistory("a"), "b")), "c");
  expect(history).toEqual({ past: ["a"], present: "c", future: [] });
});

test("an area takes 100 corners and no more", () => {
  const full = edits.addPoints(edits.emptyDrawing("area"), Array(100).fill({ lat: 1, lng: 1 }));
  expect(full.points).toHaveLength(100);
  expect(add(full, { lat: 2, lng: 2 })).toBe(full);
  expect(edits.insertCorner(full, { ring: 0, index: 3 }, { lat: 2, lng: 2 })).toBe(full);
});
