import { sampleTrack } from "../../../test/sampleMeasurements";
import { thumbnailPath } from "./thumbnailPath";

const ring = (...pairs) => pairs.map(([lat, lng]) => ({ lat, lng }));

test("a shape across the antimeridian is drawn whole, north up", () => {
  const points = ring([-0.5, 179], [-0.5, -179], [0.5, -179]);
  expect(thumbnailPath({ kind: "area", points }, 40)).toBe("M0 30L40 30L40 10Z");
});

test("a path of no length is a dot in the middle", () => {
  expect(thumbnailPath({ kind: "distance", points: ring([5, 5], [5, 5]) }, 40)).toBe("M20 20L20 20");
});

test("a long track is thinned", () => {
  const corners = thumbnailPath({ kind: "distance", points: sampleTrack(50_000) }, 40).split("L");
  expect(corners).toHaveLength(301);
});
