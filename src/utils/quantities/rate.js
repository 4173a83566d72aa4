import * as v from "valibot";
import { defineFormat, MOMENT, TEXT } from "../saved/format.js";
import { unitSchema } from "../units/units.js";
import { RATE_KINDS } from "./rateKinds.js";

const POSITIVE = v.pipe(v.number(), v.finite(), v.gtValue(0));

const kind = (name, fields) =>
  v.looseObject({
    id: TEXT,
    name: TEXT,
    kind: v.literal(name),
    unit: unitSchema(...RATE_KINDS[name].dimensions),
    wastePercent: v.optional(POSITIVE),
    // For one of what the rate gives: a hectare, a kilogram, a post or a cubic metre.
    price: v.optional(POSITIVE),
    currency: v.optional(v.string(), ""),
    createdAt: MOMENT,
    ...fields,
  });

/** A saved way of turning a size into an answer. Measurements and groups list theirs in `rateIds`. */
export const RATE_FORMAT = defineFormat(
  v.variant("kind", [
    kind("price", { price: POSITIVE }),
    // `amount` of `material`, such as kg, for each `unit`.
    kind("amount", { amount: POSITIVE, material: v.string() }),
    kind("posts", { spacingM: POSITIVE }),
    kind("volume", { depthM: POSITIVE }),
    kind("roof", { pitchDeg: v.pipe(v.number(), v.minValue(0), v.ltValue(90)) }),
  ]),
);
