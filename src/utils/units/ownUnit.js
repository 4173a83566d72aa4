import * as v from "valibot";
import { defineFormat, MOMENT, TEXT } from "../saved/format.js";
import { LOCAL_UNITS } from "./localUnits.js";
import { foldUnitName, unitsNamed } from "./spellings.js";

/** A unit that a user has defined. Its `size` is in m² or m. */
export const OWN_UNIT_FORMAT = defineFormat(
  v.looseObject({
    id: TEXT,
    name: TEXT,
    dimension: v.picklist(["area", "length"]),
    size: v.pipe(v.number(), v.finite(), v.gtValue(0)),
    createdAt: MOMENT,
  }),
);

export const MAX_UNIT_NAME = 16;

/**
 * Why a new unit cannot be called `name`: "badName" where it could not be typed after a number, or "taken". A local
 * unit's name is free, since people define their own village's bigha.
 */
export function findNameProblem(name, dimension, ownUnits) {
  if (!/^\p{L}[\p{L}\p{M} .'-]*$/u.test(name) || name.length > MAX_UNIT_NAME) return "badName";
  const isSame = (own) => own.dimension === dimension && foldUnitName(own.name) === foldUnitName(name);
  const isStandard = unitsNamed(name, dimension).some((unit) => !(unit in LOCAL_UNITS));
  return isStandard || ownUnits.some(isSame) ? "taken" : undefined;
}
