import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { pickFile } from "../../../services/files/filePicker";
import { openBackup, shareBackup } from "../../../state/files/backup";
import { useTranslation } from "../../../state/app/languageStore";
import { refusalText, shareFailureText } from "../../../state/files/refusalText";
import { useSingleAction } from "../../../state/app/useSingleAction";
import { COLORS } from "../../../theme/tokens";
import HintStrip from "../../common/messages/HintStrip";
import ListRow from "../../common/lists/ListRow";
import RestoreModal from "./RestoreModal";

/** Back up and Restore, as rows for a Card. */
export default function BackupRows() {
  const translator = useTranslation();
  const { t } = translator;
  const [backup, setBackup] = useState(null);
  const [failure, setFailure] = useState(null);

  const [backUp, isBackingUp] = useSingleAction(async () => {
    setFailure(null);
    await shareBackup().catch((error) => setFailure(shareFailureText(error, t)));
  });

  const [open, isOpening] = useSingleAction((file) =>
    openBackup(file).then(setBackup, (error) => setFailure(refusalText(error, translator))),
  );

  async function handleRestore() {
    setFailure(null);
    const file = await pickFile().catch((error) => setFailure(refusalText(error, translator)));
    if (file) await open(file);
  }

  const spinner = <ActivityIndicator color={COLORS.action} />;
  return (
    <>
      <ListRow
        icon="archive-outline"
        title={t("files.backup.make")}
        detail={t("files.backup.makeHelp")}
        trailing={isBackingUp && spinner}
        onPress={backUp}
      />
      <ListRow
        icon="refresh-outline"
        title={t("files.backup.restore")}
        trailing={isOpening && spinner}
        onPress={handleRestore}
      />
      {failure && <HintStrip tone="danger" icon="alert-circle" text={failure} className="mx-3 mb-3" />}
      {backup && <RestoreModal backup={backup} onDismiss={() => setBackup(null)} />}
    </>
  );
}
