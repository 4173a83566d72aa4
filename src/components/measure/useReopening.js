import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { editDrawing } from "../../state/measure/drawingStore";
import { useMeasurementsStore } from "../../state/saved/measurementsStore";
import { settleViewpoint } from "../../state/measure/measureViewStore";
import { stopTool } from "../../state/measure/toolStore";
import { drawingOf } from "../../utils/measure/drawing";
import { hasTooManyCorners } from "../../utils/measure/thinning";
import { viewpointFor } from "./canvas/framing";

// One step of the history, so Undo brings back whatever was being drawn.
function open(map, drawing) {
  stopTool();
  editDrawing(() => drawing);
  const viewpoint = viewpointFor(drawing);
  settleViewpoint(viewpoint);
  map.jumpTo(viewpoint);
}

/**
 * Opens the measurement that the route names. One with too many corners is given back as `crowded` instead, until
 * `choose(drawing)` opens a version of it or `dismiss()` drops it.
 */
export function useReopening(mapRef) {
  const navigation = useNavigation();
  const id = useRoute().params?.measurementId;
  const wanted = useMeasurementsStore((state) => (id ? state.measurements.find((own) => own.id === id) : undefined));
  const crowded = wanted && hasTooManyCorners(wanted) ? wanted : null;
  const dismiss = () => navigation.setParams({ measurementId: undefined });

  useEffect(() => {
    if (!wanted || crowded) return;
    open(mapRef.current, drawingOf(wanted));
    navigation.setParams({ measurementId: undefined });
  }, [wanted, crowded, mapRef, navigation]);

  function choose(drawing) {
    open(mapRef.current, drawing);
    dismiss();
  }

  return { crowded, choose, dismiss };
}
