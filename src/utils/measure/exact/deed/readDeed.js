// Reads a deed's calls, each a bearing and a distance, from its prose or from a table.
import { findBearing, QUADRANT } from "./bearings.js";
import { findDistance, statedUnit, unitIn } from "./distances.js";
import { isClosed, walkCalls } from "./traverse.js";
import { plainWording } from "./wording.js";

export const MAX_CALLS = 500;
const LONGEST_TEXT = 100_000;
const LONGEST_PHRASE = 3000;
const LONGEST_CALL_M = 100_000;

const THENCE = /\b(?:th[ea]nce|then|th\.|deste,? segue|da[ií],? segue|de all[ií])(?![a-z])[, ]*/;
const BEGINNING = /\b(?:(?:point|place) of beginning|the beginning|p\.?o\.?b\b|point of commencement)/;
// What follows describes a witness tree, a marker or the acreage, and may have bearings of its own.
const ASIDE = /\b(?:from which|whence|from whence|containing|said point|which point|being)\b.*/;
const ROW_LABEL =
  /^(?:(?:l|line|call|course|leg) ?\d+[.:)]?|\d+[):]|\d+\.(?= )|[a-z]?\d+ ?(?:-|to) ?[a-z]?\d+(?=[ ,;:])|\d+(?=[ ,;]+(?:[ns]\b|[ns]\d|\d+ ?°)))[ ,;:]*/;

// In prose, a further bearing starts a call only after a semicolon, or in a list of "the following courses".
const [ANY_CALL, AFTER_SEMICOLON] = [QUADRANT.source, String.raw`(?<=; (?:and )?)${QUADRANT.source}`].map(
  (own) => new RegExp(own, "g"),
);
const COURSES = /\b(?:courses|calls|as follows)\b/;

/** `text` cut before each match of `start` that follows a bearing. */
function splitCalls(text, start) {
  const first = text.search(QUADRANT);
  const cuts = [0, ...[...text.matchAll(start)].map(({ index }) => index).filter((index) => index > first)];
  return cuts.map((cut, number) => text.slice(cut, cuts[number + 1]));
}

const splitPhrase = (phrase) =>
  splitCalls(phrase, COURSES.test(phrase) && !/\bchord\b/.test(phrase) ? ANY_CALL : AFTER_SEMICOLON);

const splitRow = (row) =>
  splitCalls(row.replace(ROW_LABEL, ""), ANY_CALL).flatMap((part) =>
    part.split(/(?<=\d[^°]*)[;,] (?=\d[\d.]* ?°|az|(?:north|east|south|west) \d)/),
  );

function phrasesOf(text) {
  const prose = plainWording(text);
  if (THENCE.test(prose)) {
    const [opening, ...phrases] = prose.split(THENCE);
    // The opening says where the start lies, unless it is a call itself.
    const isCall =
      findBearing(opening)?.before === "" ||
      /\b(?:run|running|runs)\b/.test(opening.slice(0, opening.search(QUADRANT)).slice(-12));
    return (isCall && findBearing(opening) ? [opening, ...phrases] : phrases).flatMap(splitPhrase);
  }
  const rows = text
    .split(/[\n\r]+/)
    .map(plainWording)
    .filter((row) => /\d/.test(row))
    .flatMap(splitRow);
  // A title may hold a lot's number.
  const first = rows.findIndex((row) => findBearing(row) || !/^[a-z]{3}/.test(row));
  return rows.slice(Math.max(0, first));
}

const after = (text, pattern) => text.split(pattern).slice(1).join(" ");

