import { readKmlCoordinates } from "./kmlCoordinates.js";
import { spacedPoint } from "./numbers.js";

const TEXTS = new Set(["name", "description", "coordinates", "coord", "value", "simpledata", "href"]);
const OVERLAYS = new Set(["groundoverlay", "screenoverlay", "photooverlay"]);

export function createKmlReader(emit) {
  // KML 2.1 lets a Schema declare its own kind of Placemark, as Google Earth does for an imported shapefile.
  const placemarkTags = new Set(["placemark"]);
  let feature, link, polygon, track, isInnerRing, attributeName;

  function addCoordinates(text, parent) {
    if (parent === "point") return;
    const points = readKmlCoordinates(text);
    if (polygon && isInnerRing) polygon.holes.push(points);
    else if (polygon) polygon.outers.push(points);
    else if (parent === "linestring") feature.parts.push({ kind: "distance", points });
    else if (parent === "linearring") feature.parts.push({ kind: "distance", points, isRing: true });
  }

  function endPolygon() {
    const [first = [], ...others] = polygon.outers;
    // Nothing says which of several outer rings a hole belongs to.
    if (others.length > 0 && polygon.holes.length > 0) feature.parts.push({ kind: "unreadable" });
    else for (const points of [first, ...others]) feature.parts.push({ kind: "area", points, holes: polygon.holes });
    polygon = null;
  }

  function closeInPlacemark(name, text, parent) {
    if (name === "coordinates") addCoordinates(text, parent);
    else if (name === "coord" && text.trim() !== "") track?.push(spacedPoint(text));
    else if (name === "innerboundaryis") isInnerRing = false;
    else if (name === "polygon" && polygon) endPolygon();
    else if (name === "track") feature.parts.push({ kind: "distance", points: track });
    else if (name === "point" || name === "model") feature.parts.push({ kind: "point" });
    else if (name === "simpledata" || (name === "value" && parent === "data")) {
      feature.attributes.push([attributeName, text]);
    } else if (name === "name" && placemarkTags.has(parent)) feature.name = text;
    else if (name === "description" && placemarkTags.has(parent)) feature.html = text;
    else if (placemarkTags.has(name)) {
      emit({ feature });
      feature = null;
    }
  }

  function closeInLink(name, text, parent) {
    if (name === "name" && parent === "networklink") link.name = text.trim();
    else if (name === "href" && (parent === "link" || parent === "url")) link.href = text.trim();
    else if (name === "networklink") {
      emit({ link });
      link = null;
    }
  }

  return {
    open(name, attributes) {
      if (placemarkTags.has(name)) feature = { parts: [], attributes: [] };
      else if (name === "polygon") polygon = { outers: [], holes: [] };
      else if (name === "innerboundaryis") isInnerRing = true;
      else if (name === "track") track = [];
      else if (name === "data" || name === "simpledata") attributeName = attributes.name ?? "";
      else if (name === "networklink") link = { name: "", href: "" };
      else if (OVERLAYS.has(name)) emit({ overlay: true });
      else if (name === "schema" && attributes.parent && attributes.name) {
        placemarkTags.add(attributes.name.toLowerCase());
      }
      return TEXTS.has(name);
    },
    close(name, text, parent) {
      if (feature) closeInPlacemark(name, text, parent);
      else if (link) closeInLink(name, text, parent);
    },
  };
}
