import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { sizeOf, smallerUnit } from "../../../utils/units/units";
import AppText from "../../common/AppText";
import { LiveText, useFigure } from "./useFigure";

/** Two decimals of "0.03 ha" say little, so a figure under one of its unit is repeated in a smaller one. */
export default function FinerFigure({ field, setting }) {
  const { format } = useTranslation();
  const unit = useSettingsStore((state) => state[setting]);
  const smaller = smallerUnit(unit);
  const isCoarse = useFigure(({ [field]: value }) => value > 0 && value < sizeOf(unit) && smaller !== undefined);
  return (
    isCoarse && (
      <AppText variant="tiny" className="text-ink">
        <LiveText textOf={(figures) => format.inUnit(figures[field], smaller)} />
      </AppText>
    )
  );
}
