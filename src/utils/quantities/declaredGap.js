import { measureShape } from "../geo/shape.js";
import { compareWithDeclared } from "../measurements/declared.js";
import { describeUnit, sizeOf } from "../units/units.js";
import { matchRates, withSizes } from "./quantities.js";

/** A boundary traced from imagery, or walked with a phone, is seldom better than this. */
export const SHIFT_M = 1;

const boundaryM = ({ lengthM, holes = [] }) =>
  holes.reduce((sum, points) => sum + measureShape({ kind: "area", points, holes: [] }).lengthM, lengthM);

function gapOf(shapes, isOneParcel) {
  const gap = { declaredM2: 0, measuredM2: 0, shiftM2: 0 };
  for (const shape of shapes) {
    const { totalM2 } = compareWithDeclared(shape);
    // Each part of a parcel carries the whole parcel's declared area, and in a total stands for its share of that.
    const share = isOneParcel || !shape.part ? 1 : shape.areaM2 / totalM2;
    gap.declaredM2 += shape.declaredAreaM2 * share;
    gap.measuredM2 += totalM2 * share;
    gap.shiftM2 += boundaryM(shape) * SHIFT_M;
  }
  return { ...gap, differenceM2: gap.measuredM2 - gap.declaredM2 };
}

/**
 * Those of `shapes` that have a declared area, against what they measure, or null where none has. `shiftM2` is the
 * ground that moving every boundary by SHIFT_M gains or loses. `worths` price both at each price for an area.
 */
export function findDeclaredGap(shapes, saved) {
  const declared = shapes
    .filter(({ declaredAreaM2 }) => declaredAreaM2 > 0)
    .map(withSizes)
    .filter(({ areaM2 }) => areaM2 > 0);
  if (declared.length === 0) return null;
  const isOneParcel = shapes.length === 1;
  const rates = saved.rates.filter(({ kind, unit }) => kind === "price" && describeUnit(unit).dimension === "area");
  const worths = matchRates(declared, { ...saved, rates }).map(({ rate, shapes: priced }) => {
    const { differenceM2, shiftM2 } = gapOf(priced, isOneParcel);
    const perM2 = rate.price / sizeOf(rate.unit);
    return { rate, difference: differenceM2 * perM2, shift: shiftM2 * perM2 };
  });
  const isPart = isOneParcel && declared[0].part?.otherPartsM2 > 0;
  return { ...gapOf(declared, isOneParcel), shapeCount: declared.length, isPart, worths };
}
