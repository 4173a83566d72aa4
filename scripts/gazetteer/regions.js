// States and provinces, and the larger parts of countries that they make up, from Natural Earth and Unicode's CLDR.
import { readFootprint } from "../../server/world/gazetteer/footprint.js";
import { readGeonames } from "../../server/world/geonames.js";
import { firstPartOf, plainWords } from "../../server/world/words.js";
import { groupBy, LANGUAGE_CODES, readFeatures, readInput, translationsOf } from "./inputs.js";
import { extentOf } from "./outline.js";

// Natural Earth has the provinces of these, and only the name of the region that each belongs to.
const GROUPED = ["ES", "FR", "IT"];
// People write these countries' states by their codes. Those of the United States come with the towns.
const CODED = ["AU", "BR", "CA"];
// Of a region's people, this share makes a town as well known.
const WEIGHT = { share: 0.2, least: 15_000 };
// Smaller regions are one town and its fields, or are seldom searched for.
const DETAILED_PEOPLE = 500_000;
const MIN_RADIUS_KM = 20;

/** For each ISO 3166-2 code, such as "itbz", its names in the app's languages. */
function readSubdivisions() {
  const names = {};
  for (const language of LANGUAGE_CODES)
    for (const [, code, name] of readInput(`subdivisions/${language}.xml`).matchAll(
      /<subdivision type="(\w+)"[^>]*>([^<]+)/g,
    ))
      (names[code] ??= []).push(name);
  return names;
}

export function regions() {
  const provinces = readFeatures("ne_10m_admin_1_states_provinces_lakes").filter(({ name }) => name);
  const subdivisions = readSubdivisions();
  const towns = Object.fromEntries(
    groupBy(readGeonames(), (town) => town.countryCode).map((own) => [own[0].countryCode, own]),
  );
  const countryOf = (province) => /^[A-Z]{2}/.exec(province.iso_3166_2)?.[0] ?? "";
  const namesByCode = (code) => subdivisions[code.toLowerCase().replace(/\W/, "")];

  function toRegion(parts, names) {
    const [geometries, countries] = [parts.map((part) => part.geometry), countryOf(parts[0])];
    const detailed = extentOf(geometries, { marginKm: 0, countries });
    const covers = detailed.footprint && readFootprint(detailed.footprint);
    const people = (towns[countries] ?? []).reduce(
      (sum, town) => sum + (covers?.(town.lat, town.lng) ? town.population : 0),
      0,
    );
    const extent =
      people >= DETAILED_PEOPLE ? detailed : extentOf(geometries, { marginKm: 0, countries, isDetailed: false });
    return { kind: "region", names, ...extent, weight: Math.max(WEIGHT.least, people * WEIGHT.share) };
  }

  const namesOf = (province) => [
    // Natural Earth gives South Tyrol the names of its region.
    ...((countryOf(province) === "IT" && namesByCode(province.iso_3166_2)) || translationsOf(province)),
    province.name,
    CODED.includes(province.iso_a2) && province.iso_3166_2.slice(3),
  ];
  function namesOfGroup([{ region, region_cod: code, iso_a2: country }]) {
    const isIt = ([other, names]) =>
      other.startsWith(country.toLowerCase()) && names.some((name) => plainWords(name) === plainWords(region));
    return [...(Object.entries(subdivisions).find(isIt)?.[1] ?? namesByCode(code) ?? []), region, firstPartOf(region)];
  }

  const subunits = readFeatures("ne_50m_admin_0_map_subunits");
  return [
    ...groupBy(provinces, (part) => part.iso_a2 === "GB" && part.gu_a3).map((parts) =>
      toRegion(parts, translationsOf(subunits.find((unit) => unit.su_a3 === parts[0].gu_a3))),
    ),
    ...groupBy(provinces, (part) => GROUPED.includes(part.iso_a2) && part.region).map((parts) =>
      toRegion(parts, namesOfGroup(parts)),
    ),
    ...provinces
      .map((province) => toRegion([province], namesOf(province)))
      .filter(({ radiusKm }) => radiusKm >= MIN_RADIUS_KM),
  ];
}
