import { memo, useState } from "react";
import { View } from "react-native";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { useTranslation } from "../../../state/app/languageStore";
import { updateSettings, useSettingsStore } from "../../../state/app/settingsStore";
import { COLORS } from "../../../theme/tokens";
import { figuresOf } from "../../../utils/measure/figures";
import { sizeTitleKey } from "../../../utils/measurements/sizes";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";
import UnitModal from "../../measurements/units/UnitModal";
import FigureText from "./FigureText";

const DIMENSIONS = { areaM2: "area", lengthM: "length" };

const Face = memo(function Face({ title, ...figure }) {
  return (
    <>
      <AppText variant="tiny" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <View className="min-h-7 flex-row items-center gap-1">
        <FigureText {...figure} />
        <Icon name="chevron-down" size={14} color={COLORS.action} />
      </View>
    </>
  );
});

/** One figure of the header, which is also the picker for its unit. `field` is "areaM2" or "lengthM". */
export default function Figure({ name, field, room }) {
  const { t, format } = useTranslation();
  const setting = `${DIMENSIONS[field]}Unit`;
  const unit = useSettingsStore((state) => state[setting]);
  const drawing = useDrawing();
  const value = figuresOf(drawing)[field];
  const [isChoosing, setIsChoosing] = useState(false);
  const [title, pickerTitle] = [t(sizeTitleKey(name)), t(`measure.${setting}`)];

  return (
    <>
      <Tappable
        label={`${title}, ${format.inUnit(value, unit)}, ${pickerTitle}`}
        className="flex-1"
        onPress={() => setIsChoosing(true)}
      >
        <Face title={title} field={field} unit={unit} room={room} testID={`figure-${name}`} />
      </Tappable>
      {isChoosing && (
        <UnitModal
          title={pickerTitle}
          dimension={DIMENSIONS[field]}
          near={drawing.points[0] ?? useMeasureViewStore.getState().viewpoint}
          describe={(own) => ({ detail: format.inUnit(value, own) })}
          value={unit}
          onChoose={(chosen) => updateSettings({ [setting]: chosen })}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
