import { useTranslation } from "../../../state/app/languageStore";
import { refusalText } from "../../../state/files/refusalText";
import StatusMessage from "../../common/messages/StatusMessage";
import ImportButton from "./ImportButton";

export default function ImportRefusal({ fileName, error }) {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <StatusMessage
      icon="document-outline"
      title={t("files.import.refused", { name: fileName })}
      message={refusalText(error, translator)}
    >
      <ImportButton hasTitle title={t("files.import.another")} tone="action" className="mt-2 px-6" />
    </StatusMessage>
  );
}
