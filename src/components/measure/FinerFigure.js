import { useTranslation } from "../../state/languageStore";
import { useSettingsStore } from "../../state/settingsStore";
import { SMALLER_UNITS, UNIT_SIZES } from "../../utils/units/units";
import AppText from "../common/AppText";
import { useFigure } from "./useFigure";

/** Two decimals of "0.03 ha" say little, so a figure under one of its unit is repeated in a smaller one. */
export default function FinerFigure({ field, setting }) {
  const { format } = useTranslation();
  const unit = useSettingsStore((state) => state[setting]);
  const text = useFigure(({ [field]: value }) => {
    const isCoarse = value > 0 && value < UNIT_SIZES[unit] && unit in SMALLER_UNITS;
    return isCoarse ? format.inUnit(value, SMALLER_UNITS[unit]) : null;
  });
  return (
    text && (
      <AppText variant="tiny" className="text-ink">
        {text}
      </AppText>
    )
  );
}
