import { memo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { classes } from "../../theme/classes";
import { shapeColor } from "../../theme/shapeColor";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import LongList from "../common/lists/LongList";
import Tappable from "../common/Tappable";
import { useSizeSummary } from "./useSizeSummary";

const TALLEST_SHARE = 0.3;

/** The saved `measurements` in view, folded to their number until asked for. A tap on one calls `onPick(id)`. */
export default memo(function ShapeLegend({ measurements, onPick }) {
  const { t } = useTranslation();
  const summary = useSizeSummary();
  const { height } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  if (measurements.length === 0) return null;
  const title = t("map.inView", { count: measurements.length });

  const renderRow = ({ item }) => (
    <Tappable
      label={`${item.name}, ${summary(item)}`}
      className="flex-row items-center gap-2.5 px-3 py-1"
      onPress={() => onPick(item.id)}
    >
      <View className="size-3 rounded-full" style={{ backgroundColor: shapeColor(item) }} />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={1} className="text-white">
          {item.name}
        </AppText>
        <AppText variant="caption" className="text-white">
          {summary(item)}
        </AppText>
      </View>
    </Tappable>
  );

  return (
    <View testID="legend" className={classes("max-w-full overflow-hidden rounded-panel bg-ink", isOpen && "w-64")}>
      {isOpen && (
        <LongList
          data={measurements}
          renderItem={renderRow}
          style={{ maxHeight: height * TALLEST_SHARE, marginTop: 6 }}
        />
      )}
      <Tappable
        label={title}
        aria-expanded={isOpen}
        className="flex-row items-center justify-between gap-1.5 px-3"
        onPress={() => setIsOpen(!isOpen)}
      >
        <AppText variant="label" className="shrink text-white">
          {title}
        </AppText>
        <Icon name={isOpen ? "chevron-down" : "chevron-up"} size={16} color={COLORS.white} />
      </Tappable>
    </View>
  );
});
