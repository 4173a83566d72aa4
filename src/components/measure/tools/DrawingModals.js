import { useMemo } from "react";
import { useDrawing } from "../../../state/measure/drawingStore";
import { shapeOf } from "../../../utils/measure/drawing";
import ShareModal from "../../files/share/ShareModal";
import DetailsModal from "../../measurements/DetailsModal";
import { useCanvasMapType } from "../canvas/useCanvasMapType";
import { useReopened } from "../useReopened";

/** The drawing as a list of one shape, with the name and notes of the measurement that it was reopened from. */
function useNamedShapes() {
  const drawing = useDrawing();
  const reopened = useReopened();
  return useMemo(
    () => [{ ...shapeOf(drawing), ...(reopened && { name: reopened.name, notes: reopened.notes }) }],
    [drawing, reopened],
  );
}

export function DrawingDetailsModal({ isVisible, onDismiss }) {
  const [shape] = useNamedShapes();
  return isVisible && <DetailsModal isVisible measurement={shape} onDismiss={onDismiss} />;
}

export function DrawingShareModal({ isVisible, onDismiss }) {
  const shapes = useNamedShapes();
  const mapType = useCanvasMapType();
  return isVisible && <ShareModal isVisible measurements={shapes} mapType={mapType} onDismiss={onDismiss} />;
}
