import { isomorphicDecode } from "@exodus/bytes/encoding.js";
import { zipSync } from "fflate";
import readExcelFile from "read-excel-file/universal";
import { tableInGrid } from "../../../tables/rows.js";
import { FileRefusal, MAX_FILE_MB, refuseAbove, refuseTooManyRows } from "../../refusal.js";
import { unzipFiles } from "../formats/unzip.js";
import { findMapHeader } from "./mapHeader.js";
import { readTable } from "./readTables.js";

const FILLED_CELL = / r="([A-Z]+)(\d+)"[^<>/]{0,99}>/g;

export const isWorkbook = (sizes) => sizes.has("xl/workbook.xml");

const dateText = (date) => date.toJSON()?.replace(/T00:00:00.000Z|\.000Z/, "") ?? "";
const cellText = (cell) => (cell instanceof Date ? dateText(cell) : String(cell ?? ""));

/** The library makes a cell for every place up to a sheet's last value, however far out that lies. */
function checkExtent({ bytes }) {
  let [width, height] = [0, 0];
  for (const [, letters, row] of isomorphicDecode(bytes).matchAll(FILLED_CELL)) {
    width = Math.max(
      width,
      [...letters].reduce((sum, letter) => 26 * sum + letter.charCodeAt(0) - 64, 0),
    );
    height = Math.max(height, Number(row));
  }
  refuseTooManyRows(height);
  refuseAbove(MAX_FILE_MB, width * height);
}

/** Reads each sheet of an .xlsx file that holds shapes or corners. */
export function* readWorkbook(bytes, sizes, unpacked) {
  const files = yield* unzipFiles(bytes, new Map([...sizes].filter(([name]) => /\.(xml|rels)$/.test(name))), unpacked);
  files.forEach(checkExtent);
  // The library would inflate with no limit, and in a worker, which phones lack. It gets the files uncompressed.
  const stored = zipSync(Object.fromEntries(files.map((file) => [file.name, file.bytes])), { level: 0 });
  let sheets;
  yield {
    pending: readExcelFile(stored).then(
      (found) => (sheets = found),
      () => Promise.reject(new FileRefusal("damaged")),
    ),
  };
  const tables = sheets.map(({ data }) =>
    tableInGrid(
      data.map((row) => row.map(cellText)),
      findMapHeader,
    ),
  );
  if (!tables.some(Boolean)) throw new FileRefusal("noColumns");
  for (const [index, table] of tables.entries()) {
    if (!table) continue;
    const items = [];
    for (const item of readTable(table)) {
      if (item.feature) items.push(item);
      yield {};
    }
    // A sheet for each plot gives the plot its name.
    const name = items.length === 1 && tables.filter(Boolean).length > 1 ? sheets[index].sheet : undefined;
    for (const { feature } of items) yield { feature: { ...feature, name: feature.name ?? name } };
  }
}