/** A curve is read by its chord, and bulges by its radius. */
function readCurve(phrase, style) {
  const chord = after(phrase, /\bchord\b/);
  const found = findBearing(chord.trim());
  const lengthIn = (text) => findDistance(text, style)?.value;
  const meters = found && (lengthIn(found.after) ?? lengthIn(found.before));
  const radiusM = lengthIn(after(phrase, /\bradius\b/));
  const hand = /\b(?:(right|clockwise)|left|counter-?clockwise)\b(?![ -]of[ -]way)/.exec(phrase);
  if (!(found?.bearing >= 0 && meters > 0 && radiusM >= 0.4999 * meters && hand)) return { problem: "curve" };
  const isMajor = lengthIn(after(phrase, /\b(?:arc (?:length|distance)|length of)\b/)) > Math.PI * radiusM;
  return { bearing: found.bearing, meters, curve: { radiusM, isRight: Boolean(hand[1]), isMajor } };
}

const UP_TO_CURVE = /\bto (?:a|an|the) (?:point|beginning) o[fn] (?:a |an |the )?(?:[a-z-]+ )?(?:curv|arc).*/;
const CURVE = /\b(?:curve|arc)\b.*\b(?:radius|chord)\b|\bradius\b.*\b(?:arc|chord)\b/;
// Where a call ends, its marker may have a size.
const END_MARKER = /\bto (?:a|an|the) (?!.*\b(?:in all|total|distance of)\b).*/;

function readCall(phrase, style) {
  const line = phrase.replace(UP_TO_CURVE, "");
  if (CURVE.test(line)) return readCurve(line, style);
  const [own] = line.split(ASIDE);
  // "Being" may also come before the call itself, as in "along the fence, being N 5° E".
  const found = findBearing(own) ?? (/\bbears?\b/.test(line) ? null : findBearing(line));
  if (!(found?.bearing >= 0)) return { problem: "bearing" };
  const lengthAfter = findDistance(found.after.replace(END_MARKER, "to "), style);
  const { value, error } = lengthAfter ?? findDistance(found.before, style) ?? findDistance(found.after, style) ?? {};
  if (error === "ambiguous") return { problem: "ambiguous" };
  return value > 0 && value <= LONGEST_CALL_M ? { bearing: found.bearing, meters: value } : { problem: "distance" };
}

function decimalMarkIn(text) {
  const marks = [".", ","].filter((mark) => new RegExp(String.raw`\d[${mark}]\d\d?(?![\d.,])`).test(text));
  return marks.length === 1 ? marks[0] : null;
}

/**
 * Gives the boundary's `calls` ({ bearing, meters, curve }) and the `ties` that lead to it from a point of commencement.
 * Or else a `problem`: "tooMany", "twoTracts", or "bearing", "distance", "ambiguous" or "curve" with the `number` and
 * `phrase` of the call. Numbers alone are in the unit that the deed states or uses, or else in the user's `unit`.
 */
export function readDeed(text, { unit, decimalMark }) {
  const phrases = text.length > LONGEST_TEXT ? null : phrasesOf(text);
  if (!phrases || phrases.length > MAX_CALLS || phrases.some(({ length }) => length > LONGEST_PHRASE))
    return { problem: "tooMany" };
  const units = phrases.map((phrase) => unitIn(findBearing(phrase)?.after ?? ""));
  const style = {
    unit: statedUnit(text) ?? units.find(Boolean) ?? unit,
    decimalMark: decimalMarkIn(text) ?? decimalMark,
  };
  let [ties, calls] = [[], []];
  for (const [index, phrase] of phrases.entries()) {
    const isLast = index === phrases.length - 1;
    const { problem, ...call } = readCall(phrase, style);
    // "Thence to the point of beginning" is the edge that closes the shape.
    if (problem === "bearing" && isLast && BEGINNING.test(phrase) && !phrase.includes("°")) break;
    if (problem) return { problem, number: index + 1, phrase };
    calls.push(call);
    if (isLast || !BEGINNING.test(phrase.replace(/the beginning of/g, ""))) continue;
    if (isClosed(walkCalls(calls)) || ties.length > 0) return { problem: "twoTracts" };
    [ties, calls] = [calls, []];
  }
  return { ties, calls };
}
