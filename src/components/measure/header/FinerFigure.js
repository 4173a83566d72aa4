import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { SMALLER_UNITS, UNIT_SIZES } from "../../../utils/units/units";
import AppText from "../../common/AppText";
import { LiveText, useFigure } from "./useFigure";

/** Two decimals of "0.03 ha" say little, so a figure under one of its unit is repeated in a smaller one. */
export default function FinerFigure({ field, setting }) {
  const { format } = useTranslation();
  const unit = useSettingsStore((state) => state[setting]);
  const isCoarse = useFigure(({ [field]: value }) => value > 0 && value < UNIT_SIZES[unit] && unit in SMALLER_UNITS);
  return (
    isCoarse && (
      <AppText variant="tiny" className="text-ink">
        <LiveText textOf={(figures) => format.inUnit(figures[field], SMALLER_UNITS[unit])} />
      </AppText>
    )
  );
}
