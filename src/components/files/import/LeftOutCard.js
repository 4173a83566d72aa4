import { useMemo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import { MAX_SHAPE_POINTS } from "../../../utils/files/refusal";
import { fitName } from "../../../utils/measurements/names";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";

const NAMES_SHOWN = 12;

function groupByReason(skipped) {
  const groups = new Map();
  for (const { name, reason } of skipped) {
    if (!groups.has(reason)) groups.set(reason, []);
    groups.get(reason).push(name);
  }
  return [...groups];
}

const someOf = (names) =>
  [...names.slice(0, NAMES_SHOWN).map((name) => fitName(name)), ...(names.length > NAMES_SHOWN ? ["…"] : [])].join(
    ", ",
  );

/** What a file holds that will not be saved, and why. */
export default function LeftOutCard({ skipped, trimmed }) {
  const { t, format } = useTranslation();
  const groups = useMemo(() => groupByReason(skipped), [skipped]);
  const lines = [
    ...groups.map(([reason, names]) => ({ reason, count: names.length, names: someOf(names) })),
    ...Object.entries(trimmed).map(([reason, count]) => ({ reason, count })),
  ];
  if (lines.length === 0) return null;
  return (
    <View className="gap-1.5 rounded-button bg-cautionTint p-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name="remove-circle-outline" size={18} color={COLORS.caution} />
        <AppText variant="strong" role="heading" className="shrink text-caution">
          {t("files.import.skipped")}
        </AppText>
      </View>
      {lines.map(({ reason, count, names }) => (
        <View key={reason}>
          <AppText variant="label" className="text-ink">
            {`${t(`files.skipped.${reason}`, { points: format.number(MAX_SHAPE_POINTS) })} (${format.number(count)})`}
          </AppText>
          {Boolean(names) && <AppText variant="caption">{names}</AppText>}
        </View>
      ))}
    </View>
  );
}
