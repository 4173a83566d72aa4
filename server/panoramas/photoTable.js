import path from "node:path";
import { parseDecimal, parsePosition } from "../../src/utils/tables/cells.js";
import { readTable } from "../tables/readTable.js";
import { readText } from "../tables/readText.js";
import { UserError } from "../UserError.js";

export const PHOTO_ENDING = /\.(jpe?g|png|webp|tiff?)$/i;
const MAX_TABLE_MB = 20;

const COLUMNS = {
  file: ["file", "filename", "photo", "image", "name"],
  lat: ["lat", "latitude"],
  lng: ["lng", "lon", "long", "longitude"],
  heading: ["heading", "direction", "bearing", "azimuth"],
  credit: ["credit", "author", "copyright"],
};

// People type a name in any case, with either slash, and often without its extension.
const spelling = (name) => name.normalize("NFKC").toLowerCase().replaceAll("\\", "/");
const stemOf = (name) => spelling(name).replace(PHOTO_ENDING, "");

function photoNamed(name, { row, file }, photosByStem) {
  const alike = photosByStem.get(stemOf(name)) ?? [];
  const photo = alike.find((other) => other === name) ?? alike.find((other) => spelling(other) === spelling(name));
  if (photo || alike.length === 1) return photo ?? alike[0];
  const fault = alike.length > 0 ? `which may be ${alike.join(" or ")}` : "and there is no such photo beside it";
  throw new UserError(`Row ${row} names "${file}", ${fault}.`);
}

function degreesIn(row, column, limit) {
  const value = parseDecimal(row[column]);
  if (Math.abs(value) <= limit) return value;
  throw new UserError(
    `Row ${row.row}: ${column} must be a number of degrees from -${limit} to ${limit}, not "${row[column] ?? ""}".`,
  );
}

// Where the two cells make no position, reading them one by one names the bad one.
const positionIn = (row) => parsePosition(row) ?? { lat: degreesIn(row, "lat", 90), lng: degreesIn(row, "lng", 180) };

const overridesIn = (row) => ({
  ...((row.lat || row.lng) && { position: positionIn(row) }),
  ...(row.heading && { heading: degreesIn(row, "heading", 360) }),
  ...(row.credit && { credit: row.credit }),
});

// A row of units, or a note, names no photo and holds no number.
const isAboutPhoto = ({ file, lat, lng, heading }) => file || /\p{Nd}/u.test([lat, lng, heading].join(""));

/** What the CSV or TSV tables among `files` say of each of `photos`, by its path. A table names photos beside it. */
export function readPhotoTables(folder, files, photos) {
  const photosByStem = new Map();
  for (const photo of photos) photosByStem.set(stemOf(photo), [...(photosByStem.get(stemOf(photo)) ?? []), photo]);
  const overrides = new Map();
  for (const table of files.filter((file) => /\.[ct]sv$/i.test(file))) {
    try {
      const rows = readTable(readText(path.join(folder, table), MAX_TABLE_MB), COLUMNS, ["file"]);
      for (const row of rows.filter(isAboutPhoto)) {
        const photo = photoNamed(path.join(path.dirname(table), row.file), row, photosByStem);
        if (overrides.has(photo)) throw new UserError(`Row ${row.row} names "${row.file}" a second time.`);
        overrides.set(photo, overridesIn(row));
      }
    } catch (error) {
      throw error instanceof UserError ? new UserError(`${table}: ${error.message}`) : error;
    }
  }
  return overrides;
}
