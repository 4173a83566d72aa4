// A spreadsheet runs a cell that starts like a formula, and turns a parcel number such as "12/3" or "007" into a date
// or another number. A leading apostrophe keeps each as text, so text that starts with one needs a second.
const NOT_PLAIN_TEXT = /^(?:\s*[=+\-@＝＋－＠]|['\t\r\n]|\s*\d[\d\s.,/:%e-]*$)/i;

export const guardCell = (text) => (NOT_PLAIN_TEXT.test(text) ? `'${text}` : text);

export const unguardCell = (cell) =>
  cell.startsWith("'") && NOT_PLAIN_TEXT.test(cell.slice(1)) ? cell.slice(1) : cell;
