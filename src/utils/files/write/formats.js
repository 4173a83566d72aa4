import { writeCorners } from "./corners.js";
import { writeCsv } from "./csv.js";
import { writeGeoJson } from "./geojson.js";
import { writeGpx } from "./gpx.js";
import { writeKml } from "./kml.js";
import { writeShapefile } from "./shapefile/writeShapefile.js";

const writePlan = async (...given) => (await import("../../plan/writePlan.js")).writePlan(...given);

/**
 * By the ending of a file's name. `write(measurements, { title, grid, points })` gives its text or bytes, or a promise
 * of them. A plan takes further options.
 */
export const FORMATS = {
  kml: { mimeType: "application/vnd.google-earth.kml+xml", write: writeKml },
  geojson: { mimeType: "application/geo+json", write: writeGeoJson },
  gpx: { mimeType: "application/gpx+xml", write: writeGpx },
  csv: { mimeType: "text/csv", write: writeCsv },
  zip: { mimeType: "application/zip", write: writeShapefile },
  "corners.csv": { mimeType: "text/csv", write: writeCorners },
  pdf: { mimeType: "application/pdf", write: writePlan },
};
