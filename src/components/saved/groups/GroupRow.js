import { useMemo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useOverlap } from "../../../state/saved/overlap";
import { classes } from "../../../theme/classes";
import { COLORS } from "../../../theme/tokens";
import { listTotals } from "../../../utils/measurements/sizes";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";
import OverlapNote from "../../measurements/OverlapNote";
import ProblemNote from "../../measurements/ProblemNote";
import { useSizeText } from "../../measurements/useSizeText";

/** `isSelected` is undefined outside a selection. Within one, the row stands for all the group's measurements. */
export default function GroupRow({ group, measurements, favorites, isSelected, onOpen, onSelect }) {
  const { t } = useTranslation();
  const sizeText = useSizeText();
  const [total] = useMemo(() => listTotals(measurements), [measurements]);
  const overlapM2 = useOverlap(measurements);
  const isSelecting = isSelected !== undefined;
  const color = group.color ?? COLORS.actionBright;
  const size = total && (total.isArea ? sizeText.area : sizeText.length)(total.value);
  const count = t("saved.group.items", { count: measurements.length + favorites.length });
  const tick = isSelected ? "checkmark-circle" : "ellipse-outline";

  return (
    <Tappable
      role={isSelecting ? "checkbox" : "button"}
      label={[group.name, size, count, group.isHidden && t("saved.group.hidden")].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      className={classes(
        "flex-row items-center gap-3 rounded-panel border bg-white p-2.5 pr-3",
        isSelected ? "border-action" : "border-divider",
      )}
      onPress={isSelecting ? onSelect : onOpen}
      onLongPress={onSelect}
    >
      <View
        className="size-[3.25rem] items-center justify-center rounded-field"
        style={{ backgroundColor: `${color}26` }}
      >
        <Icon name="folder" size={28} color={color} />
      </View>
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2} className="text-left">
          {group.name}
        </AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          {size && (
            <AppText variant="label" className="shrink">
              {size}
            </AppText>
          )}
          <AppText variant="caption">{count}</AppText>
        </View>
        <OverlapNote overlapM2={overlapM2} />
        <ProblemNote measurements={measurements} />
      </View>
      {group.isHidden && <Icon name="eye-off-outline" color={COLORS.subtle} />}
      <Icon
        name={isSelecting ? tick : "chevron-forward"}
        size={24}
        color={isSelected ? COLORS.action : COLORS.subtle}
      />
    </Tappable>
  );
}
