// The attributes of a Shapefile: a dBASE table, with one row of fixed width for each record.
import { isomorphicDecode } from "@exodus/bytes/encoding.js";
import { guessEncoding } from "../text.js";
import { declaredEncoding, decoderOf } from "./codePages.js";
import { refuseUnless, viewOf } from "./shp.js";

const BLOCK_BYTES = 32;
const HEADER_END = 0x0d;
const MAX_SAMPLE_BYTES = 2 ** 16;
// Our own files carry a text of over 254 bytes on in further columns.
const CONTINUATION = /__\d+$/;

const FORMS = {
  N: (text) => (text.startsWith("*") ? "" : text.replace(/(\.\d*?)0+$/, "$1").replace(/\.$/, "")),
  F: (text) => (Number.isFinite(Number(text || NaN)) ? String(Number(text)) : FORMS.N(text)),
  D: (text) => (/^0*$/.test(text) ? "" : text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")),
  L: (text) => (/^[ty]/i.test(text) ? "true" : /^[fn]/i.test(text) ? "false" : ""),
  C: (text) => text,
};

function fieldsOf(bytes, headerBytes) {
  const fields = [];
  for (
    let at = BLOCK_BYTES, start = 1;
    at + BLOCK_BYTES <= headerBytes && bytes[at] !== HEADER_END;
    at += BLOCK_BYTES
  ) {
    const form = FORMS[String.fromCharCode(bytes[at + 11])];
    fields.push({ nameAt: at, form, start, end: (start += bytes[at + 16]) });
  }
  return fields;
}

/** Reads cells as trimmed text. Most are plain ASCII, and need no decoder. */
function cellReader(bytes, findEncoding) {
  let decode;
  return (start, end) => {
    const cell = isomorphicDecode(bytes.subarray(start, end));
    if (!/[^ -~]/.test(cell)) return cell.trim();
    const length = `${cell}\0`.indexOf("\0");
    if (!/[\x80-\xff]/.test(cell)) return cell.slice(0, length).trim();
    decode ??= decoderOf(findEncoding());
    return decode(bytes.subarray(start, start + cell.slice(0, length).replace(/ +$/, "").length)).trim();
  };
}

/** The cells beyond ASCII, a line each, for a guess at their encoding. A full cell may end in half a letter. */
function sampleOf(bytes, rows, fields) {
  const cellsOf = (row) => fields.map(({ start, end }) => [row + start, row + end]);
  const whole = [];
  const full = [];
  const take = ([start, end]) => {
    const text = isomorphicDecode(bytes.subarray(start, end));
    const words = text.split("\0")[0].trim();
    if (/[\x80-\xff]/.test(words)) (/[\x80-\xff]$/.test(text) ? full : whole).push(words);
  };
  for (const { nameAt } of fields) take([nameAt, nameAt + 10]);
  for (let row = rows.first; row < rows.end && whole.length + full.length < 400; row += rows.width) {
    if (/[\x80-\xff]/.test(isomorphicDecode(bytes.subarray(row, row + rows.width)))) cellsOf(row).forEach(take);
  }
  const text = `${(whole.length > 0 ? whole : full).join("\n").slice(0, MAX_SAMPLE_BYTES)}\n`;
  return Uint8Array.from(text, (letter) => letter.charCodeAt(0));
}

/** Gives the `count` of rows, and `attributesOf(index)`: its [key, text] pairs, or null for a deleted row. */
export function openDbf(bytes, cpg) {
  refuseUnless(bytes.length >= BLOCK_BYTES);
  const view = viewOf(bytes);
  const [count, first, width] = [view.getUint32(4, true), view.getUint16(8, true), view.getUint16(10, true)];
  const rows = { first, width, end: first + count * width };
  refuseUnless(rows.end <= bytes.length);
  const allFields = fieldsOf(bytes, first);
  refuseUnless(allFields.every(({ end }) => end <= width));
  const fields = allFields.filter(({ form, start, end }) => form && end > start);
  const cellAt = cellReader(
    bytes,
    () => declaredEncoding(cpg, bytes[29]) ?? guessEncoding(sampleOf(bytes, rows, fields)),
  );
  for (const [index, field] of fields.entries()) {
    field.key = cellAt(field.nameAt, field.nameAt + 11);
    field.isContinuation = CONTINUATION.test(field.key) && fields[index - 1]?.end - fields[index - 1]?.start > 200;
  }

  function attributesOf(index) {
    const row = first + index * width;
    if (bytes[row] === 0x2a) return null;
    const pairs = [];
    for (const { key, form, start, end, isContinuation } of fields) {
      const text = form(cellAt(row + start, row + end));
      if (isContinuation) pairs[pairs.length - 1][1] += text;
      else pairs.push([key, text]);
    }
    return pairs;
  }
  return { count, attributesOf };
}
