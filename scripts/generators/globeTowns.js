// The GeoNames towns that the globe names, as tab-separated rows of name, latitude, longitude and the globe's radius
// from which the name has room.
import fs from "node:fs";
import path from "node:path";
import { readGeonames } from "../../server/world/geonames.js";
import { vectorOf } from "../../src/utils/geo/sphere.js";
import { groupVectors } from "../../src/utils/globe/grouping.js";
import { TOWNS } from "../../src/utils/globe/townLayout.js";
import { ROOT } from "../lib/run.js";

export const inputs = ["src/utils/globe", "src/utils/geo/sphere.js"];

const MIN_WEIGHT = { farthest: 500_000, closest: 20_000 };
const WEIGHTS = { PPLC: 8, PPLX: 0, PPLH: 0, PPLQ: 0, PPLW: 0 };

export default async function globeTowns() {
  let towns = readGeonames()
    .map(({ name, population, featureCode, lat, lng }) => ({
      name,
      lat,
      lng,
      weight: population * (WEIGHTS[featureCode] ?? 1),
      ...vectorOf({ lat, lng }),
    }))
    .sort((a, b) => b.weight - a.weight);

  const named = new Map();
  for (let radius = TOWNS.toRadius; radius >= TOWNS.fromRadius; radius /= 2) {
    const minWeight = Math.max(MIN_WEIGHT.closest, MIN_WEIGHT.farthest * (TOWNS.fromRadius / radius) ** 2);
    const large = towns.filter((town) => town.weight >= minWeight);
    towns = groupVectors(large, TOWNS.spacing / radius).map(([leader]) => leader);
    for (const town of towns) named.set(town, radius);
  }

  const rows = [...named]
    .sort(([, a], [, b]) => a - b)
    .map(([{ name, lat, lng }, radius]) => [name, lat.toFixed(2), lng.toFixed(2), radius].join("\t"));
  fs.mkdirSync(path.join(ROOT, "generated/globe/near"), { recursive: true });
  fs.writeFileSync(path.join(ROOT, "generated/globe/near/towns.txt"), rows.join("\n"));
}
