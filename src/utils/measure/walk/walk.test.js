import { pointAt } from "../../geo/geodesic.js";
import { emptyDrawing } from "../drawing.js";
import { figuresOf } from "../figures.js";
import { haltWalk, NEW_WALK, takeFix, withWalk } from "./walk.js";

const ORIGIN = { lat: 42.5, lng: 1.52 };
const at = (east, north, accuracyM = 5) => ({ ...pointAt(pointAt(ORIGIN, 90, east), 0, north), accuracyM });
const walkThrough = (fixes) =>
  fixes.reduce((walk, fix, second) => takeFix(walk, { ...fix, timestamp: second * 1000 }), NEW_WALK);
const range = (count) => Array.from({ length: count }, (_, step) => step);

test("standing still adds nothing, however the fixes wander within their accuracy", () => {
  const fixes = range(300).map((step) => ({ ...pointAt(ORIGIN, step * 137, (step * 7) % 5), accuracyM: 5 }));
  expect(haltWalk(walkThrough(fixes)).track).toHaveLength(1);
});

test("poor fixes, fixes of unknown accuracy and jumps are dropped", () => {
  const { track } = walkThrough([at(0, 0), at(0, 45, 21), at(0, 15, null), at(400, 0), at(12, 0)]);
  expect(track.map(({ lat }) => lat.toFixed(6))).toEqual(["42.500000", "42.500000"]);
});

test("a hectare walked with a wandering fix, and past its start, is within 2% and editable", () => {
  const fixes = range(300).map((second) => {
    const along = (second * 1.4) % 400;
    const side = along % 100;
    const [east, north] = [
      [side, 0],
      [100, side],
      [100 - side, 100],
      [0, 100 - side],
    ][Math.floor(along / 100)];
    return at(east + Math.sin(second / 3), north + Math.cos(second / 4));
  });
  const drawing = withWalk(emptyDrawing("area"), haltWalk(walkThrough(fixes)));
  const { areaM2, problems } = figuresOf(drawing);
  expect(Math.abs(areaM2 - 10_000)).toBeLessThan(200);
  expect(problems).toEqual([]);
  expect(drawing.points.length).toBeLessThan(25);
});
