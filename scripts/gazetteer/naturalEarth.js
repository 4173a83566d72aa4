// Lakes, seas, islands, ranges, peaks, parks and airports from Natural Earth.
import { groupBy, readFeatures, translationsOf } from "./inputs.js";
import { extentOf } from "./outline.js";

const KINDS = [
  [/lake|reservoir/i, "lake"],
  [/island/i, "island"],
  [/range|foothills/i, "range"],
  [/^mountain$|spot elevation/, "mountain"],
  [/national park/i, "park"],
  [/airport/i, "airport"],
  [/cape|waterfall|pass|pole/, "sight"],
];
// Cameras stand on the shore of a water, and an island's outline is a little off.
const MARGIN_KM = { lake: 8, sea: 10, island: 3, park: 8 };
const WEIGHTS = { lake: 50_000, sea: 300_000, island: 200_000, range: 300_000, area: 100_000, mountain: 100_000 };
const OTHER_WEIGHT = 100_000;
// A small island that is well known gets its weight from the other sources.
const ISLET_WEIGHT = 80_000;
// The regional lists of lakes go down to ponds, which have no names in other languages.
const MINOR = { rank: 10, weight: 10_000 };
const SHORT_FORMS = {
  "Int'l": "International",
  NP: "National Park",
  "NP & PRES": "National Park",
  NM: "National Monument",
  NS: "National Seashore",
  NL: "National Lakeshore",
  NRA: "National Recreation Area",
};

const spelledOut = (name) => name?.replace(/\b(Int'l|NP & PRES|NP|NM|NS|NL|NRA)$/, (short) => SHORT_FORMS[short]);
const inTitleCase = (name) =>
  name && name.length > 3 && name === name.toUpperCase()
    ? name.toLowerCase().replace(/(^|[\s-])\p{L}/gu, (start) => start.toUpperCase())
    : name;

function namesOf(feature, kind) {
  const own = inTitleCase(spelledOut(feature.unit_name ?? feature.name));
  const [english, ...others] = translationsOf(feature);
  // Its English names of lakes lack the word "Lake".
  return [
    ...(kind === "lake" ? [own, english] : [english, own]),
    ...others,
    feature.name_alt,
    feature.namealt,
    feature.iata_code,
  ];
}

function toPlace(parts, usualKind) {
  const [feature] = parts;
  const kind =
    usualKind === "sea" ? "sea" : (KINDS.find(([pattern]) => pattern.test(feature.featurecla))?.[1] ?? usualKind);
  const isMinor = kind === "lake" && feature.scalerank >= MINOR.rank;
  const [lng, lat] = feature.geometry.coordinates;
  const extent =
    feature.geometry.type === "Point"
      ? { lat, lng, isRough: kind !== "airport" }
      : extentOf(
          parts.map((part) => part.geometry),
          { marginKm: MARGIN_KM[kind] ?? 0, isDetailed: !isMinor },
        );
  const weight = kind === "island" && !extent.footprint ? ISLET_WEIGHT : (WEIGHTS[kind] ?? OTHER_WEIGHT);
  return { kind, names: namesOf(feature, kind), ...extent, weight: isMinor ? MINOR.weight : weight };
}

function layer(name, usualKind, isWanted = () => true) {
  const features = readFeatures(`ne_10m_${name}`).filter((feature) => feature.name && isWanted(feature));
  // An ocean or a lake on a border comes in pieces.
  function pieceOf(feature) {
    if (feature.featurecla === "ocean") return feature.name_en;
    return feature.geometry.type !== "Point" && feature.wikidataid ? feature.wikidataid + feature.name : feature;
  }
  return groupBy(features, pieceOf).map((parts) => toPlace(parts, usualKind));
}

// Version 5.1 has the outline of Lake Maggiore under this name.
const isWellNamed = (lake) => lake.name !== "Lago di Como";
const isKnownAbroad = (lake) => lake.name_de || lake.name_fr;

export const naturalFeatures = () => [
  ...layer("geography_regions_polys", "area", ({ featurecla }) => featurecla !== "Dragons-be-here"),
  ...layer("geography_marine_polys", "sea"),
  ...layer("lakes", "lake", isWellNamed),
  ...["europe", "north_america", "australia"].flatMap((part) => layer(`lakes_${part}`, "lake", isKnownAbroad)),
  ...layer("parks_and_protected_lands_area", "park"),
  ...layer("geography_regions_points", "sight"),
  ...layer("geography_regions_elevation_points", "sight"),
  ...layer("airports", "airport"),
];
