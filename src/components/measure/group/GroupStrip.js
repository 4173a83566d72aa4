import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useWorkingGroup, workInGroup } from "../../../state/saved/savedViewStore";
import { COLORS } from "../../../theme/tokens";
import AppText from "../../common/AppText";
import GlassPanel from "../../common/GlassPanel";
import Icon from "../../common/Icon";
import RoundButton from "../../common/RoundButton";
import OverlapNote from "../../measurements/OverlapNote";
import { useSizeText } from "../../measurements/useSizeText";
import { useRunningTotal } from "./useRunningTotal";

// It takes its room from the map.
const COMPACT = { maxFontSizeMultiplier: 1 };

function Strip({ group }) {
  const { t } = useTranslation();
  const sizeText = useSizeText();
  const { totals, overlapM2 } = useRunningTotal(group);
  const sizes = totals
    .filter(({ name }) => name !== "perimeter")
    .map(({ value, isArea }) => (isArea ? sizeText.area(value) : sizeText.length(value)));

  return (
    <View testID="working-group" className="mt-1">
      <GlassPanel shadow="control" className="flex-row items-center gap-2 pl-3.5">
        <Icon name="folder" size={18} color={group.color ?? COLORS.action} />
        <View className="flex-1 py-1">
          <View className="flex-row items-baseline justify-between gap-x-2">
            <AppText variant="label" numberOfLines={1} {...COMPACT} className="shrink text-ink">
              {group.name}
            </AppText>
            <AppText variant="label" {...COMPACT} className="max-w-[70%] text-right">
              {sizes.join(" · ")}
            </AppText>
          </View>
          <OverlapNote overlapM2={overlapM2} variant="tiny" className="font-regular text-caution" {...COMPACT} />
        </View>
        <RoundButton
          icon="close"
          color={COLORS.subtle}
          label={t("saved.group.leave")}
          onPress={() => workInGroup(null)}
        />
      </GlassPanel>
    </View>
  );
}

/** The group that the next shape joins, with its running total. */
export default function GroupStrip() {
  const group = useWorkingGroup();
  return group ? <Strip key={group.id} group={group} /> : null;
}
