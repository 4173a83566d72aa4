import { boxAt, pointIn } from "../../../test/sampleFields";
import { createViewport } from "../geo/viewport";
import { doBoxesOverlap } from "../measure/overlay/labelLayout";
import { labelPieces, labelPointsOf } from "./pieceLabels";

test("narrow shares get labels over their own ground, which do not overlap", () => {
  const viewport = createViewport({ ...pointIn(45, 75), zoom: 17, width: 320, height: 400 });
  const notes = [0, 30, 60].map((x) => ({ mark: "1", areaM2: 4500, points: labelPointsOf(boxAt(x, 0, 30, 150)) }));
  const labels = labelPieces(notes, viewport, { areaTextOf: () => "0.45 ha", avoid: [], scale: 1 });
  expect(labels).toHaveLength(3);
  labels.forEach((label, index) => {
    expect(Math.abs(label.x - viewport.project(pointIn(15 + 30 * index, 75)).x)).toBeLessThan(label.width / 2);
    expect(labels.filter((other) => doBoxesOverlap(label, other))).toEqual([label]);
  });
});
