import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { editDrawing, useDrawingStore } from "../../state/measure/drawingStore";
import { useMeasurementsStore } from "../../state/saved/measurementsStore";
import { settleViewpoint } from "../../state/measure/measureViewStore";
import { stopTool, useToolStore } from "../../state/measure/toolStore";
import { drawingOf, isUnsaved } from "../../utils/measure/drawing";
import { hasTooManyCorners } from "../../utils/measure/thinning";
import { viewpointFor } from "./canvas/framing";
import { startSplit } from "./divide/divideTools";
import { useReopened } from "./useReopened";

const NO_WISH = { measurementId: undefined, isSplitting: undefined };

// One step of the history, so Undo brings back whatever was being drawn.
function open(map, drawing, isSplitting) {
  stopTool();
  editDrawing(() => drawing);
  const viewpoint = viewpointFor(drawing);
  settleViewpoint(viewpoint);
  map.jumpTo(viewpoint);
  if (isSplitting) startSplit();
}

/**
 * Opens the measurement that the route names, perhaps to split it. Where it has too many corners or would replace unsaved work, this
 * gives the props of a ReopeningModal instead.
 */
export function useReopening(mapRef) {
  const navigation = useNavigation();
  const { measurementId: id, isSplitting } = useRoute().params ?? {};
  const wanted = useMeasurementsStore((state) => (id ? state.measurements.find((own) => own.id === id) : undefined));
  const reopened = useReopened();
  const hasUnsavedDrawing = useDrawingStore((state) => Boolean(wanted) && isUnsaved(state.present, reopened));
  // A walk joins the drawing only when it ends.
  const hasToolAtWork = useToolStore((state) => Boolean(state.tool?.isExclusive && state.tool.stop));
  const isReplacing = hasUnsavedDrawing || hasToolAtWork;
  const isCrowded = Boolean(wanted) && !isSplitting && hasTooManyCorners(wanted);
  const isAsking = Boolean(wanted) && (isReplacing || isCrowded);
  const dismiss = () => navigation.setParams(NO_WISH);

  useEffect(() => {
    if (!wanted || isAsking) return;
    open(mapRef.current, drawingOf(wanted), isSplitting);
    navigation.setParams(NO_WISH);
  }, [wanted, isAsking, isSplitting, mapRef, navigation]);

  function choose(drawing) {
    open(mapRef.current, drawing, isSplitting);
    dismiss();
  }

  return isAsking ? { measurement: wanted, isCrowded, isReplacing, onChoose: choose, onDismiss: dismiss } : null;
}
