import { act, render, screen } from "@testing-library/react-native";
import { SAMPLE_ORIGIN, squareAt } from "../../../../test/sampleMeasurements";
import { showPreview } from "../../../state/measure/previewStore";
import { drawingOf } from "../../../utils/measure/drawing";
import { liveLabels } from "../../../utils/measure/overlay/liveLabels";
import { dragForHandle } from "../../../utils/measure/touch/drags";
import { pointAt } from "../../../utils/geo/geodesic";
import { createViewport } from "../../../utils/geo/viewport";
import LiveLayer from "./LiveLayer";

const SQUARE = squareAt(SAMPLE_ORIGIN, 100);
const viewport = createViewport({ ...SAMPLE_ORIGIN, zoom: 16, width: 400, height: 800 });

function dragThirdCornerTo(point) {
  const drag = dragForHandle(drawingOf({ kind: "area", points: SQUARE }), { type: "corner", ring: 0, index: 2 });
  const preview = { ...drag.move(point), viewport, aim: viewport.project(point) };
  const labels = liveLabels(preview, { textOf: (meters) => `${Math.round(meters)} m`, scale: 1, avoid: [] });
  act(() => showPreview({ ...preview, labels }));
}

test("a drag shows a crosshair, its edge's length and the edges that cross, until the lift", () => {
  render(<LiveLayer color="orange" />);
  dragThirdCornerTo(pointAt(SQUARE[1], 0, 140));
  expect(screen.getByTestId("crosshair")).toBeTruthy();
  expect(screen.UNSAFE_getAllByProps({ content: "140 m" })).not.toEqual([]);
  expect(screen.queryByTestId("crossing-edges")).toBeNull();

  dragThirdCornerTo(pointAt(SQUARE[0], 315, 60));
  expect(screen.getByTestId("crossing-edges")).toBeTruthy();

  act(() => showPreview(null));
  expect(screen.queryByTestId("live-layer")).toBeNull();
});
