import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS } from "../../theme/tokens";
import { listTotals, sizeTitleKey } from "../../utils/measurements/sizes";
import AppText from "../common/AppText";
import RoundButton from "../common/RoundButton";
import ProblemNote from "../measurements/ProblemNote";
import { useSizeText } from "../measurements/useSizeText";

/** The totals of the `selected` measurements, and what can be done with them. */
export default function SelectionBar({ selected, onSelectAll, onAction }) {
  const { t } = useTranslation();
  const sizeText = useSizeText();
  const isEmpty = selected.length === 0;
  return (
    <View className="rounded-t-panel border border-b-0 border-divider bg-white py-1 pl-4 pr-2">
      <View className="flex-row items-center">
        <AppText variant="section" aria-live="polite" className="flex-1">
          {t("saved.selected", { count: selected.length })}
        </AppText>
        <RoundButton icon="checkmark-done" color={COLORS.action} label={t("saved.selectAll")} onPress={onSelectAll} />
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
      <View className="flex-row flex-wrap gap-x-5">
        {listTotals(selected).map(({ name, value, isArea }) => (
          <View key={name} className="shrink pb-1.5">
            <AppText variant="caption">{t(sizeTitleKey(name))}</AppText>
            <AppText variant="strong">{isArea ? sizeText.area(value) : sizeText.length(value)}</AppText>
          </View>
        ))}
      </View>
      <ProblemNote measurements={selected} />
    </View>
  );
}
