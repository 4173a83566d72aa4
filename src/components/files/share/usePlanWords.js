import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { useRatesStore } from "../../../state/quantities/ratesStore";
import { useGroupsStore } from "../../../state/saved/groupsStore";
import { coordinateText } from "../../../utils/geo/position/coordinateText";
import { listQuantities, totalCostText } from "../../../utils/quantities/quantities";
import { unitTitle } from "../../../utils/units/unitTitle";
import { AREA_UNITS, partsOf, sizeOf } from "../../../utils/units/units";
import { useParcelLines } from "../../measurements/useParcelLines";
import { useSizeText } from "../../measurements/useSizeText";
import { useShareWords } from "../useShareWords";

/** Gives a function from the note on a total to the `words` of writePlan. */
export function usePlanWords() {
  const { t, format, language } = useTranslation();
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const areaUnit = useSettingsStore((state) => state.areaUnit);
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const { area, length } = useSizeText();
  const { warningsOf } = useShareWords();
  const parcelLines = useParcelLines();

  const rates = useRatesStore((state) => state.rates);
  const groups = useGroupsStore((state) => state.groups);

  const someOf = (some, all) => t("quantities.someShapes", { some: format.number(some), all: format.number(all) });

  function quantitiesOf(shapes) {
    const quantities = listQuantities(shapes, { rates, groups }, { t, format });
    const cost = totalCostText(quantities, { format });
    return [
      ...quantities.map(({ rate, text, working, shapeCount }) => ({
        name: rate.name,
        amount: text,
        working: shapeCount < shapes.length ? [someOf(shapeCount, shapes.length), ...working] : working,
      })),
      ...(cost ? [{ name: t("quantities.total"), amount: cost }] : []),
    ];
  }

  // Whoever is handed the plan may know a local unit by another size.
  const sizeLine = (unit) => `${format.inUnit(sizeOf(unit), unit, 0)} = ${format.inUnit(sizeOf(unit), "m2")}`;
  const unitNote = () => `${unitTitle(areaUnit, t)}: ${partsOf(areaUnit).map(sizeLine).join(", ")}`;

  return (totalNote) => ({
    language,
    t,
    format,
    lengthUnit,
    date: new Intl.DateTimeFormat(language, { year: "numeric", month: "long", day: "numeric" }).format(new Date()),
    area,
    length,
    place: (point) => coordinateText(point, coordFormat),
    quantitiesOf,
    remarksOf: (shape) => [...parcelLines(shape), ...warningsOf([shape])],
    notes: [totalNote, !(areaUnit in AREA_UNITS) && unitNote()],
  });
}
