import { memo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { scaled } from "../../theme/scale";
import { scaleLength } from "../../utils/geo/scaleLength";
import AppText from "../common/AppText";

const WIDEST_BAR = 84;

export default memo(function ScaleBar({ viewpoint }) {
  const { format } = useTranslation();
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const { meters, unit, width } = scaleLength(viewpoint, scaled(WIDEST_BAR), lengthUnit);
  return (
    <View pointerEvents="none" testID="scale-bar" className="items-center rounded-pill bg-glass px-1.5 pb-1 pt-0.5">
      <AppText variant="tiny" className="text-ink">
        {format.inUnit(meters, unit, 0)}
      </AppText>
      <View className="h-1.5 border-2 border-t-0 border-ink" style={{ width }} />
    </View>
  );
});
