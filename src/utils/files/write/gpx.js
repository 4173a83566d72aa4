import { attributesOf, fieldsOf } from "../fields.js";
import { degreesText, linesOf } from "./rings.js";
import { element, quoted, XML_HEADER } from "./xmlText.js";

const ROOT =
  '<gpx version="1.1" creator="Map Explorer" xmlns="http://www.topografix.com/GPX/1/1" xmlns:mx="urn:map-explorer:gpx:1">';

const trackPoint = ({ lat, lng }) => `<trkpt lat="${degreesText(lat)}" lon="${degreesText(lng)}"/>`;

// GPX has only lines, so each ring is one closed segment, and the extensions say what it was.
function track(measurement) {
  const fields = Object.entries(fieldsOf(measurement)).map(([key, value]) => element(`mx:${key}`, value));
  const attributes = attributesOf(measurement).map(([key, text]) =>
    element("mx:attribute", text, ` name=${quoted(key)}`),
  );
  return [
    `<trk>${element("name", measurement.name)}${element("desc", measurement.notes)}`,
    `<extensions>${[...fields, ...attributes].join("")}</extensions>`,
    ...linesOf(measurement).map((line) => `<trkseg>\n${line.map(trackPoint).join("\n")}\n</trkseg>`),
    "</trk>",
  ].join("\n");
}

export const writeGpx = (measurements) => [XML_HEADER, ROOT, ...measurements.map(track), "</gpx>\n"].join("\n");
