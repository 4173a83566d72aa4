import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { parseSize } from "../../../utils/units/typedSize";
import { LENGTH_UNITS } from "../../../utils/units/units";

const [LEAST_M, MOST_M] = [0.01, 100_000];

/** The user's `unit` with its `symbol`, the `decimalMark`, and `read(text)`, which gives { meters } or a { message }. */
export function useTypedLength() {
  const { t, format } = useTranslation();
  const unit = useSettingsStore((state) => state.lengthUnit);
  const decimalMark = format.number(0.5, 1)[1];

  function read(text) {
    const { value, error } = parseSize(text, LENGTH_UNITS, unit, decimalMark);
    if (error) return { message: t(`measure.radius.${error}`) };
    return value >= LEAST_M && value <= MOST_M ? { meters: value } : { message: t("measure.length.outOfRange") };
  }

  return { unit, symbol: t(`units.symbol.${unit}`), decimalMark, read };
}
