// What each kind of rate does:
//
//   dimensions                  that its `unit` may have
//   figure                      the one number that it cannot do without
//   terms(rate, format)         that number, in words
//   work(rate, shapes, words)   a `value`, the `label` of what it counts, and the `sum` that led to it, if any
import { kindOf } from "../geo/shape.js";
import { describeUnit, sizeOf } from "../units/units.js";

const total = (shapes, valueOf) => shapes.reduce((sum, shape) => sum + valueOf(shape), 0);

/** Rounds up, but not for the last digits of a measurement: 100.0000001 m at 2 m is 50 gaps. */
export const roundUp = (value) => Math.ceil(value - 1e-4);

function sizeIn(unit, shapes, format) {
  const field = describeUnit(unit).dimension === "area" ? "areaM2" : "lengthM";
  const value = total(shapes, (shape) => shape[field]) / sizeOf(unit);
  const label = format.symbol(unit);
  return { value, label, text: `${format.figure(value)} ${label}` };
}

const textIn = (base, unit, format) => `${format.figure(base / sizeOf(unit))} ${format.symbol(unit)}`;
const depthText = ({ unit, depthM }, format) => textIn(depthM, unit === "yd3" ? "in" : "m", format);
const pitchText = ({ pitchDeg }, format) => `${format.figure(pitchDeg)}°`;
const amountText = ({ unit, amount, material }, format) =>
  `${format.figure(amount)} ${material}/${format.symbol(unit)}`;

export const RATE_KINDS = {
  price: {
    dimensions: ["area", "length"],
    figure: "price",
    terms: ({ price, currency, unit }, format) =>
      `${format.money(price, currency, { isPrice: true })}/${format.symbol(unit)}`,
    work: ({ unit }, shapes, { format }) => sizeIn(unit, shapes, format),
  },
  amount: {
    dimensions: ["area", "length"],
    figure: "amount",
    terms: amountText,
    work({ unit, amount, material }, shapes, { format }) {
      const size = sizeIn(unit, shapes, format);
      const sum = `${size.text} × ${amountText({ unit, amount, material }, format)}`;
      return { value: size.value * amount, label: material, sum };
    },
  },
  posts: {
    dimensions: ["length"],
    figure: "spacingM",
    terms: ({ spacingM, unit }, format) => textIn(spacingM, unit, format),
    work({ unit, spacingM }, shapes, { t, format }) {
      // A ring has as many posts as gaps, and a path one more.
      const ends = total(shapes, (shape) => (kindOf(shape).hasArea ? 0 : 1));
      const gaps = total(shapes, ({ lengthM }) => Math.max(1, roundUp(lengthM / spacingM)));
      const division = `${sizeIn(unit, shapes, format).text} ÷ ${textIn(spacingM, unit, format)}`;
      const rounded = t(shapes.length > 1 ? "quantities.eachRoundedUp" : "quantities.roundedUp", { sum: division });
      const sum = ends > 0 ? t("quantities.withEnds", { sum: rounded, ends: format.number(ends) }) : rounded;
      return { value: gaps + ends, label: t("quantities.pieces"), sum, isCount: true };
    },
  },
  volume: {
    dimensions: ["volume"],
    figure: "depthM",
    terms: depthText,
    work({ unit, depthM }, shapes, { format }) {
      const areaUnit = unit === "yd3" ? "ft2" : "m2";
      const sum = `${sizeIn(areaUnit, shapes, format).text} × ${depthText({ unit, depthM }, format)}`;
      return {
        value: (total(shapes, ({ areaM2 }) => areaM2) * depthM) / sizeOf(unit),
        label: format.symbol(unit),
        sum,
      };
    },
  },
  roof: {
    dimensions: ["area"],
    figure: "pitchDeg",
    terms: pitchText,
    work({ unit, pitchDeg }, shapes, { format }) {
      const { value, label, text } = sizeIn(unit, shapes, format);
      const sum = `${text} ÷ cos ${pitchText({ pitchDeg }, format)}`;
      return { value: value / Math.cos((pitchDeg * Math.PI) / 180), label, sum };
    },
  },
};

/** A rate on one line: "180 kg/ha + 5% waste". */
export function describeRate(rate, { t, format }) {
  const sum = RATE_KINDS[rate.kind].terms(rate, format);
  return rate.wastePercent ? t("quantities.withWaste", { sum, percent: format.figure(rate.wastePercent) }) : sum;
}
