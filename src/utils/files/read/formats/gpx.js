import { FIELDS, statedKind } from "../../fields.js";
import { refuseTooMany } from "../../refusal.js";

const FEATURES = new Set(["trk", "rte", "wpt"]);
// Garmin keeps the road between two points of a route as `rpt` points, inside the first.
const POINTS = new Set(["trkpt", "rtept", "rpt"]);
const TEXTS = new Set(["name", "desc", "cmt"]);

// Some loggers write their owner's decimal comma.
const positionOf = ({ lon, lat }) => [lon?.replace(",", "."), lat?.replace(",", ".")];

// GPX has no areas. Our own exports mark a track as one, whose segments are its rings.
function withOwnKind(feature) {
  const kind = statedKind(feature.attributes.find(([key]) => key === "kind")?.[1]);
  if (!kind || feature.parts.length === 0 || feature.parts[0].type !== "line") return feature;
  const lines = feature.parts.map(({ positions }) => positions);
  const parts = kind.hasArea
    ? [{ type: "polygon", rings: lines }]
    : lines.map((positions) => ({ type: "line", positions }));
  return { ...feature, parts };
}

export function createGpxReader(emit) {
  let feature, positions, attributeName;

  function addPoint(attributes) {
    if (!positions) refuseTooMany(feature.parts.push({ type: "line", positions: (positions = []), isRecorded: true }));
    positions.push(positionOf(attributes));
  }

  return {
    open(name, attributes, parent) {
      if (POINTS.has(name)) {
        if (feature) addPoint(attributes);
      } else if (name === "trkseg") positions = null;
      else if (FEATURES.has(name) && !feature) {
        feature = {
          parts: name === "wpt" ? [{ type: "point", position: positionOf(attributes) }] : [],
          attributes: [],
        };
        positions = null;
      } else if (feature && parent === "extensions") {
        attributeName = name === "attribute" ? attributes.name : FIELDS.includes(name) && name;
        return Boolean(attributeName);
      } else if (feature) return FEATURES.has(parent) && TEXTS.has(name);
      return false;
    },
    close(name, text, parent) {
      if (text !== "") {
        if (parent === "extensions") feature.attributes.push([attributeName, text]);
        else if (name === "name") feature.name = text;
        else if (name === "desc" || !feature.description) feature.description = text;
      } else if (parent === "gpx" && FEATURES.has(name)) {
        emit({ feature: withOwnKind(feature) });
        feature = null;
      }
    },
  };
}
