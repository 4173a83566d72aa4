import { currentDrawing } from "../../../../state/measure/drawingStore";
import { useMeasureViewStore } from "../../../../state/measure/measureViewStore";
import { stopTool } from "../../../../state/measure/toolStore";
import { metersPerPoint } from "../../../../utils/geo/viewport";
import { tracingDrag } from "../../../../utils/measure/touch/drags";
import { withDrag } from "../../touch/withDrag";

const TOLERANCE_POINTS = 1.5;

export function touchToTrace(scene, spot) {
  const toleranceM = TOLERANCE_POINTS * metersPerPoint(useMeasureViewStore.getState().viewpoint);
  scene.map.setPanEnabled(false);
  return withDrag(scene, (start) => ({
    onFirstDrag: () => start(tracingDrag(currentDrawing(), toleranceM)).move(spot),
    onDragDone: stopTool,
  }));
}
