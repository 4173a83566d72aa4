import { dice } from "../../../../test/sampleFields";
import { bearingBetween, metersBetween, pointAt } from "../../geo/geodesic";
import { createViewport, metersPerPoint, wrapLng } from "../../geo/viewport";
import { drawingOf } from "../drawing";
import { carrierOf } from "../exact/carry";
import { rectangleAround } from "../exact/rectangle";
import { dragForHandle } from "./drags";

const LAST = { type: "corner", ring: 0, index: 3 };

/** A turned rectangle of 200 by 120 screen points, and a drag of its last corner, which starts out of place. */
function sceneOf(seed, kind = "area") {
  const roll = dice(seed);
  const center = { lat: 150 * roll() - 75, lng: 360 * roll() - 180 };
  const pointM = metersPerPoint({ ...center, zoom: 18 });
  const corners = carrierOf(rectangleAround(center, 200 * pointM, 120 * pointM), center)(center, 360 * roll());
  const drawing = drawingOf({ kind, points: [...corners.slice(0, 3), pointAt(corners[3], 0, 30 * pointM)] });
  const drag = dragForHandle(drawing, LAST);
  const viewport = createViewport({ ...center, zoom: 18, width: 400, height: 800 });
  const alignNear = (point, points) => drag.align(pointAt(point, 360 * roll(), points * pointM), viewport);
  return { corners, drag, pointM, alignNear };
}

const SEEDS = Array.from({ length: 40 }, (_, seed) => seed);

test("a corner near two right angles completes the rectangle, with a mark for each", () => {
  for (const seed of SEEDS) {
    const { corners, alignNear } = sceneOf(seed);
    const { point, count, marks } = alignNear(corners[3], 4);
    expect(metersBetween(point, corners[3])).toBeLessThan(1e-4);
    expect([count, marks.length >= 2]).toEqual([2, true]);
  }
});

test("a path's end is pulled square to the edge before, and the drag tells the angle", () => {
  for (const seed of SEEDS) {
    const { corners, drag, pointM, alignNear } = sceneOf(seed, "distance");
    const ahead = bearingBetween(corners[2], corners[3]);
    expect(drag.move(alignNear(pointAt(corners[2], ahead, 80 * pointM), 4).point).angle).toBeCloseTo(90, 4);
    const aslant = pointAt(corners[2], ahead + 20, 80 * pointM);
    expect(alignNear(aslant, 0)).toBeNull();
    expect(drag.move(aslant).angle).toBeCloseTo(70, 3);
  }
});

test("an edge is pulled parallel to the one across, and a corner to be square itself", () => {
  const start = { lat: 2, lng: 30 };
  const [second, third] = [pointAt(start, 70, 100), pointAt(start, 100, 140)];
  const drag = dragForHandle(
    drawingOf({ kind: "area", points: [start, second, third, pointAt(start, 170, 90)] }),
    LAST,
  );
  const viewport = createViewport({ ...start, zoom: 18, width: 400, height: 800 });
  const parallel = drag.align(pointAt(third, 251, 60), viewport);
  expect(wrapLng(bearingBetween(third, parallel.point) - 250)).toBeCloseTo(0, 3);
  expect(parallel.marks).toHaveLength(2);
  expect(drag.move(drag.align(pointAt(start, 145, 100), viewport).point).angle).toBeCloseTo(90, 4);
});
