import { boxAt, dice, fieldOf, pointIn, randomField, referenceArea, totalArea } from "../../../test/sampleFields";
import { pointAt } from "../geo/geodesic";
import { subtract } from "./combine";
import { twiceCoveredM2 } from "./overlap";

const SQUARE = boxAt(0, 0, 100, 100);

test.each([
  ["neighbours", [SQUARE, boxAt(100, 20, 50, 50)], 0],
  ["an overlap", [SQUARE, boxAt(90, 20, 50, 50)], 500],
  ["three copies", [SQUARE, { ...SQUARE }, { ...SQUARE }], 20_000],
  [
    "a shape in a cut-out",
    [fieldOf([0, 0, 90, 0, 90, 90, 0, 90], [9, 9, 50, 9, 50, 50, 9, 50]), boxAt(20, 20, 9, 9)],
    0,
  ],
  ["a circle", [SQUARE, { kind: "circle", points: [pointIn(50, 50)], radiusM: 10 }], 100 * Math.PI],
  ["a path", [SQUARE, { kind: "distance", points: SQUARE.points }], 0],
  ["nothing", [], 0],
])("%s", async (_, shapes, wantedM2) => {
  expect(await twiceCoveredM2(shapes)).toBeCloseTo(wantedM2, 2);
});

test("one overlap is found among 2,500 neighbours", async () => {
  const grid = Array.from({ length: 2500 }, (_, index) =>
    boxAt(20 * (index % 50), 20 * Math.floor(index / 50), 20, 20),
  );
  expect(await twiceCoveredM2([...grid, boxAt(510, 510, 20, 20)])).toBeCloseTo(400, 2);
});

test.each([0, 1, 2, 3, 4, 5])("random pair %d, on the antimeridian, shares what subtracting takes", async (seed) => {
  const roll = dice(seed);
  const [a, b] = [90, 270].map((bearing) =>
    randomField(roll, { center: pointAt({ lat: 65, lng: 180 }, bearing, 30), radiusM: 100 }),
  );
  const sharedM2 = referenceArea(a) - totalArea(subtract(a, [b]));
  expect(await twiceCoveredM2([a, b])).toBeCloseTo(sharedM2, 1);
});

test("ground that a grid covers up to four times is counted for each extra time", async () => {
  const grid = Array.from({ length: 100 }, (_, index) => boxAt(20 * (index % 10), 20 * Math.floor(index / 10), 21, 21));
  expect(await twiceCoveredM2(grid)).toBeCloseTo(100 * 21 ** 2 - 201 ** 2, 2);
});

test("a bow tie overlaps by the ground that it encloses", async () => {
  expect(await twiceCoveredM2([SQUARE, fieldOf([0, 0, 100, 100, 100, 0, 0, 100])])).toBeCloseTo(5000, 2);
});
