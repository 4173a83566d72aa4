import { removeMeasurements } from "../../state/saved/measurementsStore";
import ShareModal from "../files/share/ShareModal";
import DetailsModal from "../measurements/DetailsModal";
import SaveMeasurementModal from "../measurements/SaveMeasurementModal";
import DeleteModal from "./DeleteModal";
import MoveModal from "./groups/MoveModal";

/** The dialog for `action` ("details", "edit", "share", "move" or "delete") on `measurements`. `onGone` follows the last two. */
export default function MeasurementDialogs({ action, measurements, onGone, onDismiss }) {
  const dialog = { isVisible: true, onDismiss };
  if (action === "details") return <DetailsModal {...dialog} measurement={measurements[0]} />;
  if (action === "edit")
    return <SaveMeasurementModal {...dialog} measurementId={measurements[0].id} onSaved={onDismiss} />;
  if (action === "share") return <ShareModal {...dialog} measurements={measurements} />;
  if (action === "move") return <MoveModal measurements={measurements} onMoved={onGone} onDismiss={onDismiss} />;
  return <DeleteModal items={measurements} remove={removeMeasurements} onDeleted={onGone} onDismiss={onDismiss} />;
}
