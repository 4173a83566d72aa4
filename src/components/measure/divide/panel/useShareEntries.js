import { useTranslation } from "../../../../state/app/languageStore";
import { equalShares } from "../../../../utils/divide/division";
import { parsePercentages } from "../../../../utils/divide/percentages";
import { MAX_SHARES } from "../../../../utils/divide/pieces";
import { useSizeEntry } from "../../../measurements/units/useSizeEntry";

const MOST_PERCENTAGES_SHOWN = 4;
// A smaller share could not be pegged out.
const LEAST_SHARE_M2 = 0.01;

/**
 * For each way of giving the shares of `wholeM2`: its field's `label`, the `text` of the present `weights`, and
 * `read(text)`, which gives the changes to the division or the message of an `error`.
 */
export function useShareEntries(weights, wholeM2) {
  const { t, format } = useTranslation();
  const { unit, symbol, read: readArea } = useSizeEntry("area");
  const total = weights.reduce((sum, weight) => sum + weight);
  const countText = t("divide.shares", { count: weights.length });
  const percentages = weights.map((weight) => Math.round((1000 * weight) / total) / 10);
  const percentText = percentages.map((value) => format.number(value, Number.isInteger(value) ? 0 : 1)).join(" · ");

  return {
    equal: {
      label: t("divide.entry.equal"),
      inputMode: "numeric",
      text: countText,
      read(text) {
        const count = Number(text.normalize("NFKC"));
        const isUsable = Number.isInteger(count) && count >= 2 && count <= MAX_SHARES;
        return isUsable ? equalShares(count) : { error: t("divide.errors.count", { limit: MAX_SHARES }) };
      },
    },
    percent: {
      label: t("divide.entry.percent"),
      examples: [t("divide.entry.percentHelp")],
      text: weights.length > MOST_PERCENTAGES_SHOWN ? countText : `${percentText} %`,
      read(text) {
        const { error, ...typed } = parsePercentages(text, format.decimalMark);
        return error ? { error: t(`divide.errors.${error}`) } : { by: "percent", ...typed };
      },
    },
    area: {
      label: t("divide.entry.area", { unit: symbol }),
      unit,
      text: format.quantity((wholeM2 * weights[0]) / total, unit),
      read(text) {
        const { value, error } = readArea(text);
        if (error) return { error };
        if (Math.min(value, wholeM2 - value) >= LEAST_SHARE_M2)
          return { by: "area", weights: [value, wholeM2 - value] };
        return { error: t("divide.errors.area", { whole: format.quantity(wholeM2, unit) }) };
      },
    },
  };
}
