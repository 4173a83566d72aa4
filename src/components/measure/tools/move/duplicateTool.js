import { translate } from "../../../../state/app/languageStore";
import { currentDrawing, editDrawing } from "../../../../state/measure/drawingStore";
import { startTool } from "../../../../state/measure/toolStore";
import { useMeasurementsStore } from "../../../../state/saved/measurementsStore";
import { isComplete, isUnsaved } from "../../../../utils/measure/drawing";
import { duplicate } from "../../../../utils/measure/exact/carry";
import { moveTool } from "./moveTool";

/** Makes a copy the drawing, ready to be moved. */
export const duplicateTool = {
  name: "duplicate",
  icon: "copy-outline",
  canUse: isComplete,
  run() {
    const { measurementId } = currentDrawing();
    const saved = useMeasurementsStore.getState().measurements.find(({ id }) => id === measurementId);
    const isSaved = !isUnsaved(currentDrawing(), saved);
    editDrawing((drawing) => duplicate(drawing, isSaved));
    startTool(moveTool({ note: isSaved ? undefined : { text: translate("measure.move.originalWaits") } }));
  },
};
