import { drawnOutline } from "./drawnOutline";

const shapeOf = (kind, ...pairs) => ({ kind, points: pairs.map(([lat, lng]) => ({ lat, lng })) });

test("an unfinished area is nothing, then a line", () => {
  expect(drawnOutline(shapeOf("area"))).toEqual({ lines: [], fill: [] });
  expect(drawnOutline(shapeOf("area", [1, 1])).lines).toEqual([]);
  const { lines, fill } = drawnOutline(shapeOf("area", [1, 1], [1, 1.1]));
  expect([lines[0].length, fill.length]).toEqual([2, 0]);
});

test("a long edge bows towards the pole", () => {
  const [line] = drawnOutline(shapeOf("distance", [50, -60], [50, 0])).lines;
  expect(Math.max(...line.map(([, lat]) => lat))).toBeCloseTo(54, 0);
});

test("a field across the antimeridian stays in one piece", () => {
  const [ring] = drawnOutline(shapeOf("area", [-16, 179.95], [-16, -179.95], [-16.1, -179.95])).fill;
  expect(ring.map(([lng]) => Number(lng.toFixed(2)))).toEqual([179.95, 180.05, 180.05, 179.95]);
});

test("an area round a pole is filled to the map's edge, and its line is not", () => {
  const { lines, fill } = drawnOutline(shapeOf("area", [-70, 0], [-70, 90], [-70, 180], [-70, -90]));
  const southmost = (ring) => Math.min(...ring.map(([, lat]) => lat));
  expect(southmost(fill[0])).toBeLessThan(-85);
  expect(southmost(lines[0])).toBeGreaterThan(-80);
});
