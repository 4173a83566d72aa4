// Android cannot read back a row over 2 MB, so a long record is cut into parts, and its own key names them.
import { newId } from "../app/ids";

// A UTF-16 unit takes at most three bytes.
const PART_LENGTH = 400_000;
const PART_KEY = /^part:(.+):[\w-]+:\d+$/;

const partKeys = (key, { stamp, count }) =>
  Array.from({ length: count }, (_, index) => `part:${key}:${stamp}:${index}`);

/** The key of the record that a part belongs to, or undefined for any other key. */
export const ownerOfPart = (key) => PART_KEY.exec(key)?.[1];

// JSON never holds a raw newline or tab, so they can stand for the text between coordinates: a third of a track.
const shorten = (json) => json.replace(/\},\{"lat":/g, "\n").replace(/,"lng":/g, "\t");
const lengthen = (text) => text.replace(/\n/g, '},{"lat":').replace(/\t/g, ',"lng":');

function cut(text) {
  const pieces = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PART_LENGTH;
    // Half an emoji does not survive the trip through UTF-8.
    if (text.codePointAt(end - 1) > 0xffff) end--;
    pieces.push(text.slice(start, end));
  }
  return pieces;
}

/** The [key, text] rows that store `data`. Parts take new keys each time, so the old version stays whole meanwhile. */
export function toRows(key, version, data) {
  const text = JSON.stringify({ version, data });
  if (text.length <= PART_LENGTH) return { head: [key, text], parts: [] };
  const pieces = cut(shorten(text));
  const parts = { stamp: newId(), count: pieces.length };
  return {
    head: [key, JSON.stringify({ version, parts })],
    parts: partKeys(key, parts).map((name, index) => [name, pieces[index]]),
  };
}

/** Reads a long record, given the `parts` that its own key holds. Resolves to its data and the keys that it uses. */
export async function readParts(rows, key, parts) {
  const keys = partKeys(key, parts);
  const pieces = await Promise.all(keys.map((name) => rows.getItem(name)));
  if (pieces.includes(null)) throw new Error(`A part of ${key} is missing`);
  return { data: JSON.parse(lengthen(pieces.join(""))).data, keys };
}
