import path from "node:path";
import { parseDecimal, readTable } from "../tables/readTable.js";
import { readText } from "../tables/readText.js";
import { UserError } from "../UserError.js";

const MAX_TABLE_MB = 20;

const COLUMNS = {
  file: ["file", "filename", "photo", "image", "name"],
  lat: ["lat", "latitude"],
  lng: ["lng", "lon", "long", "longitude"],
  heading: ["heading", "direction", "bearing", "azimuth"],
  credit: ["credit", "author", "copyright"],
};

// People type a name in any case, with either slash, and often without its extension.
const keyOf = (name) =>
  name
    .normalize()
    .toLowerCase()
    .replaceAll("\\", "/")
    .replace(/\.(jpe?g|png|webp|tiff?)$/, "");

function degreesIn(row, column, limit) {
  const value = parseDecimal((row[column] ?? "").replace(/°$/, ""));
  if (Math.abs(value) <= limit) return value;
  throw new UserError(
    `Row ${row.row}: ${column} must be a number of degrees from -${limit} to ${limit}, not "${row[column] ?? ""}".`,
  );
}

const overridesIn = (row) => ({
  ...((row.lat || row.lng) && { position: { lat: degreesIn(row, "lat", 90), lng: degreesIn(row, "lng", 180) } }),
  ...(row.heading && { heading: degreesIn(row, "heading", 360) }),
  ...(row.credit && { credit: row.credit }),
});

/** What the CSV or TSV tables among `files` say of each of `photos`, by its path. A table names photos beside it. */
export function readPhotoTables(folder, files, photos) {
  const photoByKey = new Map(photos.map((photo) => [keyOf(photo), photo]));
  const overrides = new Map();
  for (const table of files.filter((file) => /\.[ct]sv$/i.test(file))) {
    try {
      for (const row of readTable(readText(path.join(folder, table), MAX_TABLE_MB), COLUMNS, ["file"])) {
        const photo = photoByKey.get(keyOf(path.join(path.dirname(table), row.file)));
        if (!photo) throw new UserError(`Row ${row.row} names "${row.file}", and there is no such photo beside it.`);
        if (overrides.has(photo)) throw new UserError(`Row ${row.row} names "${row.file}" a second time.`);
        overrides.set(photo, overridesIn(row));
      }
    } catch (error) {
      throw error instanceof UserError ? new UserError(`${table}: ${error.message}`) : error;
    }
  }
  return overrides;
}
