import { metersBetween, pointAt, pointBetween } from "./geodesic.js";
import { flatMapAround, gapToSegment } from "./plane.js";

const MIDDLES = [
  { lat: 0, lng: 0 },
  { lat: 52, lng: 5 },
  { lat: -16.8, lng: 179.999 },
  { lat: 89.999, lng: 40 },
];

describe.each(MIDDLES)("the plane at $lat, $lng", (middle) => {
  const { toPlane, toPoint } = flatMapAround([middle]);

  test.each([0, 70, 200])("keeps meters and the bearing %d, and leads back", (bearing) => {
    const { x, y } = toPlane(pointAt(middle, bearing, 1000));
    expect(x).toBeCloseTo(1000 * Math.sin((bearing * Math.PI) / 180), 4);
    expect(y).toBeCloseTo(1000 * Math.cos((bearing * Math.PI) / 180), 4);
    const far = pointAt(middle, bearing, 2_000_000);
    expect(metersBetween(toPoint(toPlane(far)), far)).toBeLessThan(1e-7);
  });

  test("keeps a geodesic of 10 km straight", () => {
    const [a, b] = [pointAt(middle, 20, 7000), pointAt(middle, 110, 7000)];
    expect(gapToSegment(toPlane(a), toPlane(b), toPlane(pointBetween(a, b, 0.5)))).toBeLessThan(1e-5);
  });
});
