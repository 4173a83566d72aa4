import { strToU8 } from "fflate";
import { FileRefusal } from "../../refusal.js";

const BLOCK_BYTES = 32;
const MAX_NAME_BYTES = 10;
const MAX_CELL_BYTES = 254;
const MAX_FIELDS = 2046;
const MAX_ROW_BYTES = 65_535;
const SPACE = 0x20;

const isWithinLetter = (byte) => byte >> 6 === 2;

/** UTF-8 text in pieces that fit a cell. Readers trim a cell, so a cut avoids spaces as it does the middle of a letter. */
function piecesOf(text) {
  const pieces = [];
  let rest = strToU8(text);
  while (rest.length > MAX_CELL_BYTES) {
    let cut = MAX_CELL_BYTES;
    while (isWithinLetter(rest[cut]) || (cut > 210 && (rest[cut] <= SPACE || rest[cut - 1] <= SPACE))) cut--;
    pieces.push(rest.subarray(0, cut));
    rest = rest.subarray(cut);
  }
  return [...pieces, rest];
}

/** Gives each key a name of ten bytes that no other field has. */
function createNamer() {
  const taken = new Set();
  return (key, ending = "") => {
    for (let number = 1; ; number++) {
      const tail = (number > 1 ? `_${number}` : "") + ending;
      const letters = [...key.replace(/\p{Cc}/gu, "_")].slice(0, MAX_NAME_BYTES);
      while (letters.length > 0 && strToU8(letters.join("") + tail).length > MAX_NAME_BYTES) letters.pop();
      const name = letters.join("").trim() + tail;
      if (!taken.has(name.toLowerCase())) {
        taken.add(name.toLowerCase());
        return strToU8(name);
      }
    }
  };
}

function fieldsOf({ key, values, decimals }, nameOf) {
  if (decimals !== undefined) {
    const cells = values.map((value) => strToU8(value?.toFixed(decimals) ?? ""));
    return [{ name: nameOf(key), type: "N", decimals, cells }];
  }
  const rows = values.map((value) => piecesOf(value ?? ""));
  const length = rows.reduce((most, pieces) => Math.max(most, pieces.length), 1);
  return Array.from({ length }, (_, index) => ({
    name: nameOf(key, index > 0 ? `__${index + 1}` : ""),
    type: "C",
    cells: rows.map((pieces) => pieces[index] ?? []),
  }));
}

/** A dBASE III table in UTF-8. A column is `{ key, values }`, with `decimals` where it holds numbers. */
export function writeDbf(columns) {
  const nameOf = createNamer();
  const fields = columns.flatMap((column) => fieldsOf(column, nameOf));
  for (const field of fields) {
    field.width = field.cells.reduce((most, cell) => Math.max(most, cell.length), (field.decimals ?? -1) + 2);
  }
  const count = columns[0].values.length;
  const headerBytes = BLOCK_BYTES * (fields.length + 1) + 1;
  const rowBytes = fields.reduce((sum, { width }) => sum + width, 1);
  if (fields.length > MAX_FIELDS || rowBytes > MAX_ROW_BYTES) throw new FileRefusal("tooMuchText");

  const bytes = new Uint8Array(headerBytes + count * rowBytes + 1).fill(SPACE, headerBytes);
  const view = new DataView(bytes.buffer);
  const today = new Date();
  bytes.set([3, today.getFullYear() - 1900, today.getMonth() + 1, today.getDate()]);
  view.setUint32(4, count, true);
  view.setUint16(8, headerBytes, true);
  view.setUint16(10, rowBytes, true);
  let start = headerBytes + 1;
  fields.forEach(({ name, type, decimals = 0, cells, width }, index) => {
    const at = BLOCK_BYTES * (index + 1);
    bytes.set(name, at);
    bytes.set([type.charCodeAt(0), 0, 0, 0, 0, width, decimals], at + 11);
    cells.forEach((cell, row) => bytes.set(cell, start + row * rowBytes + (type === "N" ? width - cell.length : 0)));
    start += width;
  });
  bytes[headerBytes - 1] = 0x0d;
  bytes[bytes.length - 1] = 0x1a;
  return bytes;
}
