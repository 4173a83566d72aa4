import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import RoundButton from "../common/RoundButton";
import Totals from "../measurements/Totals";

/** The totals of the `selected` measurements, and what can be done with them. */
export default function SelectionBar({ selected, onSelectAll, onAction }) {
  const { t } = useTranslation();
  const isEmpty = selected.length === 0;
  return (
    <View className="rounded-t-panel border border-b-0 border-divider bg-white py-1 pl-4 pr-2">
      <View className="flex-row flex-wrap items-center justify-end">
        <AppText variant="section" aria-live="polite" className="grow">
          {t("saved.selected", { count: selected.length })}
        </AppText>
        <RoundButton icon="checkmark-done" color={COLORS.action} label={t("saved.selectAll")} onPress={onSelectAll} />
        <RoundButton
          icon="folder-outline"
          color={COLORS.action}
          label={t("saved.group.moveTitle")}
          isDisabled={isEmpty}
          onPress={() => onAction("move")}
        />
        <RoundButton
          icon="share-outline"
          color={COLORS.action}
          label={t("saved.share")}
          isDisabled={isEmpty}
          onPress={() => onAction("share")}
        />
        <RoundButton
          icon="trash-outline"
          color={COLORS.danger}
          label={t("common.delete")}
          isDisabled={isEmpty}
          onPress={() => onAction("delete")}
        />
      </View>
      <Totals measurements={selected} />
    </View>
  );
}
