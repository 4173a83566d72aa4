import { useTranslation } from "../../state/app/languageStore";
import { drawingOf } from "../../utils/measure/drawing";
import ConfirmModal from "../common/dialogs/ConfirmModal";
import SimplifyModal from "./tools/SimplifyModal";

/** Asks before a saved `measurement` opens: it `isCrowded` with corners, or it `isReplacing` an unsaved drawing. */
export default function ReopeningModal({ measurement, isCrowded, isReplacing, onChoose, onDismiss }) {
  const { t } = useTranslation();
  const warning = isReplacing ? t("saved.replace.message", { name: measurement.name }) : undefined;
  if (isCrowded) {
    return <SimplifyModal measurement={measurement} warning={warning} onChoose={onChoose} onDismiss={onDismiss} />;
  }
  return (
    <ConfirmModal
      isVisible
      title={t("saved.replace.title")}
      message={warning}
      confirmTitle={t("saved.form.discard")}
      onConfirm={() => onChoose(drawingOf(measurement))}
      onDismiss={onDismiss}
    />
  );
}
