import { useTranslation } from "../../state/languageStore";
import CardModal from "../common/CardModal";

export default function ShareModal({ isVisible, onDismiss }) {
  const { t } = useTranslation();
  return <CardModal isVisible={isVisible} title={t("files.share")} icon="share-outline" onDismiss={onDismiss} />;
}
