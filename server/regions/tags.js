// Reading OpenStreetMap's tags.
import { baseLanguage, LANGUAGES } from "../../src/utils/languages.js";

const NAME_KEYS = Object.keys(LANGUAGES).map((language) => `name:${baseLanguage(language)}`);

/**
 * Turns `{ kind: "key=value,value key=*" }` into a function from tags to the first kind that they match.
 * `key=*` takes any value but "no".
 */
export function tagTable(table) {
  const rules = Object.entries(table).flatMap(([kind, text]) =>
    text
      .split(/\s+/)
      .map((rule) => ({ kind, key: rule.split("=")[0], values: new Set(rule.split("=")[1].split(",")) })),
  );
  const matches = (value, values) => value !== undefined && (values.has(value) || (values.has("*") && value !== "no"));
  return (tags) => rules.find(({ key, values }) => matches(tags[key], values))?.kind;
}

export const isSet = (value) => value !== undefined && value !== "no";

/** `name`, and `name:xx` for each of the app's languages in which it differs. */
export function namesOf(tags) {
  if (!tags.name) return {};
  const others = NAME_KEYS.filter((key) => tags[key] && tags[key] !== tags.name);
  return Object.fromEntries(["name", ...others].map((key) => [key, tags[key]]));
}

export const roadKind = tagTable({
  motorway: "highway=motorway,trunk,motorway_link,trunk_link",
  primary: "highway=primary,primary_link",
  secondary: "highway=secondary,secondary_link,tertiary,tertiary_link",
  minor: "highway=residential,unclassified,living_street,road",
  service: "highway=service,pedestrian,busway,raceway",
  track: "highway=track",
  path: "highway=path,footway,cycleway,bridleway,steps",
});

export const townKind = tagTable({
  city: "place=city",
  town: "place=town",
  village: "place=village",
  hamlet: "place=hamlet",
  district: "place=suburb,borough,quarter,neighbourhood",
});

/** The five categories of nearby search. */
export const CATEGORY_TAGS = {
  gas_station: "amenity=fuel",
  hotel: "tourism=hotel,motel,hostel,guest_house",
  restaurant: "amenity=restaurant,fast_food,food_court",
  park: "leisure=park,garden,nature_reserve boundary=national_park",
  attraction: `tourism=attraction,museum,gallery,viewpoint,zoo,aquarium,theme_park
    historic=castle,fort,monument,ruins,archaeological_site`,
};

/** Other kinds of place that people search for by the word. */
export const everydayKind = tagTable({
  pharmacy: "amenity=pharmacy healthcare=pharmacy",
  supermarket: "shop=supermarket,convenience",
  cafe: "amenity=cafe",
  bakery: "shop=bakery",
  bank: "amenity=bank",
  atm: "amenity=atm",
  hospital: "amenity=hospital",
  parking: "amenity=parking",
  toilets: "amenity=toilets",
  charging: "amenity=charging_station",
  bar: "amenity=bar,pub,biergarten",
  doctor: "amenity=doctors,clinic healthcare=doctor,clinic",
  dentist: "amenity=dentist healthcare=dentist",
  police: "amenity=police",
  post: "amenity=post_office",
  school: "amenity=school",
  museum: "tourism=museum",
  church: "building=church,chapel,cathedral",
  campsite: "tourism=camp_site,caravan_site",
});

export const placeKind = tagTable({
  ...CATEGORY_TAGS,
  peak: "natural=peak,volcano",
  water: "natural=water,bay landuse=reservoir",
  place: `amenity=* shop=* leisure=* historic=* office=* craft=* healthcare=* building=* mountain_pass=*
    tourism=alpine_hut,wilderness_hut,apartment,chalet,camp_site,caravan_site,artwork,picnic_site
    place=square,farm,isolated_dwelling,locality,island,islet natural=beach,glacier,cave_entrance,spring
    railway=station,halt aerialway=station aeroway=aerodrome landuse=farmyard,farmland,vineyard,orchard,cemetery`,
});
