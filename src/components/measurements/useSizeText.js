import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";

/** Writes sizes in the user's default units: `area(m²)` and `length(m)`. */
export function useSizeText() {
  const { format } = useTranslation();
  const areaUnit = useSettingsStore((state) => state.areaUnit);
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  return {
    area: (areaM2) => format.quantity(areaM2, areaUnit),
    length: (lengthM) => format.quantity(lengthM, lengthUnit),
  };
}
