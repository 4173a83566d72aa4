import { countryAt } from "../world/countries.js";
import { byDistance } from "../world/nearest.js";
import { formatAddress, inLanguage } from "./formatAddress.js";

const STREET_REACH_M = 500;
const TOWN_REACH_M = 100_000;

/** `{ town, countryCode }` for a point: from the regions' `addresses` where they know it, or else from the world's towns. */
export function localityAt(point, addresses, towns) {
  const countryCode = countryAt(point);
  const mapped = addresses.map((region) => region.townAt(point, countryCode)).find(Boolean);
  if (mapped) return { town: mapped, countryCode };
  const home = towns.homeOf(point, countryCode, TOWN_REACH_M);
  // A town across a border keeps its own country, since "Basel, France" would be no address at all.
  return { town: home?.name, countryCode: home?.countryCode ?? countryCode };
}

/** The house at a point, or else the nearest street, or else the nearest town; null far from any. */
export function findAddress(point, { regions, towns }, lang) {
  const addresses = regions.map((region) => region.addresses);
  const nearest = (find) => addresses.map(find).filter(Boolean).sort(byDistance)[0];
  const house = nearest((region) => region.houseAt(point));
  if (house) return inLanguage(house.address, countryAt(point), lang);
  const street = nearest((region) => region.streetNear(point, STREET_REACH_M))?.name;
  const locality = localityAt(point, addresses, towns);
  return street || locality.town
    ? inLanguage(formatAddress({ street, ...locality }), locality.countryCode, lang)
    : null;
}
