import { writeCsv } from "./csv.js";
import { writeGeoJson } from "./geojson.js";
import { writeGpx } from "./gpx.js";
import { writeKml } from "./kml.js";

/** By file extension. `write(measurements)` gives the file's text. */
export const FORMATS = {
  kml: { mimeType: "application/vnd.google-earth.kml+xml", write: writeKml },
  geojson: { mimeType: "application/geo+json", write: writeGeoJson },
  gpx: { mimeType: "application/gpx+xml", write: writeGpx },
  csv: { mimeType: "text/csv", write: writeCsv },
};
