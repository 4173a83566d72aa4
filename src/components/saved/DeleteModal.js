import { useTranslation } from "../../state/app/languageStore";
import { useSingleAction } from "../../state/app/useSingleAction";
import { deleteWithUndo } from "../../state/saved/deletion";
import ConfirmModal from "../common/dialogs/ConfirmModal";

/** Asks before deleting `items`. `remove(ids)` resolves to its undo once storage has let them go. */
export default function DeleteModal({ items, remove, onDeleted, onDismiss }) {
  const { t } = useTranslation();

  const [handleConfirm] = useSingleAction(async () => {
    if (await deleteWithUndo(items, () => remove(items.map(({ id }) => id)))) onDeleted?.();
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
