import { SAMPLE_ORIGIN } from "../../../../test/sampleMeasurements";
import { editDrawing } from "../../../state/measure/drawingStore";
import { setMeasureView } from "../../../state/measure/measureViewStore";
import { pointAt } from "../../../utils/geo/geodesic";
import { createViewport } from "../../../utils/geo/viewport";
import { drawingOf } from "../../../utils/measure/drawing";
import { frameForNewPanel, viewpointFor } from "./framing";
import { CREDIT_HEIGHT, SIDE_BUTTONS } from "../overlay/useLabelOptions";

test("a framed circle's rim handle is clear of the side buttons on a small phone", () => {
  const size = { width: 320, height: 510 };
  setMeasureView({ size, top: 80, bottom: 100 });
  const viewpoint = viewpointFor({ kind: "circle", points: [SAMPLE_ORIGIN], radiusM: 1250 });
  const { x } = createViewport({ ...viewpoint, ...size }).project(pointAt(SAMPLE_ORIGIN, 90, 1250));
  expect(x).toBeLessThan(size.width - SIDE_BUTTONS.width - 10);
});

describe("a walk that is framed under a short panel", () => {
  const size = { width: 320, height: 510 };
  const points = [SAMPLE_ORIGIN, pointAt(SAMPLE_ORIGIN, 0, 200)];
  const map = { flyTo: jest.fn() };

  beforeEach(() => {
    map.flyTo.mockClear();
    setMeasureView({ size, top: 80, bottom: 100 });
    editDrawing(() => drawingOf({ kind: "distance", points }));
    frameForNewPanel(map);
  });

  test("ends up clear of the taller one that follows, and later panels leave the map alone", () => {
    setMeasureView({ bottom: 160 });
    const { y } = createViewport({ ...map.flyTo.mock.lastCall[0], ...size }).project(SAMPLE_ORIGIN);
    expect(y).toBeLessThan(size.height - 160 - CREDIT_HEIGHT);
    setMeasureView({ bottom: 240 });
    expect(map.flyTo).toHaveBeenCalledTimes(2);
  });

  test("is left where the user has since put the map", () => {
    setMeasureView({ restingViewpoint: { ...SAMPLE_ORIGIN, zoom: 20 } });
    setMeasureView({ bottom: 160 });
    expect(map.flyTo).toHaveBeenCalledTimes(1);
  });
});
