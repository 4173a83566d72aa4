// Decides what can be searched for in each OpenStreetMap shape.
import { boxOf, positionInside } from "../regions/geometry.js";
import { CATEGORY_TAGS, everydayKind, namesOf, placeKind, roadKind, townKind } from "../regions/tags.js";

const OTHER_NAMES = ["alt_name", "short_name", "official_name", "int_name", "loc_name", "brand"];

const CLOSED_TO_PUBLIC = ["private", "no"];

const firstOf = (value) => value?.split(";")[0].trim() || undefined;

function identify({ tags, position, polygons, lines }) {
  if (roadKind(tags) && lines.length > 0) return { kind: "street", name: tags.name ?? firstOf(tags.ref) };
  if (townKind(tags) && position) return { kind: "town", name: tags.name };
  const kind = placeKind(tags);
  const use = everydayKind(tags);
  if (kind in CATEGORY_TAGS) return { kind, name: tags.name ?? tags.brand ?? tags.operator, uses: use && [use] };
  if (use && !CLOSED_TO_PUBLIC.includes(tags.access))
    return {
      kind: "place",
      name: tags.name ?? tags.brand,
      uses: use === "bank" && tags.atm === "yes" ? [use, "atm"] : [use],
    };
  if (kind && tags.name) return { kind: "place", name: tags.name };
  return tags["addr:housenumber"] && (position || polygons.length > 0) ? { kind: "address" } : {};
}

/** The place in a shape, if it holds one. Its `name` may be missing. */
export function placeOf(shape) {
  const { key, tags, position, polygons, lines } = shape;
  const outline = position ? [position] : (polygons[0]?.[0] ?? lines[0]);
  const { kind, name, uses } = outline ? identify(shape) : {};
  if (!kind) return undefined;
  const isArea = polygons.length > 0 && kind !== "street";
  const [lng, lat] = isArea ? positionInside(polygons[0]) : outline[Math.floor(outline.length / 2)];
  return {
    placeId: `osm:${key}`,
    kind,
    name,
    uses,
    lat,
    lng,
    box: boxOf(outline),
    otherNames: [...Object.values(namesOf(tags)).slice(1), ...OTHER_NAMES.map((other) => tags[other])].filter(Boolean),
    number: tags["addr:housenumber"],
    street: tags["addr:street"] ?? tags["addr:place"],
    postcode: firstOf(tags["addr:postcode"]),
    town: tags["addr:city"],
  };
}
