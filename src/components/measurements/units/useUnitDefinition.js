import { useTranslation } from "../../../state/app/languageStore";
import { LOCAL_UNITS } from "../../../utils/units/localUnits";
import { unitTitle } from "../../../utils/units/unitTitle";
import { describeUnit } from "../../../utils/units/units";

/** Gives `define(unit)`: the `title` of a row that names it, and for a local or own unit its size as the `detail`. */
export function useUnitDefinition() {
  const { t, format } = useTranslation();
  return function define(unit) {
    const { dimension, size, name, parts } = describeUnit(unit);
    const title = unitTitle(unit, t);
    const defined = (base, other) => `1 ${format.symbol(unit)} = ${format.figure(base)} ${format.symbol(other)}`;
    if (parts) return { title, detail: defined(size / describeUnit(parts[1]).size, parts[1]) };
    if (name || unit in LOCAL_UNITS) return { title, detail: defined(size, dimension === "area" ? "m2" : "m") };
    return { title: `${title} (${format.symbol(unit)})` };
  };
}
