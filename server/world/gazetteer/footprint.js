// The ground of an area as a coarse grid, so that testing a point takes the same time for any shape.
// As text: south, west, and a cell's height and width, in hundredths of a degree; then each row's runs, as pairs of letters.
const FIRST_LETTER = "A".charCodeAt(0);
export const MAX_CELLS = 56;

/** `rows` hold a boolean for each cell, from the south-west. */
export function writeFootprint({ south, west, height, width }, rows) {
  const edgesOf = (row) =>
    [...row, false].flatMap((isIn, column) => (isIn === Boolean(row[column - 1]) ? [] : FIRST_LETTER + column));
  const head = [south, west, height, width].map((degrees) => Math.round(degrees * 100));
  return [...head, ...rows.map((row) => String.fromCharCode(...edgesOf(row)))].join(" ");
}

/** Gives `covers(lat, lng)`. */
export function readFootprint(text) {
  const parts = text.split(" ");
  const [south, west, height, width] = parts.splice(0, 4).map((hundredths) => hundredths / 100);
  const cells = new Uint8Array(parts.length * MAX_CELLS);
  for (const [row, edges] of parts.entries()) {
    const cellAt = (edge) => row * MAX_CELLS + edges.charCodeAt(edge) - FIRST_LETTER;
    for (let edge = 0; edge < edges.length; edge += 2) cells.fill(1, cellAt(edge), cellAt(edge + 1));
  }
  return function covers(lat, lng) {
    const row = Math.floor((lat - south) / height);
    const column = Math.floor((lng < west ? lng + 360 - west : lng - west) / width);
    return row >= 0 && row < parts.length && column < MAX_CELLS && cells[row * MAX_CELLS + column] === 1;
  };
}
