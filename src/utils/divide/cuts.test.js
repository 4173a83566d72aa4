import { boxAt, dice, pointIn, randomField, referenceArea } from "../../../test/sampleFields";
import { metersBetween } from "../geo/geodesic";
import { cutMover, cutTurner, planCuts } from "./cuts";
import { splitIntoShares } from "./shares";

const FIELD = boxAt(0, 0, 300, 100);
const THIRDS = { weights: [1, 1, 1], bearing: 0 };

test("a planned cut ends on the corners that the split then makes", () => {
  const field = randomField(dice(3), { radiusM: 300 });
  const plan = { weights: [2, 3], bearing: 71 };
  const first = splitIntoShares(field, plan).filter(({ share }) => share === 1);
  const corners = first.flatMap(({ points }) => points);
  for (const end of planCuts(field, plan).cut(0)) {
    expect(Math.min(...corners.map((corner) => metersBetween(corner, end)))).toBeLessThan(0.002);
  }
  expect(planCuts(field, plan).share(1).areaM2).toBeCloseTo(0.6 * referenceArea(field), 1);
});

test("a moved cut changes only the shares beside it, and stops short of the next cut", () => {
  const weightsAt = (x) => cutMover(FIELD, THIRDS, 0)(pointIn(x, 30)).map(Math.round);
  expect(weightsAt(40)).toEqual([4000, 16_000, 10_000]);
  expect(weightsAt(290)).toEqual([19_960, 40, 10_000]);
});

test("a cut turns about its middle", () => {
  expect(cutTurner(FIELD, planCuts(FIELD, THIRDS).cut(0))(pointIn(50, 100))).toBeCloseTo(315, 2);
});
