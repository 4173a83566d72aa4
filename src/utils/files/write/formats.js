import { writeCorners } from "./corners.js";
import { writeCsv } from "./csv.js";
import { writeGeoJson } from "./geojson.js";
import { writeGpx } from "./gpx.js";
import { writeKml } from "./kml.js";
import { writeShapefile } from "./shapefile/writeShapefile.js";

/** By the ending of a file's name. `write(measurements, { title, grid })` gives its text or bytes, or a promise of them. */
export const FORMATS = {
  kml: { mimeType: "application/vnd.google-earth.kml+xml", write: writeKml },
  geojson: { mimeType: "application/geo+json", write: writeGeoJson },
  gpx: { mimeType: "application/gpx+xml", write: writeGpx },
  csv: { mimeType: "text/csv", write: writeCsv },
  zip: { mimeType: "application/zip", write: writeShapefile },
  "corners.csv": { mimeType: "text/csv", write: writeCorners },
};
