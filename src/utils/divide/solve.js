import { merge, subtract } from "./combine.js";
import { hasCuts, othersOf } from "./division.js";
import { splitByLine } from "./line.js";
import { inset, outset, widen } from "./offset.js";
import { bearingOfLongestEdge, splitIntoShares } from "./shares.js";

function piecesOf(shape, division) {
  const { tool, line, meters, isOutward } = division;
  const others = othersOf(division);
  if (tool === "split") return line.length < 2 ? [] : splitByLine(shape, line);
  if (tool === "offset") return (isOutward ? outset : inset)(shape, meters);
  if (tool === "widen") return widen(shape, meters);
  if (others.length === 0) return [];
  return tool === "merge" ? merge([shape, ...others]) : subtract(shape, others);
}

/**
 * The `pieces` that a division (see division.js) makes of `shape`, with the `plan` of any parallel cuts. There are none
 * while it is unfinished, or where a `refusal` gives the reason.
 */
export function solveDivision(shape, division) {
  try {
    if (!hasCuts(division)) return { pieces: piecesOf(shape, division) };
    const plan = { weights: division.weights, bearing: division.bearing ?? bearingOfLongestEdge(shape) };
    return { plan, pieces: splitIntoShares(shape, plan) };
  } catch (error) {
    return { pieces: [], refusal: error.reason ?? "failed" };
  }
}
