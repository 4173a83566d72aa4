import { refuseTooMany } from "../../refusal.js";
import { readKmlCoordinates } from "./kmlCoordinates.js";

const TEXTS = new Set(["name", "description", "coordinates", "coord", "value", "simpledata", "href"]);
const OVERLAYS = new Set(["groundoverlay", "screenoverlay", "photooverlay"]);

export function createKmlReader(emit) {
  // KML 2.1 lets a Schema declare its own kind of Placemark, as Google Earth does for an imported shapefile.
  const placemarkTags = new Set(["placemark"]);
  let feature, link, rings, track, position, attributeName;

  const addPart = (part) => refuseTooMany(feature.parts.push(part));

  function addCoordinates(text, parent) {
    const positions = readKmlCoordinates(text);
    if (parent === "point") [position] = positions;
    else if (rings) refuseTooMany(rings.push(positions));
    else if (parent === "linestring") addPart({ type: "line", positions });
    else if (parent === "linearring") addPart({ type: "line", positions, isRing: true });
  }

  function endPart(part) {
    addPart(part);
    rings = position = null;
  }

  function closeInPlacemark(name, text, parent) {
    if (name === "coordinates") addCoordinates(text, parent);
    else if (name === "coord" && text.trim() !== "") track?.push(text.trim().split(/[\s,]+/, 2));
    else if (name === "polygon" && rings) endPart({ type: "polygon", rings });
    else if (name === "track") endPart({ type: "line", positions: track ?? [], isRecorded: true });
    else if (name === "point" || name === "model") endPart({ type: "point", position });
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
      if (placemarkTags.has(name)) feature = { id: attributes.id, parts: [], attributes: [] };
      else if (name === "polygon") rings = [];
      else if (name === "track") track = [];
      else if (name === "data" || name === "simpledata") attributeName = attributes.name ?? "";
      else if (name === "networklink") link = { name: "", href: "" };
      else if (OVERLAYS.has(name)) emit({ leftOut: "overlays" });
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
