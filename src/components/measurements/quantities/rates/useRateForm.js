import { deviceCurrency } from "../../../../services/device/device";
import { useTranslation } from "../../../../state/app/languageStore";
import { useSettingsStore } from "../../../../state/app/settingsStore";
import { saveRate, useRatesStore } from "../../../../state/quantities/ratesStore";
import { createNamer, fitName } from "../../../../utils/measurements/names";
import { RATE_KINDS } from "../../../../utils/quantities/rateKinds";
import { describeUnit, isImperial, partsOf, smallerUnit } from "../../../../utils/units/units";
import { useNamedForm } from "../../useNamedForm";
import { useRateFields } from "./useRateFields";

const isBlank = (text) => /^[0\s%]*$/.test(text);

/** The form for `rate`, which is {} when new. `units` are those to offer for its kind, and `unit` the one in use. */
export function useRateForm({ rate, hasArea, onSaved }) {
  const { t } = useTranslation();
  const fields = useRateFields();
  const rates = useRatesStore((state) => state.rates);
  const [areaUnit] = partsOf(useSettingsStore((state) => state.areaUnit));
  const [lengthUnit] = partsOf(useSettingsStore((state) => state.lengthUnit));

  function unitsFor({ kind, unit }) {
    const imperial = isImperial(lengthUnit);
    const areas = [areaUnit, smallerUnit(areaUnit) ?? (imperial ? "acre" : "ha")];
    const lengths = [lengthUnit, smallerUnit(lengthUnit) ?? (imperial ? "mi" : "km")];
    const sizes = hasArea ? [...areas, fields.spacingM.unit] : lengths;
    const usual = {
      price: sizes,
      amount: sizes,
      posts: [fields.spacingM.unit],
      volume: imperial ? ["yd3", "m3"] : ["m3", "yd3"],
      roof: imperial ? ["square", "ft2"] : ["m2"],
    }[kind];
    const fits = unit && RATE_KINDS[kind].dimensions.includes(describeUnit(unit).dimension) && kind !== "posts";
    return { units: [...new Set([...usual, ...(fits ? [unit] : [])])], unit: fits ? unit : usual[0] };
  }

  /** [name, reading] of each figure that the kind needs, and of the optional ones that were filled in. */
  function readFigures(values) {
    const { figure } = RATE_KINDS[values.kind];
    const names = [figure, ...["price", "wastePercent"].filter((name) => name !== figure && !isBlank(values[name]))];
    return names.map((name) => [name, fields[name].read(values[name])]);
  }

  function store(values) {
    const { kind, title, material, currency } = values;
    const claim = createNamer(rates.filter(({ id }) => id !== rate.id).map(({ name }) => name));
    const code = currency.trim();
    return saveRate({
      ...(rate.id && { id: rate.id, createdAt: rate.createdAt }),
      name: claim(fitName(title.trim() || t(`quantities.kind.${kind}`))),
      kind,
      unit: unitsFor(values).unit,
      currency: /^[a-z]{3}$/i.test(code) ? code.toUpperCase() : code,
      ...(kind === "amount" && { material: material.trim() }),
      ...Object.fromEntries(readFigures(values).map(([name, { value }]) => [name, value])),
    });
  }

  const textOf = ([name, { write }]) => [name, rate[name] === undefined ? "" : write(rate[name])];
  const form = useNamedForm({
    initial: {
      kind: rate.kind ?? "price",
      unit: rate.unit,
      title: rate.name ?? "",
      material: rate.material ?? (isImperial(areaUnit) ? "lb" : "kg"),
      currency: rate.currency ?? rates.at(-1)?.currency ?? deviceCurrency(),
      ...Object.fromEntries(Object.entries(fields).map(textOf)),
    },
    findErrors: (values) => Object.fromEntries(readFigures(values).map(([name, { error }]) => [name, error])),
    store,
    onSaved,
  });

  return { form, fields, ...unitsFor(form.values) };
}
