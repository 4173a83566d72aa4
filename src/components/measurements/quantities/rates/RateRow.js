import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { COLORS } from "../../../../theme/tokens";
import { describeRate } from "../../../../utils/quantities/rateKinds";
import ListRow from "../../../common/lists/ListRow";
import RoundButton from "../../../common/RoundButton";

/** One saved rate, with a tick. One that comes from the shape's group cannot be taken off here. */
export default function RateRow({ rate, isChosen, isFromGroup, onToggle, onEdit }) {
  const words = useTranslation();
  const { t } = words;
  const isOn = isChosen || isFromGroup;
  return (
    <View className="flex-row items-center pr-2">
      <ListRow
        title={rate.name}
        detail={[describeRate(rate, words), isFromGroup && t("quantities.fromGroup")].filter(Boolean).join(" · ")}
        icon={isFromGroup ? "folder-outline" : isOn ? "checkbox" : "square-outline"}
        className="flex-1 pr-1"
        {...(!isFromGroup && { role: "checkbox", "aria-checked": isOn, onPress: onToggle })}
      />
      <RoundButton icon="pencil" color={COLORS.action} label={`${t("saved.edit")}, ${rate.name}`} onPress={onEdit} />
    </View>
  );
}
