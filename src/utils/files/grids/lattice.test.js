import fc from "fast-check";
import { metersBetween } from "../../geo/geodesic";
import { systemByCode } from "./catalogue";
import { onLattice } from "./lattice";
import { createTransform } from "./transform";

const converterAt = (code, x, y) => createTransform(systemByCode(code)).nearPosition(x, y);
const offset = fc.double({ min: -20_000, max: 20_000, noNaN: true });

test.each([
  ["Jutland", 25832, 554_700, 6_258_000],
  ["the antimeridian", 32760, 819_700, 8_140_000],
  ["Svalbard", 32633, 514_000, 8_680_000],
])("around %s, a point between the nodes is within half a millimetre", (_place, code, x, y) => {
  const { toPoint, toPointQuickly } = converterAt(code, x, y);
  const isClose = (east, north) =>
    metersBetween(toPoint(x + east, y + north), toPointQuickly(x + east, y + north)) < 5e-4;
  fc.assert(fc.property(offset, offset, isClose), { seed: 3, numRuns: 200 });
});

test("a cell is projected ten times, however many points it holds", () => {
  const exact = jest.fn(converterAt(25832, 554_700, 6_258_000).toPoint);
  const toPoint = onLattice(exact, 2000);
  for (let step = 0; step < 500; step++) toPoint(554_000 + step, 6_258_000 + 3 * step);
  expect(exact).toHaveBeenCalledTimes(10);
});
