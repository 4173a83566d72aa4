import { isomorphicDecode } from "@exodus/bytes/encoding-lite.js";
import { FileRefusal } from "../refusal.js";
import { readCsv } from "./csv.js";
import { readGeoJson } from "./geojson.js";
import { readXml } from "./xml.js";

/** Chooses a reader by content: mail programs and phones rename files freely. */
export function readDocument(bytes) {
  // Without a byte-order mark and UTF-16's zero bytes, every format's opening is plain ASCII.
  const opening = isomorphicDecode(bytes.subarray(0, 4096)).replace(/[^!-~]+/g, "");
  if (opening === "" && bytes.length <= 4096) throw new FileRefusal("empty");
  if (opening.startsWith("<")) return readXml(bytes);
  if (/^[[{]/.test(opening)) return readGeoJson(bytes);
  if (/wkt/i.test(opening) && !opening.startsWith("SQLite")) return readCsv(bytes);
  throw new FileRefusal("unknownFormat");
}
