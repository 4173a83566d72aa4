import fc from "fast-check";
import { mercatorY, wrapLng } from "../geo/viewport";
import { pointTowards } from "../geo/sphere";
import { CHART_RADIUS, cornersOf, sheetFor, tilesUnder } from "./chartSheet";
import { createProjection, MAX_RADIUS } from "./projection";

const FRAME = { x: 195, y: 380, width: 390, height: 844 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const views = fc.record({ lat: between(-80, 80), lng: between(-180, 180), radius: between(CHART_RADIUS, MAX_RADIUS) });
const checkViews = (holds) => fc.assert(fc.property(views, holds), { seed: 2, numRuns: 200 });

test("a sheet lies exactly on its view, and reaches beyond the screen", () => {
  checkViews((view) => {
    const spots = cornersOf(sheetFor(view, FRAME, 2)).map(createProjection(view, FRAME).project);
    expect(spots.flatMap(({ x, y }) => [x, y].map(Math.round))).toEqual([-100, -100, 490, -100, -100, 944, 490, 944]);
  });
});

test("a few tiles hold a sheet's middle and corners, across the antimeridian too", () => {
  checkViews((view) => {
    const sheet = sheetFor(view, FRAME, 2);
    const tiles = tilesUnder(sheet);
    const count = 2 ** tiles[0].z;
    expect(tiles.length).toBeLessThanOrEqual(36);
    for (const { lat, lng } of [view, ...cornersOf(sheet).map(pointTowards)]) {
      const [x, y] = [(wrapLng(lng) / 360 + 0.5) % 1, mercatorY(lat)].map((share) => Math.floor(share * count));
      expect(tiles).toContainEqual({ z: tiles[0].z, x, y });
    }
  });
  expect(tilesUnder(sheetFor({ lat: 90, lng: 0, radius: MAX_RADIUS }, FRAME, 2))).toEqual([]);
});

test("a large screen's sheet keeps within a texture's size", () => {
  const { frame, scale } = sheetFor({}, { ...FRAME, width: 2560 }, 2);
  expect(frame.width * scale).toBeCloseTo(3072);
});
