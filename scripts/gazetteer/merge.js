// Makes one place of the records that several sources have of it.
import { isCommonplace, keyOf, withoutKindWords } from "../../server/world/gazetteer/kindWords.js";
import { plainWords } from "../../server/world/words.js";
import { metersBetween } from "../../src/utils/geo/geodesic.js";

const SAME_SPOT_KM = 25;
const SAME_SIGHT_M = 3000;
const GROUND = ["region", "area", "island", "range"];

function tidyNames(names) {
  const byKey = new Map();
  for (const raw of names.filter(Boolean)) {
    const name = raw.replace(/\s*\(.*\)|[\u0301²*]/g, "").trim();
    const words = plainWords(name);
    if (words.length > 1 && !isCommonplace(words) && !byKey.has(keyOf(words))) byKey.set(keyOf(words), name);
  }
  return [...byKey.values()];
}

const keysOf = ({ names, kind }) =>
  names.map(plainWords).flatMap((words) => [words, withoutKindWords(words)[kind] ?? words].map(keyOf));

function isSame(known, place) {
  const [reach, own] = [known.radiusKm ?? 0, place.radiusKm ?? 0];
  if (metersBetween(known, place) / 1000 > Math.max(SAME_SPOT_KM, reach, own)) return false;
  const key = keyOf(plainWords(place.names[0]));
  const isSameName = key === keyOf(plainWords(known.names[0]));
  if ((place.isVague || known.isVague) && isSameName) return true;
  // A guide may call a province by its local name: Graubünden for Grisons.
  if (place.isVague && place.kind === "sight" && known.kind === "region" && keysOf(known).includes(key)) return true;
  const isAlike = known.kind === place.kind || [known, place].every(({ kind }) => GROUND.includes(kind));
  // Neighbouring peaks and churches share words.
  if (!reach && !own && !known.isRough && !isSameName && metersBetween(known, place) > SAME_SIGHT_M) return false;
  // The island of Hawaii is not the state.
  return isAlike && !(known.footprint && place.footprint && Math.max(reach, own) > 1.3 * Math.min(reach, own));
}

function addTo(known, { names, weight, lat, lng, radiusKm }) {
  Object.assign(known, { names: tidyNames([...known.names, ...names]), weight: known.weight + weight });
  if (known.isRough && !radiusKm) Object.assign(known, { lat, lng, isRough: false });
}

/** A record `isRough` if another's position is better, and `isVague` if its kind is a guess. */
export function mergePlaces(records) {
  const places = [];
  const byKey = new Map();
  for (const record of records) {
    const place = { ...record, names: tidyNames(record.names) };
    if (place.names.length === 0) continue;
    const keys = keysOf(place);
    let known = keys.flatMap((key) => byKey.get(key) ?? []).find((other) => isSame(other, place));
    if (known) addTo(known, place);
    else places.push((known = place));
    for (const key of keys) byKey.set(key, [...new Set([...(byKey.get(key) ?? []), known])]);
  }
  return places;
}
