import { isomorphicDecode } from "@exodus/bytes/encoding.js";
import { FileRefusal } from "../refusal.js";
import { readGeoJson } from "./formats/geojson.js";
import { isGzip, readGzip } from "./formats/gzip.js";
import { refuseOtherFormat } from "./formats/otherFormats.js";
import { readXml } from "./formats/xml.js";
import { isZip, readTogether, readZip } from "./formats/zip.js";
import { readLayer, refuseLoneSibling } from "./shapefile/layers.js";
import { isShp } from "./shapefile/shp.js";
import { readCsv } from "./tables/readTables.js";

// A KMZ in a zip, or a gzipped track in a zip, is two deep.
const MAX_PACKINGS = 2;

/**
 * Chooses a reader by content: mail programs and phones rename files freely. `packing` counts the archives around
 * `bytes`, and in `unpacked.bytes` all that the file has unpacked to.
 */
function readDocument(bytes, { depth, unpacked }) {
  const unpack = isZip(bytes) ? readZip : isGzip(bytes) ? readGzip : null;
  if (unpack && depth >= MAX_PACKINGS) throw new FileRefusal("unknownFormat");
  if (unpack) return unpack(bytes, unpacked, (inner) => readDocument(inner, { depth: depth + 1, unpacked }));
  if (isShp(bytes)) return readLayer({ shp: bytes });

  const start = isomorphicDecode(bytes.subarray(0, 4096));
  refuseOtherFormat(start);
  // Without a byte-order mark and UTF-16's zero bytes, XML and JSON open in plain ASCII.
  const opening = start.replace(/^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)|[\0- ]+/g, "");
  if (opening === "" && bytes.length <= 4096) throw new FileRefusal("empty");
  if (opening.startsWith("<")) return readXml(bytes);
  if (/^(\{|\[[[{\]])/.test(opening)) return readGeoJson(bytes);
  return readCsv(bytes);
}

/** Reads one file, or several `{ name, bytes }` as if they were in one zip. */
export function readPicked(files) {
  refuseLoneSibling(files.map(({ name }) => name));
  const unpacked = { bytes: 0 };
  const read = (bytes) => readDocument(bytes, { depth: 0, unpacked });
  return files.length === 1 ? read(files[0].bytes) : readTogether(files, read);
}
