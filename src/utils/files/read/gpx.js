import { FIELDS } from "../fields.js";
import { toNumber } from "./numbers.js";

const FEATURES = new Set(["trk", "rte", "wpt"]);
const TEXTS = new Set(["name", "desc", "cmt"]);

// Some loggers write their owner's decimal comma.
const degrees = (text) => toNumber(text?.replace(",", "."));

// GPX has no areas. Our own exports mark a track as one: its first segment is the outline, and the rest are holes.
function withOwnArea(feature) {
  const isArea = feature.attributes.some(([key, value]) => key === "kind" && ["area", "circle"].includes(value));
  if (!isArea || feature.parts.length === 0) return feature;
  const [points, ...holes] = feature.parts.map((part) => part.points);
  return { ...feature, parts: [{ kind: "area", points, holes }] };
}

export function createGpxReader(emit) {
  let feature, points;

  function startLine() {
    points = [];
    feature.parts.push({ kind: "distance", points });
  }

  return {
    open(name, attributes, parent) {
      if (name === "trkpt" || name === "rtept") {
        if (!feature) return false;
        if (!points) startLine();
        points.push({ lat: degrees(attributes.lat), lng: degrees(attributes.lon) });
      } else if (name === "trkseg") points = null;
      else if (FEATURES.has(name) && !feature) {
        feature = { parts: name === "wpt" ? [{ kind: "point" }] : [], attributes: [] };
        points = null;
      } else if (feature)
        return parent === "extensions" ? FIELDS.includes(name) : FEATURES.has(parent) && TEXTS.has(name);
      return false;
    },
    close(name, text, parent) {
      if (text !== "") {
        if (parent === "extensions") feature.attributes.push([name, text]);
        else if (name === "name") feature.name = text;
        else if (name === "desc" || !feature.description) feature.description = text;
      } else if (parent === "gpx" && FEATURES.has(name)) {
        emit({ feature: withOwnArea(feature) });
        feature = null;
      }
    },
  };
}
