// Decides what the map draws for each OpenStreetMap shape, and from which zoom.
import { RADIANS } from "../../src/utils/math.js";
import { LENGTH_UNITS } from "../../src/utils/units/units.js";
import { positionInside, signedArea } from "../regions/geometry.js";
import { isSet, namesOf, placeKind, roadKind, tagTable, townKind } from "../regions/tags.js";

const groundKind = tagTable({
  pitch: "leisure=pitch,track,playground",
  park: "leisure=park,garden,golf_course landuse=recreation_ground,village_green,cemetery,grass,flowerbed",
  farmland: "landuse=farmland,allotments,greenhouse_horticulture,plant_nursery",
  orchard: "landuse=orchard,vineyard",
  meadow: "landuse=meadow natural=grassland",
  forest: "landuse=forest natural=wood",
  scrub: "natural=scrub,heath,fell",
  wetland: "natural=wetland,mud",
  sand: "natural=sand,beach",
  rock: "natural=bare_rock,scree,shingle landuse=quarry",
  ice: "natural=glacier",
  paved: "amenity=parking place=square aeroway=apron",
  institution: "amenity=school,college,university,hospital leisure=sports_centre,stadium",
  industrial: "landuse=industrial,commercial,retail,railway,construction,farmyard aeroway=aerodrome",
  residential: "landuse=residential",
});
const areaLayer = tagTable({
  buildings: "building=*",
  water: "natural=water waterway=riverbank,dock landuse=reservoir,basin leisure=swimming_pool",
  piers: "man_made=pier,breakwater",
});
const lineKind = tagTable({
  rail: "railway=rail,narrow_gauge,light_rail,tram,funicular",
  runway: "aeroway=runway",
  lift: "aerialway=cable_car,gondola,chair_lift,mixed_lift",
  river: "waterway=river,canal",
  stream: "waterway=stream,ditch,drain",
  barrier: "barrier=fence,wall,hedge,retaining_wall",
  border: "border=yes",
});

const LINE_LAYERS = { river: "waterways", stream: "waterways", barrier: "barriers", border: "borders" };
const LINE_ZOOMS = {
  ...{ motorway: 6, primary: 7, secondary: 9, minor: 12, service: 13, track: 13, path: 14 },
  ...{ rail: 10, runway: 10, lift: 13, river: 9, stream: 13, barrier: 15, border: 10 },
};
export const TOWN_ZOOMS = { city: 9, town: 9, village: 10, district: 13, hamlet: 13 };
export const PLACE_ZOOMS = {
  peak: 12,
  attraction: 14,
  park: 15,
  gas_station: 15,
  hotel: 16,
  restaurant: 16,
  water: 16,
  place: 17,
};
const FIRST_AREA_ZOOM = { buildings: 13, water: 6, piers: 13, ground: 8 };
const TILE_POINTS = 512;
const STOREY_M = 3;

/** The zoom, with its fraction, at which a ring covers as much as a square of `points` on a side. */
function zoomToFill(ring, points) {
  const squareDegrees = Math.abs(signedArea(ring)) / Math.cos(ring[0][1] * RADIANS);
  return Math.min(24, Math.log2((360 * points) / TILE_POINTS / Math.sqrt(squareDegrees)));
}

function heightOf(tags) {
  const stated = parseFloat(tags.height?.replace(",", ".")) * (/ft|'/.test(tags.height) ? LENGTH_UNITS.ft : 1);
  const height = stated || parseFloat(tags["building:levels"]) * STOREY_M;
  return height > 0 && height < 1000 ? Math.round(height * 10) / 10 : 2 * STOREY_M;
}

const isBuried = (tags) => tags.location === "underground" || tags.parking === "underground" || isSet(tags.tunnel);
const isSquare = (tags) => tags.highway && (tags.area === "yes" || tags.type === "multipolygon");

function* areasOf({ tags, polygons }) {
  const kind = isSquare(tags) ? "paved" : groundKind(tags);
  const layer = areaLayer(tags) ?? (kind && "ground");
  if (!layer || isBuried(tags)) return;
  for (const lines of polygons) {
    const seenFrom = zoomToFill(lines[0], 2);
    // Small areas are drawn last, so that a pitch shows in its park and a field in its forest.
    const ground = { kind, order: Math.round(seenFrom * 4) };
    const properties = { buildings: { height: heightOf(tags) }, ground }[layer];
    yield { layer, type: "Polygon", lines, properties, minZoom: Math.max(FIRST_AREA_ZOOM[layer], Math.ceil(seenFrom)) };
  }
}

function* linesOf({ tags, lines }) {
  const kind = roadKind(tags) ?? lineKind(tags);
  const layer = LINE_LAYERS[kind] ?? "roads";
  const isHidden = layer === "waterways" ? isBuried(tags) : tags.footway === "sidewalk" || tags.footway === "crossing";
  if (!kind || isHidden || isSquare(tags)) return;
  const level = isSet(tags.bridge) ? "bridge" : tags.tunnel === "yes" ? "tunnel" : "ground";
  const properties = { kind, level, ...namesOf(tags) };
  const minZoom = tags.highway?.startsWith("tertiary") || tags.highway?.endsWith("_link") ? 11 : LINE_ZOOMS[kind];
  for (const line of lines) yield { layer, type: "LineString", lines: [line], properties, minZoom };
}

function labelOf({ tags, position, polygons }) {
  const town = position && townKind(tags);
  const kind = placeKind(tags);
  if (tags.name && town) {
    const isCapital = town !== "district" && (tags.capital === "yes" || tags.capital === "2");
    const rank = TOWN_ZOOMS[town] * 1e8 - (parseInt(tags.population, 10) || 0);
    return {
      layer: "towns",
      properties: { kind: isCapital ? "capital" : town, rank, ...namesOf(tags) },
      minZoom: TOWN_ZOOMS[town],
    };
  }
  if (tags.name && kind) {
    const isLarge =
      polygons.length > 0 ? Math.max(11, Math.ceil(zoomToFill(polygons[0][0], kind === "place" ? 80 : 30))) : Infinity;
    const minZoom = Math.min(PLACE_ZOOMS[kind], isLarge);
    // Among peaks, the highest is named first.
    const rank = minZoom * 1e4 - (kind === "peak" ? parseInt(tags.ele, 10) || 0 : 0);
    return { layer: "places", properties: { kind, rank, ...namesOf(tags) }, minZoom };
  }
  return tags["addr:housenumber"] && { layer: "numbers", properties: { name: tags["addr:housenumber"] }, minZoom: 17 };
}

export function featuresOf(shape) {
  const { position, polygons } = shape;
  const features = [...areasOf(shape), ...linesOf(shape)];
  const label = (position || polygons.length > 0) && labelOf(shape);
  if (label) features.push({ ...label, type: "Point", lines: [[position ?? positionInside(polygons[0])]] });
  return features.map((feature, index) => ({ ...feature, key: `${feature.layer} ${shape.key}.${index}` }));
}
