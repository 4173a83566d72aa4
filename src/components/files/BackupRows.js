import { useTranslation } from "../../state/languageStore";
import ListRow from "../common/ListRow";

export default function BackupRows() {
  const { t } = useTranslation();
  return <ListRow icon="archive-outline" title={t("files.backUp")} />;
}
