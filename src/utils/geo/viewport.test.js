import fc from "fast-check";
import { viewpointFitting } from "./bounds";
import { metersBetween } from "./geodesic";
import { scaleLength } from "./scaleLength";
import { boxOfViewpoint, viewpointOfBox, createViewport, shiftViewpoint, wrapLng } from "./viewport";

const RUNS = { seed: 11, numRuns: 200 };
const SIZE = { width: 390, height: 790 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyViewpoint = fc.record({ lat: between(-70, 70), lng: between(-180, 180), zoom: between(5, 21) });
const anyPosition = fc.record({ x: between(0, SIZE.width), y: between(0, SIZE.height) });

test("a position on the screen survives the trip to the ground and back", () => {
  fc.assert(
    fc.property(anyViewpoint, anyPosition, (viewpoint, position) => {
      const { project, unproject } = createViewport({ ...viewpoint, ...SIZE });
      expect(project(unproject(position))).toEqual({
        x: expect.closeTo(position.x, 3),
        y: expect.closeTo(position.y, 3),
      });
    }),
    RUNS,
  );
});

test("the box in view gives the viewpoint back", () => {
  fc.assert(
    fc.property(anyViewpoint, (viewpoint) => {
      const { lat, lng, zoom } = viewpointOfBox(boxOfViewpoint(viewpoint, SIZE), SIZE.width);
      expect(Math.hypot(lat - viewpoint.lat, wrapLng(lng - viewpoint.lng))).toBeLessThan(1e-9);
      expect(zoom).toBeCloseTo(viewpoint.zoom, 6);
    }),
    RUNS,
  );
});

test("fitted points lie inside the padding, across the antimeridian too", () => {
  const padding = { top: 130, right: 10, bottom: 260, left: 40 };
  fc.assert(
    fc.property(anyViewpoint, fc.array(anyPosition, { minLength: 1 }), (viewpoint, positions) => {
      const points = positions.map(createViewport({ ...viewpoint, ...SIZE }).unproject);
      const { project } = createViewport({ ...viewpointFitting(points, SIZE, padding), ...SIZE });
      return points.map(project).every(({ x, y }) => x > 39.9 && x < 380.1 && y > 129.9 && y < 530.1);
    }),
    RUNS,
  );
});

test("the scale bar is as long as the ground that it names", () => {
  fc.assert(
    fc.property(anyViewpoint, fc.constantFrom("m", "ft"), (viewpoint, likeUnit) => {
      const { meters, width } = scaleLength(viewpoint, 84, likeUnit);
      expect(width).toBeGreaterThan(84 / 2.6);
      expect(width).toBeLessThanOrEqual(84);
      expect(metersBetween(viewpoint, shiftViewpoint(viewpoint, width, 0)) / meters).toBeCloseTo(1, 1.8);
    }),
    RUNS,
  );
});
