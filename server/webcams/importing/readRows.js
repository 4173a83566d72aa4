import path from "node:path";
import { readTable } from "../../tables/readTable.js";
import { readText } from "../../tables/readText.js";
import { UserError } from "../../UserError.js";
import { ADDRESS_FIELDS, FIELDS } from "./fields.js";
import { jsonRows } from "./jsonRows.js";

const MAX_MEGABYTES = 100;
const ACCEPTED = "Add a camera list (JSON, GeoJSON, CSV or M3U), an .osm.pbf extract or a folder of 360° photos.";
const OTHER_FILES = [
  [/\.(xlsx?|ods|numbers)$/i, 'is a workbook. Save it as "CSV UTF-8", and add that.'],
  [/\.(kml|kmz|gpx)$/i, 'is a map file. Import it in the app, or run "map-explorer measure" on it.'],
  [/\.(jpe?g|png|webp|heic)$/i, "is a single picture. To add 360° photos, add the folder that holds them."],
  [/\.(osm|o5m)(\.\w+)?$/i, "is OpenStreetMap data in another format. Add the .osm.pbf version."],
  [/\.(zip|gz|bz2|xz|7z|tar)$/i, "is an archive. Unpack it, and add what is inside."],
  [/\.(pdf|docx?|mp4|mov|sqlite|shp)$/i, `is not a file that can be added. ${ACCEPTED}`],
];

/** The rows of a camera list in any of its formats, which are told apart by their content. */
export async function readRows(file, sourceName) {
  const name = path.basename(file);
  const [, advice] = OTHER_FILES.find(([ending]) => ending.test(name)) ?? [];
  if (advice) throw new UserError(`${name} ${advice}`);
  const text = readText(file, MAX_MEGABYTES);
  const start = text.trimStart();
  if (!start) throw new UserError(`${name} is empty.`);
  if (start.startsWith("<")) throw new UserError(`${name} is a web page or XML. ${ACCEPTED}`);
  if (/^#EXT(M3U|INF)/m.test(start)) return (await import("./playlistRows.js")).playlistRows(text);
  if (/json$/i.test(name) || (/^[[{]/.test(start) && !/\.[ct]sv$/i.test(name))) return jsonRows(text, sourceName);
  return readTable(text, { ...FIELDS, anyAddress: Object.keys(ADDRESS_FIELDS) }, ["anyAddress"]);
}
