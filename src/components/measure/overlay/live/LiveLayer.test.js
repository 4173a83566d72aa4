import { act, configure, render, screen } from "@testing-library/react-native";
import Svg from "react-native-svg";
import { SAMPLE_ORIGIN, squareAt } from "../../../../../test/sampleMeasurements";
import { showPreview } from "../../../../state/measure/previewStore";
import { drawingOf } from "../../../../utils/measure/drawing";
import { liveLabels } from "../../../../utils/measure/overlay/liveLabels";
import { dragForHandle } from "../../../../utils/measure/touch/drags";
import { pointAt } from "../../../../utils/geo/geodesic";
import { createViewport } from "../../../../utils/geo/viewport";
import LiveLayer from "./LiveLayer";

const SQUARE = squareAt(SAMPLE_ORIGIN, 100);
const viewport = createViewport({ ...SAMPLE_ORIGIN, zoom: 16, width: 400, height: 800 });

function dragThirdCornerTo(point) {
  const drag = dragForHandle(drawingOf({ kind: "area", points: SQUARE }), { type: "corner", ring: 0, index: 2 });
  const preview = { ...drag.move(point), viewport, aim: viewport.project(point) };
  const labels = liveLabels(preview, {
    textOf: (meters) => `${Math.round(meters)} m`,
    angleTextOf: (degrees) => `${Math.round(degrees)}°`,
    scale: 1,
    avoid: [],
  });
  act(() => showPreview({ ...preview, labels }));
}

beforeAll(() => configure({ defaultIncludeHiddenElements: true }));

test("a drag shows a crosshair, its edge's length, its angle and the edges that cross, until the lift", () => {
  render(<LiveLayer color="orange" />);
  dragThirdCornerTo(pointAt(SQUARE[1], 0, 140));
  expect(screen.getByTestId("crosshair")).toBeTruthy();
  expect(screen.getByText("140 m · 68°")).toBeTruthy();
  expect(screen.queryByTestId("crossing-edge")).toBeNull();

  dragThirdCornerTo(pointAt(SQUARE[0], 315, 60));
  expect(screen.getAllByTestId("crossing-edge")).toHaveLength(2);

  act(() => showPreview(null));
  expect(screen.queryByTestId("live-layer")).toBeNull();
});

// Android's SvgView paints a new bitmap of its own size whenever anything in it changes.
test("a move renders no SVG again, and none is larger than the crosshair", () => {
  render(<LiveLayer color="orange" />);
  const svgs = () => screen.UNSAFE_getAllByType(Svg).map(({ props }) => props);
  dragThirdCornerTo(pointAt(SQUARE[1], 0, 140));
  const before = svgs();
  dragThirdCornerTo(pointAt(SQUARE[0], 315, 60));
  svgs().forEach((props, number) => expect(props).toBe(before[number]));
  expect(Math.max(...before.map(({ height }) => height))).toBeLessThan(100);
});
