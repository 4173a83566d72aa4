import { useTranslation } from "../../../state/app/languageStore";
import { useOwnUnitsStore } from "../../../state/units/ownUnitsStore";
import { suggestUnits } from "../../../utils/units/suggestions";
import { AREA_UNITS, describeUnit, LENGTH_UNITS, ownUnit, unitsOf } from "../../../utils/units/units";

const USUAL = { area: Object.keys(AREA_UNITS), length: Object.keys(LENGTH_UNITS) };

/**
 * The units to offer, as [{ title, units }]: the five usual ones, those used `near` a point, the user's own, and of the
 * rest either all or only the `chosen` one.
 */
export function useUnitSections({ dimension, near, chosen, isWhole }) {
  const { t } = useTranslation();
  const ownUnits = useOwnUnitsStore((state) => state.ownUnits);
  const first = [
    { units: USUAL[dimension] },
    { title: t("units.usedHere"), units: suggestUnits(near, dimension) },
    { title: t("units.own.title"), units: ownUnits.filter((own) => own.dimension === dimension).map(ownUnit) },
  ];
  const listed = new Set(first.flatMap(({ units }) => units));
  const isLeft = (unit) => !listed.has(unit) && describeUnit(unit).dimension === dimension;
  const rest = [...new Set([...(isWhole ? unitsOf(dimension) : []), chosen])].filter(isLeft);
  return [...first, { title: isWhole ? t("units.more") : undefined, units: rest }];
}
