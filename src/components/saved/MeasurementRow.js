import { memo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useGroup } from "../../state/saved/groupsStore";
import { classes } from "../../theme/classes";
import { shapeColor } from "../../theme/shapeColor";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import Icon from "../common/Icon";
import RoundButton from "../common/RoundButton";
import Tappable from "../common/Tappable";
import ProblemNote from "../measurements/ProblemNote";
import ShapeThumbnail from "../measurements/ShapeThumbnail";
import { useSizeText } from "../measurements/useSizeText";

const ACTIONS = [
  { action: "details", titleKey: "saved.details.title", icon: "list" },
  { action: "edit", titleKey: "saved.edit", icon: "pencil" },
  { action: "reopen", titleKey: "saved.editShape", icon: "shapes-outline" },
  { action: "split", titleKey: "measure.tools.split", icon: "grid-outline" },
  { action: "share", titleKey: "saved.share", icon: "share-outline" },
  { action: "delete", titleKey: "common.delete", icon: "trash-outline", iconColor: COLORS.danger },
];

/**
 * `onAction(action, measurement)` reports one of ACTIONS, or "show", "unfold", "fold" or "select".
 * `isSelected` is undefined outside a selection.
 */
export default memo(function MeasurementRow({ measurement, showsGroup, isUnfolded, isSelected, onAction }) {
  const { t } = useTranslation();
  const sizeText = useSizeText();
  const { name, notes, areaM2, lengthM, problems = [] } = measurement;
  const group = useGroup(showsGroup && measurement.groupId);
  const caption = [group?.name, notes].filter(Boolean).join(" · ");
  const isSelecting = isSelected !== undefined;
  const sizes = areaM2 === null ? [sizeText.length(lengthM)] : [sizeText.area(areaM2), sizeText.length(lengthM)];

  return (
    <View className={classes("rounded-panel border bg-white", isSelected ? "border-action" : "border-divider")}>
      <View className="flex-row items-center">
        <Tappable
          role={isSelecting ? "checkbox" : "button"}
          label={[name, ...sizes, ...problems.map((problem) => t(`measure.problems.${problem}`))].join(", ")}
          aria-checked={isSelected}
          onPress={() => onAction(isSelecting ? "select" : "show", measurement)}
          onLongPress={() => onAction("select", measurement)}
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5"
        >
          <ShapeThumbnail shape={measurement} color={shapeColor(measurement)} size={52} />
          <View className="flex-1">
            <AppText variant="strong" numberOfLines={2} className="text-left">
              {name}
            </AppText>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              {sizes.map((size, index) => (
                <AppText key={size} variant={index === 0 ? "label" : "caption"} className="shrink">
                  {size}
                </AppText>
              ))}
            </View>
            <ProblemNote measurements={[measurement]} />
            {Boolean(caption) && (
              <AppText variant="caption" numberOfLines={1} className="text-left">
                {caption}
              </AppText>
            )}
          </View>
          {isSelecting && (
            <View className="pr-3">
              <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                size={24}
                color={isSelected ? COLORS.action : COLORS.subtle}
              />
            </View>
          )}
        </Tappable>
        {!isSelecting && (
          <RoundButton
            icon={isUnfolded ? "chevron-up" : "ellipsis-horizontal"}
            color={COLORS.subtle}
            label={t("saved.actionsFor", { name })}
            aria-expanded={isUnfolded}
            className="mr-1"
            onPress={() => onAction(isUnfolded ? "fold" : "unfold", measurement)}
          />
        )}
      </View>
      {isUnfolded && !isSelecting && (
        <View className="flex-row flex-wrap gap-x-1.5 border-t border-divider px-2.5 py-1">
          {ACTIONS.filter(({ action }) => action !== "split" || areaM2 !== null).map(
            ({ action, titleKey, ...chip }) => (
              <Chip key={action} title={t(titleKey)} {...chip} onPress={() => onAction(action, measurement)} />
            ),
          )}
        </View>
      )}
    </View>
  );
});
