import { kindOf } from "../../geo/shape.js";
import { attributesOf, fieldsOf, withPoints } from "../fields.js";
import { linesOf, pairsText } from "./rings.js";
import { element, escapeMarkup, quoted, XML_HEADER } from "./xmlText.js";

function geometry(shape) {
  if (shape.point) return `<Point><coordinates>${pairsText([shape.point], ",", " ")}</coordinates></Point>`;
  const lines = linesOf(shape).map((line) => `<coordinates>${pairsText(line, ",", " ")}</coordinates>`);
  if (!kindOf(shape).hasArea) return `<LineString><tessellate>1</tessellate>${lines[0]}</LineString>`;
  const boundaries = lines.map((line, index) => {
    const tag = index === 0 ? "outerBoundaryIs" : "innerBoundaryIs";
    return `<${tag}><LinearRing>${line}</LinearRing></${tag}>`;
  });
  return `<Polygon><tessellate>1</tessellate>${boundaries.join("")}</Polygon>`;
}

// Unstyled, Google Earth fills a field with solid white. KML writes a colour as opacity, blue, green, red.
function style(color) {
  const bgr = color.slice(1).toLowerCase().match(/../g).reverse().join("");
  const line = `<LineStyle><color>ff${bgr}</color><width>3</width></LineStyle>`;
  return `<Style>${line}<PolyStyle><color>40${bgr}</color></PolyStyle></Style>`;
}

function placemark(measurement) {
  const { name, notes, color } = measurement;
  const fields = Object.entries({ ...(notes && { notes }), ...fieldsOf(measurement) });
  const data = [...fields, ...attributesOf(measurement)].map(
    ([key, value]) => `<Data name=${quoted(key)}>${element("value", value)}</Data>`,
  );
  const parts = [
    element("name", name),
    // Viewers read a description as HTML, so it is escaped once for them and once for XML.
    element("description", escapeMarkup(notes).replaceAll("\n", "<br>")),
    color && style(color),
    `<ExtendedData>${data.join("")}</ExtendedData>`,
    geometry(measurement),
  ];
  return ["<Placemark>", ...parts.filter(Boolean), "</Placemark>"].join("\n");
}

/** Google Earth lists a group as a folder. */
function inFolders(records) {
  const byGroup = new Map(records.map(({ group }) => [group, []]));
  for (const record of records) byGroup.get(record.group).push(placemark(record));
  return [...byGroup].flatMap(([group, placemarks]) =>
    group ? [`<Folder>${element("name", group)}`, ...placemarks, "</Folder>"] : placemarks,
  );
}

/** A measurement may carry a `color`, as "#RRGGBB". */
export const writeKml = (measurements, { points } = {}) =>
  [
    XML_HEADER,
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    ...inFolders(withPoints(measurements, points)),
    "</Document></kml>\n",
  ].join("\n");
