import { useMemo } from "react";
import { editDrawing, useDrawing } from "../../../state/measure/drawingStore";
import { editDetails } from "../../../state/saved/measurementsStore";
import { useWorkingGroup } from "../../../state/saved/savedViewStore";
import { shapeOf } from "../../../utils/measure/drawing";
import { withChanges } from "../../../utils/saved/format";
import ShareModal from "../../files/share/ShareModal";
import DetailsModal from "../../measurements/DetailsModal";
import { useCanvasMapType } from "../canvas/useCanvasMapType";
import { useReopened } from "../useReopened";

const SAID_OF_IT = ["name", "notes", "groupId", "rateIds", "declaredAreaM2", "part"];

/**
 * The drawing as a list of one shape, with what is said of the measurement that it was reopened from. A new one has
 * its own `details`, and the rates of the group that it will join.
 */
function useNamedShapes() {
  const drawing = useDrawing();
  const reopened = useReopened();
  const groupId = useWorkingGroup()?.id;
  return useMemo(() => {
    const said = reopened ?? { ...drawing.details, groupId };
    return [withChanges(shapeOf(drawing), Object.fromEntries(SAID_OF_IT.map((name) => [name, said[name]])))];
  }, [drawing, reopened, groupId]);
}

const editDraftDetails = (changes) =>
  editDrawing((drawing) => ({ ...drawing, details: withChanges(drawing.details ?? {}, changes) }));

export function DrawingDetailsModal({ isVisible, onDismiss }) {
  const [shape] = useNamedShapes();
  const reopened = useReopened();
  const change = reopened ? (changes) => editDetails([reopened.id], changes) : editDraftDetails;
  return isVisible && <DetailsModal isVisible measurement={shape} onChange={change} onDismiss={onDismiss} />;
}

export function DrawingShareModal({ isVisible, onDismiss }) {
  const shapes = useNamedShapes();
  const mapType = useCanvasMapType();
  return isVisible && <ShareModal isVisible measurements={shapes} mapType={mapType} onDismiss={onDismiss} />;
}
