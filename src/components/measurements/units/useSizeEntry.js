import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { useOwnUnitsStore } from "../../../state/units/ownUnitsStore";
import { parseSize } from "../../../utils/units/typedSize";
import { ownUnit } from "../../../utils/units/units";

/**
 * For a field that takes an "area" or a "length", in the user's unit unless `fieldUnit` is given. `read(text)` gives
 * the `value` in m² or m, or the message of an `error`; `readPositive` also refuses 0. Show it in a SizeField.
 */
export function useSizeEntry(dimension, fieldUnit) {
  const { t, format } = useTranslation();
  const chosen = useSettingsStore((state) => state[`${dimension}Unit`]);
  const ownUnits = useOwnUnitsStore((state) => state.ownUnits);
  const unit = fieldUnit ?? chosen;

  function read(text) {
    const known = [chosen, ...ownUnits.map(ownUnit)];
    const { value, error, name } = parseSize(text, unit, { decimalMark: format.decimalMark, known });
    return error ? { error: t(`units.errors.${error}`, { name }) } : { value };
  }

  function readPositive(text) {
    const reading = read(text);
    return reading.value <= 0 ? { error: t("units.errors.notPositive") } : reading;
  }

  return { unit, symbol: format.symbol(unit), read, readPositive };
}
