import { useTranslation } from "../../../../state/app/languageStore";
import { useSettingsStore } from "../../../../state/app/settingsStore";
import { parsePitch } from "../../../../utils/quantities/pitch";
import { parseNumber, plainDigits, typedNumber } from "../../../../utils/units/typedSize";
import { isImperial, partsOf, sizeOf, smallerUnit } from "../../../../utils/units/units";
import { useSizeEntry } from "../../units/useSizeEntry";

/**
 * The figures of a rate's form, by the rate's field: `read(text)` gives a `value` or the message of an `error`, and
 * `write(value)` the text to start from. A size has a `unit`.
 */
export function useRateFields() {
  const { t, format } = useTranslation();
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const spacing = useSizeEntry("length", smallerUnit(lengthUnit) ?? partsOf(lengthUnit)[0]);
  const depth = useSizeEntry("length", isImperial(lengthUnit) ? "in" : "cm");
  const write = (value) => typedNumber(value, format.decimalMark);

  function readNumber(text, options) {
    const value = parseNumber(plainDigits(text), format.decimalMark, options);
    if (value > 0 && value < Infinity) return { value };
    return { error: t(`units.errors.${value === null ? "ambiguous" : value <= 0 ? "notPositive" : "notANumber"}`) };
  }

  function readPitch(text) {
    const value = parsePitch(text);
    return Number.isNaN(value) ? { error: t("units.errors.pitch") } : { value };
  }

  const size = ({ unit, readPositive }) => ({ unit, read: readPositive, write: (m) => write(m / sizeOf(unit)) });
  return {
    amount: { read: readNumber, write },
    spacingM: size(spacing),
    depthM: size(depth),
    pitchDeg: { read: readPitch, write: (degrees) => `${write(degrees)}°` },
    price: { read: (text) => readNumber(text, { hasNoThousandths: true }), write },
    wastePercent: { read: (text) => readNumber(text.replace("%", "")), write },
  };
}
