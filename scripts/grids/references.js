// Writes what the tests of src/utils/files/grids compare with: for each system, its two kinds of .prj, and where GDAL
// and PROJ put a triangle in some of its towns.
import fs from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { readGeonames } from "../../server/world/geonames.js";
import { degreesOutside } from "../../src/utils/files/grids/boxes.js";
import { ROOT } from "../lib/run.js";
import { runProj } from "./proj.js";

// By the countries whose towns they are tried in. The first row is tried anywhere.
const CODES = {
  "": "32601-32660 32701-32760 3857 3395",
  "ES FR DE IT PT NL": "4258 4230 25828-25838 23028-23033 3034 3035",
  "GB IE": "4277 27700 2157 29902 29903",
  "US CA": "4267 4269 26717 26914 26729 3424 2263 2227 2222 6539 5070 3078 26931 3347 3005 32188 2953 2950",
  "AU NZ": "4202 20255 20356 28355 7855 3577 3111 2193 2105 27200 4272",
  "ZA KE NG GH MA TN DZ": "2053 22289 21037 26392 2136 26191 22391 30791",
  "MX CO AR PE EC CL UY CR VE": "6372 6369 9377 3116 21897 6247 22185 5347 22195 24878 24819 5361 5382 5367 2202",
  "FR RE GP MQ GF": "4275 4807 2154 3942-3950 27561-27564 27571-27574 2975 5490 2972",
  "NL BE LU": "28992 4289 31370 3812 4313 2169",
  "DE AT CH": "4314 31466-31469 5677 4647 5650 2398 3068 31254-31259 31287 3416 2056 21781",
  IT: "4265 4806 3003 3004 6707-6709 7791 6875 7794",
  PT: "3763 20790 20791 27493 5014-5016 4207",
  BR: "4618 4674 4225 31978-31985 29191-29194 22521-22524 5880 29101",
  "RU UA": "4284 4200 7683 28404-28410 28415 28426 28467 20007 2584 5561 5563-5565 6381-6387 9831 7827",
  PL: "2180 2176-2179 3120 2172-2175 3328 3334",
  "SE FI LT LV EE CZ SK HU RO GR HR BG":
    "3006 3021 3067 2393 3346 3059 3301 5514 5513 2065 23700 3844 31700 2100 3765 7801",
  TR: "5253-5259 2319-2325 23035-23038 5637",
  JP: "4301 4612 6668 6669-6687 2443-2456 30161-30174 3100 6691",
  KR: "4162 5179 5181 5185-5188 5174 5178 2096-2098",
  IN: "4146 24378-24383 24343-24345 24372 7755 7767 7780",
  "VN MY TH TW": "4756 3405 3406 5896-5899 9205-9218 2044 2045 3375 24047 3826",
};
const TOWNS = 4;
const cities = readGeonames().filter(({ population }) => population > 10_000);

function codesIn(range) {
  const [first, last = first] = range.split("-").map(Number);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

async function transform(from, to, positions) {
  const input = positions.map((position) => `${position.join(" ")}\n`).join("");
  const output = await runProj(
    "gdaltransform",
    ["-s_srs", `EPSG:${from}`, "-t_srs", `EPSG:${to}`, "-output_xy"],
    input,
  );
  return output
    .trim()
    .split("\n")
    .map((line) => line.split(" ").map(Number));
}

/** The largest town, and then each time the one farthest from those taken. The middle of the box where it has none. */
function placesIn(countries, [west, south, east, north]) {
  const towns = cities
    .filter(({ countryCode }) => !countries || countries.includes(countryCode))
    .filter((town) => degreesOutside(town, [west, south, east, north]) === 0)
    .sort((a, b) => b.population - a.population)
    .slice(0, 12)
    .map(({ lat, lng }) => [lng, lat]);
  const taken = [towns[0] ?? [(west + east) / 2, (south + north) / 2]];
  const gap = ([x, y]) => Math.min(...taken.map((one) => Math.hypot(one[0] - x, one[1] - y)));
  while (taken.length < Math.min(TOWNS, towns.length)) taken.push(towns.reduce((a, b) => (gap(b) > gap(a) ? b : a)));
  return taken;
}

async function referenceOf(code, countries) {
  const texts = await runProj("projinfo", [`EPSG:${code}`, "-o", "WKT1_ESRI,WKT1_GDAL,PROJJSON", "--single-line"]);
  const [esri, ogc, json] = ["WKT1:ESRI string", "WKT1:GDAL string", "PROJJSON"].map(
    (title) => new RegExp(`${title}:\n(.*)`).exec(texts)[1],
  );
  const described = JSON.parse(json);
  const { west_longitude, south_latitude, east_longitude, north_latitude } = (described.usages?.[0] ?? described).bbox;
  const starts = await transform(
    4326,
    code,
    placesIn(countries, [west_longitude, south_latitude, east_longitude, north_latitude]),
  );
  const side = described.type === "ProjectedCRS" ? 300 : 0.003;
  const positions = starts
    .flatMap(([x, y]) => [
      [x, y],
      [x + side, y],
      [x, y + side],
    ])
    .map((position) => position.map((value) => +value.toFixed(side > 1 ? 1 : 6)));
  const placed = (await transform(code, 4326, positions)).map((pair) => pair.map((value) => +value.toFixed(9)));
  return { code, esri, ogc, positions, placed };
}

const systems = await Promise.all(
  Object.entries(CODES).flatMap(([countries, list]) =>
    list
      .split(" ")
      .flatMap(codesIn)
      .map((code) => referenceOf(code, countries)),
  ),
);
const credit = "Made with GDAL and PROJ from the EPSG Dataset, © IOGP, at towns from GeoNames (CC BY 4.0)";
const file = path.join(ROOT, "src/utils/files/grids/fixtures/references.json.gz");
fs.writeFileSync(file, gzipSync(JSON.stringify({ credit, systems }), { level: 9 }));
