// Writes server/world/gazetteer's table: `node scripts/gazetteer/make.js FOLDER`. docs/place-search.md lists the files
// that FOLDER must hold. After a run, raise the number of GAZETTEER in server/world/databases.js.
import { countryAt } from "../../server/world/countries.js";
import { writePlaces } from "../../server/world/gazetteer/table.js";
import { openTowns } from "../../server/world/towns.js";
import { plainWords } from "../../server/world/words.js";
import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { inputPath } from "./inputs.js";
import { mergePlaces } from "./merge.js";
import { peaks, ranges } from "./mountains.js";
import { naturalFeatures } from "./naturalEarth.js";
import { regions } from "./regions.js";
import { shortNamesOf } from "./shortNames.js";
import { notablePlaces } from "./wikidata.js";
import { destinations } from "./wikivoyage.js";

const SAME_TOWN_M = 30_000;
const towns = openTowns(inputPath("."));

/** Countries and the towns of GeoNames have tables of their own. */
function isNew({ kind, names: [name], ...point }) {
  if (towns.countryNamed(name)) return false;
  const isThere = (town) => metersBetween(town, point) < SAME_TOWN_M;
  return !["town", "sight"].includes(kind) || !towns.called(plainWords(name)).some(isThere);
}

const rounded = (degrees, radiusKm) => Number(degrees.toFixed(radiusKm > 0 ? 2 : 3));

// Where two sources have one place, the earlier gives its kind, position and name.
const sources = [
  regions(),
  naturalFeatures(),
  await ranges(),
  notablePlaces().filter(isNew),
  peaks(),
  destinations().filter(isNew),
];
const places = mergePlaces(sources.flat()).map(
  ({ kind, names, countries, lat, lng, radiusKm = 0, weight, footprint }) => ({
    kind,
    names: [...names, ...shortNamesOf({ kind, names })],
    countries: countries ?? countryAt({ lat, lng }) ?? "",
    lat: rounded(lat, radiusKm),
    lng: rounded(lng, radiusKm),
    radiusKm: Math.ceil(radiusKm),
    weight: Number(weight.toPrecision(2)),
    footprint: footprint ?? null,
  }),
);

// Neighbours are alike, and so pack well.
const orderOf = ({ kind, countries, names }) => `${kind} ${countries} ${names[0]}`;
writePlaces(places.sort((a, b) => orderOf(a).localeCompare(orderOf(b), "en")));

const counts = {};
for (const { kind } of places) counts[kind] = (counts[kind] ?? 0) + 1;
console.table(counts);
