import { useTranslation } from "../../state/languageStore";
import { useSettingsStore } from "../../state/settingsStore";

/** Writes sizes in the user's default units: `area(m²)`, `length(m)` and `summary({ areaM2, lengthM })`. */
export function useSizeText() {
  const { format } = useTranslation();
  const areaUnit = useSettingsStore((state) => state.areaUnit);
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const area = (areaM2) => format.quantity(areaM2, areaUnit);
  const length = (lengthM) => format.quantity(lengthM, lengthUnit);
  const summary = ({ areaM2, lengthM }) => (areaM2 === null ? length(lengthM) : `${area(areaM2)} · ${length(lengthM)}`);
  return { area, length, summary };
}
