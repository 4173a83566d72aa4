import { haptics } from "../../services/device/haptics";
import { useTranslation } from "../../state/app/languageStore";
import { postNotice } from "../../state/app/noticeStore";
import { useSingleAction } from "../../state/app/useSingleAction";
import ConfirmModal from "../common/ConfirmModal";

/** Asks before deleting `items`. `onDelete()` resolves once storage has let them go. */
export default function DeleteModal({ items, onDelete, onDismiss }) {
  const { t } = useTranslation();

  const [handleConfirm] = useSingleAction(async () => {
    await onDelete().then(haptics.success, () => postNotice(t("common.writeFailed")));
    onDismiss();
  });

  return (
    <ConfirmModal
      isVisible
      title={t("saved.deleteTitle")}
      message={items.length === 1 ? t("saved.deleteOne", items[0]) : t("saved.deleteMany", { count: items.length })}
      confirmTitle={t("common.delete")}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
