import { attributesOf, fieldsOf, withPoints } from "../fields.js";
import { degreesText, linesOf } from "./rings.js";
import { element, quoted, XML_HEADER } from "./xmlText.js";

const ROOT =
  '<gpx version="1.1" creator="Map Explorer" xmlns="http://www.topografix.com/GPX/1/1" xmlns:mx="urn:map-explorer:gpx:1">';

const placeOf = ({ lat, lng }) => `lat="${degreesText(lat)}" lon="${degreesText(lng)}"`;
const trackPoint = (point) => `<trkpt ${placeOf(point)}/>`;

function about(record) {
  const fields = Object.entries(fieldsOf(record)).map(([key, value]) => element(`mx:${key}`, value));
  const attributes = attributesOf(record).map(([key, text]) => element("mx:attribute", text, ` name=${quoted(key)}`));
  const extensions = `<extensions>${[...fields, ...attributes].join("")}</extensions>`;
  return `${element("name", record.name)}${element("desc", record.notes)}\n${extensions}`;
}

const waypoint = (record) => `<wpt ${placeOf(record.point)}>${about(record)}</wpt>`;

// GPX has only lines, so each ring is one closed segment, and the extensions say what it was.
function track(measurement) {
  const segments = linesOf(measurement).map((line) => `<trkseg>\n${line.map(trackPoint).join("\n")}\n</trkseg>`);
  return [`<trk>${about(measurement)}`, ...segments, "</trk>"].join("\n");
}

export const writeGpx = (measurements, { points } = {}) =>
  [XML_HEADER, ROOT, ...withPoints([], points).map(waypoint), ...measurements.map(track), "</gpx>\n"].join("\n");
