import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { compareWithDeclared } from "../../utils/measurements/declared";
import { sizeOf, smallerUnit } from "../../utils/units/units";
import { useSizeText } from "./useSizeText";

/** Gives a function from a measurement to the lines that say which part of a parcel it is, and what was declared. */
export function useParcelLines() {
  const { t, format } = useTranslation();
  const { area } = useSizeText();
  const areaUnit = useSettingsStore((state) => state.areaUnit);

  return function parcelLines(measurement) {
    const { part, declaredAreaM2 } = measurement;
    const { totalM2, differenceM2, share } = compareWithDeclared(measurement);
    const sign = differenceM2 < 0 ? "−" : "+";
    const gapM2 = Math.abs(differenceM2);
    // A few square meters would read as 0.00 ha.
    const gap = format.inUnit(gapM2, (gapM2 < sizeOf(areaUnit) / 100 && smallerUnit(areaUnit)) || areaUnit);
    const partTexts = part && [
      t("files.part", { number: part.number, parts: part.count }),
      totalM2 > 0 && t("files.partsTotal", { area: area(totalM2) }),
    ];
    const declaredTexts = declaredAreaM2 && [
      t("files.declared", { area: area(declaredAreaM2) }),
      `${sign}${gap} (${sign}${format.number(Math.abs(share) * 100, 1)}%)`,
    ];
    return [partTexts, declaredTexts].filter(Boolean).map((texts) => texts.filter(Boolean).join(" · "));
  };
}
