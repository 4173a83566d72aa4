import { useState } from "react";
import { View } from "react-native";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { updateSettings, useSettingsStore } from "../../../state/app/settingsStore";
import { COLORS } from "../../../theme/tokens";
import { figuresOf } from "../../../utils/measure/figures";
import { sizeTitleKey } from "../../../utils/measurements/sizes";
import { AREA_UNITS, LENGTH_UNITS } from "../../../utils/units/units";
import AppText from "../../common/AppText";
import ChoiceModal from "../../common/ChoiceModal";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";
import FigureText from "./FigureText";

const KINDS = {
  areaM2: { setting: "areaUnit", units: AREA_UNITS },
  lengthM: { setting: "lengthUnit", units: LENGTH_UNITS },
};

/** One figure of the header, which is also the picker for its unit. `field` is "areaM2" or "lengthM". */
export default function Figure({ name, field, room }) {
  const { t, format } = useTranslation();
  const { setting, units } = KINDS[field];
  const unit = useSettingsStore((state) => state[setting]);
  const value = figuresOf(useDrawing())[field];
  const [isChoosing, setIsChoosing] = useState(false);
  const [title, pickerTitle] = [t(sizeTitleKey(name)), t(`measure.${setting}`)];
  const optionFor = (own) => ({ value: own, title: t(`units.name.${own}`), detail: format.inUnit(value, own) });

  return (
    <>
      <Tappable
        label={`${title}, ${format.inUnit(value, unit)}, ${pickerTitle}`}
        className="flex-1"
        onPress={() => setIsChoosing(true)}
      >
        <AppText variant="tiny" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <View className="min-h-7 flex-row items-center gap-1">
          <FigureText field={field} unit={unit} room={room} testID={`figure-${name}`} />
          <Icon name="chevron-down" size={14} color={COLORS.action} />
        </View>
      </Tappable>
      {isChoosing && (
        <ChoiceModal
          isVisible
          title={pickerTitle}
          options={Object.keys(units).map(optionFor)}
          value={unit}
          onChoose={(chosen) => updateSettings({ [setting]: chosen })}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
