import { useNavigation } from "@react-navigation/native";
import { pickFile } from "../../../services/files/filePicker";
import { useTranslation } from "../../../state/app/languageStore";
import { postNotice } from "../../../state/app/noticeStore";
import { COLORS } from "../../../theme/tokens";
import Button from "../../common/Button";
import RoundButton from "../../common/RoundButton";

/** Picks a map file, or the files of a Shapefile, and opens its preview. An icon for a header, or with `hasTitle` a full button. */
export default function ImportButton({ hasTitle = false, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function handlePress() {
    const file = await pickFile({ withSiblings: true }).catch(() => postNotice(t("files.refused.notOpened")));
    if (file) navigation.navigate("Import", { file });
  }

  const shared = { icon: "download-outline", onPress: handlePress, ...props };
  if (hasTitle) return <Button title={t("files.import.pick")} tone="neutral" {...shared} />;
  return <RoundButton label={t("files.import.pick")} color={COLORS.action} {...shared} />;
}
