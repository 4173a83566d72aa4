// What `measure --split` and `measure --inset` make of the shapes in a file.
import { randomUUID } from "node:crypto";
import { UserError } from "../server/UserError.js";
import { bearingOfLongestEdge, inset, splitIntoShares } from "../src/utils/divide/geometry.js";
import { heritageOf, MAX_SHARES, namePieces } from "../src/utils/divide/pieces.js";
import { DivideRefusal } from "../src/utils/divide/refusal.js";
import { kindOf } from "../src/utils/geo/shape.js";
import { createMeasurement } from "../src/utils/measurements/measurement.js";

const REFUSALS = {
  line: "a line has no area; --areas measures the ground that it goes round",
  noGround: "it encloses no ground",
  nothingLeft: "no part of it lies that far from its edges",
  tooLarge: "it spans more than 8,000 km",
};

function splitTool(text) {
  const count = Number(text);
  if (!Number.isInteger(count) || count < 1 || count > MAX_SHARES)
    throw new UserError(`--split takes a whole number from 1 to ${MAX_SHARES}, not "${text}".`);
  return (shape) => splitIntoShares(shape, { weights: Array(count).fill(1), bearing: bearingOfLongestEdge(shape) });
}

function insetTool(text) {
  const meters = /^\d+,\d{1,2}$/.test(text) ? Number(text.replace(",", ".")) : Number(text);
  if (!(meters > 0 && meters < Infinity))
    throw new UserError(`--inset takes a number of meters above 0, such as 2.5, not "${text}".`);
  return (shape) => inset(shape, meters).filter(({ role }) => role === "inner");
}

function piecesOf(source, tool) {
  if (!kindOf(source).hasArea) throw new DivideRefusal("line");
  return namePieces(tool(source), source.name).map((piece) => ({
    ...createMeasurement({ ...heritageOf(source), ...piece, id: randomUUID() }),
    ...(piece.share && { share: piece.share }),
  }));
}

/** The pieces of `measurements` under the option `split` or `inset`, and the shapes that gave none. */
export function divide(measurements, options) {
  const tool = options.split === undefined ? insetTool(options.inset) : splitTool(options.split);
  const skipped = [];
  const pieces = measurements.flatMap((source) => {
    try {
      return piecesOf(source, tool);
    } catch (error) {
      if (!(error instanceof DivideRefusal)) throw error;
      skipped.push({ name: source.name, reason: REFUSALS[error.reason] });
      return [];
    }
  });
  if (pieces.length === 0) throw new UserError(`No shape gives a result. The first: ${skipped[0].reason}.`);
  return { measurements: pieces, skipped };
}
