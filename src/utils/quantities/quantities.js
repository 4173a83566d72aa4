import { kindOf, measureShape } from "../geo/shape.js";
import { describeUnit } from "../units/units.js";
import { RATE_KINDS, roundUp } from "./rateKinds.js";

/** A drawing carries no sizes, and a measurement does. */
export const withSizes = (shape) => (shape.lengthM === undefined ? { ...shape, ...measureShape(shape) } : shape);

export const suits = (rate, shape) => kindOf(shape).hasArea || describeUnit(rate.unit).dimension === "length";

/** Each of `rates` with those of `shapes` that it applies to, by their own `rateIds` or their group's. */
export function matchRates(shapes, { rates, groups }) {
  const byGroup = new Map(groups.map(({ id, rateIds }) => [id, rateIds]));
  const hasRate = ({ rateIds, groupId }, { id }) => rateIds?.includes(id) || byGroup.get(groupId)?.includes(id);
  return rates
    .map((rate) => ({ rate, shapes: shapes.filter((shape) => hasRate(shape, rate) && suits(rate, shape)) }))
    .filter((match) => match.shapes.length > 0);
}

function workOut(rate, shapes, words) {
  const { t, format } = words;
  const { value: net, label, sum, isCount } = RATE_KINDS[rate.kind].work(rate, shapes, words);
  const exactly = (value) => `${format.figure(value)} ${label}`.trim();
  const working = sum ? [`${sum} = ${exactly(net)}`] : [];

  const gross = net * (1 + (rate.wastePercent ?? 0) / 100);
  const value = isCount ? roundUp(gross) : gross;
  if (rate.wastePercent) {
    const added = t("quantities.withWaste", { sum: exactly(net), percent: format.figure(rate.wastePercent) });
    working.push(`${added} = ${exactly(value)}`);
  }

  const amountText = value < 1 ? exactly(value) : `${format.number(value, isCount ? 0 : 2)} ${label}`.trim();
  if (!rate.price) return { value, text: amountText, working };
  const cost = value * rate.price;
  const costText = format.money(cost, rate.currency);
  // The cost comes from the whole figure, so a check with the digits on show may miss it by a few cents.
  const sign = format.money(Number(value.toPrecision(6)) * rate.price, rate.currency) === costText ? "=" : "≈";
  working.push(`${exactly(value)} × ${format.money(rate.price, rate.currency, { isPrice: true })} ${sign} ${costText}`);
  return { value, cost, text: rate.kind === "price" ? costText : `${amountText} · ${costText}`, working };
}

/**
 * What the saved `rates` make of one shape or of several, as [{ rate, shapeCount, value, cost?, text, working }].
 * `text` is the answer and `working` its steps, one a line, written with the `t` and `format` of `words`.
 */
export const listQuantities = (shapes, saved, words) =>
  matchRates(shapes, saved).map(({ rate, shapes: own }) => ({
    rate,
    shapeCount: own.length,
    ...workOut(rate, own.map(withSizes), words),
  }));

/** What `quantities` cost together, with each currency apart. It is empty unless two or more have a price. */
export function totalCostText(quantities, { format }) {
  const priced = quantities.filter(({ cost }) => cost !== undefined);
  const totals = new Map();
  for (const { rate, cost } of priced) totals.set(rate.currency, (totals.get(rate.currency) ?? 0) + cost);
  return priced.length < 2 ? "" : [...totals].map(([currency, cost]) => format.money(cost, currency)).join(" + ");
}
