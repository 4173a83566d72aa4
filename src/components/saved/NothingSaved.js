import { ScrollView } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import StatusMessage from "../common/messages/StatusMessage";

export default function NothingSaved(status) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <StatusMessage title={t("saved.empty")} {...status} />
    </ScrollView>
  );
}
