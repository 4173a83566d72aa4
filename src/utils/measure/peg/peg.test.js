import fc from "fast-check";
import { ground, route } from "../../../../test/walks.js";
import { metersBetween } from "../../geo/geodesic.js";
import { nearestPeg, pegsOf, wayToPeg } from "./peg.js";

const PEG = ground([0, 0]);
const fixAt = (east, north, accuracyM) => ({ ...ground([east, north]), accuracyM });
const area = (text, ...holes) => ({
  points: route(text).map(ground),
  holes: holes.map((hole) => route(hole).map(ground)),
});

test("gives the distance and the bearing", () => {
  expect(wayToPeg(fixAt(30, 40, 5), PEG)).toEqual({
    hasArrived: false,
    meters: expect.closeTo(50, 6),
    bearing: expect.closeTo(216.87, 2),
  });
});

test("arrives inside a good fix's accuracy, and holds while the fix wanders", () => {
  expect(wayToPeg(fixAt(0, 2.5, 4), PEG)).toEqual({ hasArrived: true, withinM: 7 });
  expect(wayToPeg(fixAt(0, 6, 4), PEG).hasArrived).toBe(false);
  expect(wayToPeg(fixAt(0, 6, 4), PEG, true).hasArrived).toBe(true);
  expect(wayToPeg(fixAt(0, 9, 4), PEG, true).hasArrived).toBe(false);
  expect(wayToPeg(fixAt(0, 2.5, 60), PEG)).toEqual({ hasArrived: false, withinM: 63 });
});

test("never names a distance below the accuracy", () => {
  const upTo = (max) => fc.double({ min: 0.01, max, noNaN: true });
  fc.assert(
    fc.property(upTo(60), upTo(50), fc.boolean(), (north, accuracyM, hadArrived) => {
      const { meters, withinM } = wayToPeg(fixAt(0, north, accuracyM), PEG, hadArrived);
      return meters ? meters > accuracyM : withinM >= north + accuracyM - 1e-6;
    }),
    { seed: 3 },
  );
});

test("the pegs are the outlines' and cut-outs' corners, the shared ones once", () => {
  const pegs = pegsOf([area("0,0 50,0 50,50 0,50", "10,10 20,10 20,20"), area("50,0 90,0 50,50")]);
  expect(pegs).toHaveLength(8);
  expect(nearestPeg(pegs, (peg) => metersBetween(peg, ground([80, 0]))).index).toBe(7);
});
