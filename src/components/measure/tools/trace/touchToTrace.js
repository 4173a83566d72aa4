import { currentDrawing } from "../../../../state/measure/drawingStore";
import { useMeasureViewStore } from "../../../../state/measure/measureViewStore";
import { stopTool } from "../../../../state/measure/toolStore";
import { metersPerPoint } from "../../../../utils/geo/viewport";
import { tracingDrag } from "../../../../utils/measure/trace/tracingDrag";
import { withDrag } from "../../touch/withDrag";

export function touchToTrace(scene, spot) {
  const pixelM = metersPerPoint(useMeasureViewStore.getState().viewpoint);
  scene.map.setPanEnabled(false);
  return withDrag(scene, (start) => ({
    onFirstDrag: () => start(tracingDrag(currentDrawing(), pixelM)).move(spot),
    onDragDone: stopTool,
  }));
}
