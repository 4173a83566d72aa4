import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import ListRow from "../../common/lists/ListRow";

/** Asks which version to keep of the `count` records that differ from the backup's. */
export default function ConflictChoice({ count, value, onChange }) {
  const { t } = useTranslation();
  const question = t("files.backup.conflicts", { count });
  return (
    <View role="radiogroup" aria-label={question} className="rounded-button bg-cautionTint pt-3">
      <AppText variant="label" className="px-3 text-caution">
        {question}
      </AppText>
      {["both", "device", "backup"].map((keep) => (
        <ListRow
          key={keep}
          role="radio"
          aria-checked={keep === value}
          title={t(`files.backup.keep.${keep}`)}
          className="px-3"
          leading={
            <Icon
              name={keep === value ? "checkmark-circle" : "ellipse-outline"}
              color={keep === value ? COLORS.action : COLORS.subtle}
            />
          }
          onPress={() => onChange(keep)}
        />
      ))}
    </View>
  );
}
