import { removeMeasurements } from "../../state/saved/measurementsStore";
import ShareModal from "../files/share/ShareModal";
import DeleteModal from "./DeleteModal";
import DetailsModal from "../measurements/DetailsModal";
import SaveMeasurementModal from "../measurements/SaveMeasurementModal";

/** The dialog for `action` ("details", "edit", "share" or "delete") on `measurements`. */
export default function MeasurementDialogs({ action, measurements, onDeleted, onDismiss }) {
  const dialog = { isVisible: true, onDismiss };
  if (action === "details") return <DetailsModal {...dialog} measurement={measurements[0]} />;
  if (action === "edit")
    return <SaveMeasurementModal {...dialog} measurementId={measurements[0].id} onSaved={onDismiss} />;
  if (action === "share") return <ShareModal {...dialog} measurements={measurements} />;
  const handleDelete = () => removeMeasurements(measurements.map(({ id }) => id)).then(onDeleted);
  return <DeleteModal items={measurements} onDelete={handleDelete} onDismiss={onDismiss} />;
}
