import { SAMPLE_ORIGIN } from "../../../../test/sampleMeasurements";
import { setMeasureView } from "../../../state/measure/measureViewStore";
import { pointAt } from "../../../utils/geo/geodesic";
import { createViewport } from "../../../utils/geo/viewport";
import { viewpointFor } from "./framing";
import { SIDE_BUTTONS } from "../overlay/useLabelOptions";

test("a framed circle's rim handle is clear of the side buttons on a small phone", () => {
  const size = { width: 320, height: 510 };
  setMeasureView({ size, top: 80, bottom: 100 });
  const viewpoint = viewpointFor({ kind: "circle", points: [SAMPLE_ORIGIN], radiusM: 1250 });
  const { x } = createViewport({ ...viewpoint, ...size }).project(pointAt(SAMPLE_ORIGIN, 90, 1250));
  expect(x).toBeLessThan(size.width - SIDE_BUTTONS.width - 10);
});
