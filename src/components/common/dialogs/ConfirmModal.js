import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import AppText from "../AppText";
import Button from "../Button";
import CardModal from "./CardModal";

export default function ConfirmModal({ message, confirmTitle, tone = "danger", onConfirm, ...dialog }) {
  const { t } = useTranslation();
  return (
    <CardModal
      icon={tone === "danger" ? "warning" : "help"}
      color={COLORS[tone]}
      footer={
        <>
          <Button title={t("common.cancel")} tone="neutral" className="grow" onPress={dialog.onDismiss} />
          <Button title={confirmTitle} tone={tone} className="grow" onPress={onConfirm} />
        </>
      }
      {...dialog}
    >
      <AppText>{message}</AppText>
    </CardModal>
  );
}
