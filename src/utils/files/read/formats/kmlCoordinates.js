import { MAX_SHAPE_POINTS } from "../../refusal.js";

// Enough to tell that a ring is past the limit, without reading the rest.
const MAX_TUPLES = MAX_SHAPE_POINTS + 2;

/** Null unless each of the space-separated tuples is "longitude,latitude", with or without an altitude. */
function readTuples(text, mayBeBlank) {
  const positions = [];
  for (const tuple of text.split(/\s+/, MAX_TUPLES)) {
    const values = tuple.split(",", 5);
    const isBlank = mayBeBlank && values.length > 1 && !values[0] && !values[1];
    if ((!isBlank && (!values[0] || !values[1])) || values[3] || values[4]) return null;
    positions.push(values);
  }
  return positions;
}

// Only one altitude throughout tells a run of triples from a run of pairs, or from decimal commas.
function readRunOfTriples(text) {
  const values = text.split(/[\s,]+/, 3 * MAX_TUPLES).filter(Boolean);
  if (values.length < 6 || values.length % 3 !== 0 || !text.includes(".")) return null;
  const positions = [];
  for (let index = 0; index < values.length; index += 3) {
    if (values[index + 2] !== values[2]) return null;
    positions.push([values[index], values[index + 1]]);
  }
  return positions;
}

/** The positions in a <coordinates> element, also where spaces stand around its commas, or commas between its tuples. */
export function readKmlCoordinates(rawText) {
  const text = rawText.trim();
  if (text === "") return [];
  const tighten = () => text.replace(/\s+/g, " ").replace(/ ?, ?/g, ",");
  return readTuples(text, true) ?? readTuples(tighten()) ?? readRunOfTriples(text) ?? [["?", "?"]];
}
