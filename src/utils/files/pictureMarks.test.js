import { sampleMeasurement } from "../../../test/sampleMeasurements";
import { blockOfFields } from "../../../test/samplePlans";
import { pointAt } from "../geo/geodesic";
import { blend, gapBetween } from "../geo/plane";
import { createViewport } from "../geo/viewport";
import { doBoxesOverlap } from "../measure/overlay/labelLayout";
import { viewpointOnShapes } from "./framing";
import { pictureMarks } from "./pictureMarks";

const SIZE = { width: 320, height: 320 };

function layOut(shapes) {
  const viewpoint = viewpointOnShapes(shapes, SIZE, { top: 30, right: 30, bottom: 60, left: 30 });
  const viewport = createViewport({ ...viewpoint, ...SIZE });
  const options = { textOf: (meters) => `${Math.round(meters)} m`, avoid: [], scale: 1 };
  return { viewport, ...pictureMarks({ shapes, points: [] }, viewport, options) };
}

test.each([2, 40, 80])("each of %i shapes is named or numbered, and no label covers another", (count) => {
  const { marks, isWhole } = layOut(blockOfFields(count));
  expect(isWhole).toBe(true);
  expect(new Set(marks.map(({ lines }) => Number(/\d+/.exec(lines[0])))).size).toBe(count);
  expect(marks.filter((mark, at) => marks.slice(0, at).some((other) => doBoxesOverlap(mark, other)))).toEqual([]);
});

test("each length lies along its own edge, or is tied to it", () => {
  const points = [{ lat: 50, lng: 8 }];
  for (const leg of [
    [80, 300],
    [350, 6],
    [300, 120],
  ])
    points.push(pointAt(points.at(-1), ...leg));
  const { marks, viewport } = layOut([sampleMeasurement({ kind: "distance", points })]);
  ["300 m", "6 m", "120 m"].forEach((text, index) => {
    const mark = marks.find(({ lines }) => lines[0] === text);
    const middle = blend(viewport.project(points[index]), viewport.project(points[index + 1]), 0.5);
    expect(gapBetween(mark.leader ?? mark, middle)).toBeLessThan(11);
  });
});
