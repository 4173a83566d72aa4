// The three views of the catalogue: a page of cameras, the countries, and the globe's markers.
import { WEBCAM_CATEGORIES } from "../../src/utils/webcams/categories.js";
import { filterCameras, isLive } from "./filters.js";
import { parseNear } from "./parameters.js";
import { pointTowards, unitVector } from "./sphere.js";

// Offline (1 bit), rank (31) and index (21) are packed in one double, as a typed array sorts far faster than objects.
const RANKS = 2 ** 31;
const INDEXES = 2 ** 21;

function rankByDistance(point) {
  const [x, y, z] = unitVector(point);
  return (camera) => {
    const chord = Math.sqrt((camera.x - x) ** 2 + (camera.y - y) ** 2 + (camera.z - z) ** 2);
    return Math.floor((chord / 2.001) * RANKS);
  };
}

function mix(hash, value) {
  const product = Math.imul(hash ^ value, 0x9e3779b1);
  return product ^ (product >>> 15);
}

function rankByChance(seed) {
  const start = [...seed].reduce((hash, letter) => mix(hash, letter.codePointAt(0)), 1);
  return (camera) => mix(mix(mix(start, camera.lot), start), 1) >>> 1;
}

function rankedPage(cameras, rankOf, { offset, limit }, now) {
  const keys = new Float64Array(cameras.length);
  cameras.forEach((camera, index) => {
    keys[index] = ((isLive(camera, now) ? 0 : RANKS) + rankOf(camera)) * INDEXES + index;
  });
  return Array.from(keys.sort().subarray(offset, offset + limit), (key) => cameras[key % INDEXES]);
}

function liveFirstPage(cameras, { offset, limit }, now) {
  const live = cameras.filter((camera) => isLive(camera, now));
  const ordered = live.length >= offset + limit ? live : live.concat(cameras.filter((camera) => !isLive(camera, now)));
  return ordered.slice(offset, offset + limit);
}

/** Live cameras come first, except that those named by `ids` keep that order. */
export function listPage({ cameras, byId }, query, now) {
  const named = query.ids?.split(",").flatMap((id) => byId.get(id) ?? []);
  const matches = filterCameras(named ? [...new Set(named)] : cameras, query, now);
  if (query.near) return rankedPage(matches, rankByDistance(parseNear(query.near)), query, now);
  if (query.shuffle) return rankedPage(matches, rankByChance(query.shuffle), query, now);
  return named ? matches.slice(query.offset, query.offset + query.limit) : liveFirstPage(matches, query, now);
}

const toGlobeUnits = (degrees) => Math.round(degrees * 1e4);

/** Each country's counts, and the middle of its cameras. Those with most live cameras come first. */
export function listCountries({ cameras }, query, now) {
  const sums = new Map();
  for (const camera of filterCameras(cameras, query, now)) {
    let sum = sums.get(camera.countryCode);
    if (!sum) sums.set(camera.countryCode, (sum = { total: 0, live: 0, x: 0, y: 0, z: 0 }));
    sum.total += 1;
    sum.live += isLive(camera, now) ? 1 : 0;
    sum.x += camera.x;
    sum.y += camera.y;
    sum.z += camera.z;
  }
  return [...sums]
    .map(([countryCode, sum]) => ({ countryCode, total: sum.total, live: sum.live, ...pointTowards(sum) }))
    .sort((a, b) => b.live - a.live || b.total - a.total || a.countryCode.localeCompare(b.countryCode));
}

export function listMarkers({ cameras }, query, now) {
  const matches = filterCameras(cameras, query, now);
  return {
    lat: matches.map((camera) => toGlobeUnits(camera.lat)),
    lng: matches.map((camera) => toGlobeUnits(camera.lng)),
    flags: matches.map((camera) => camera.categoryIndex + (isLive(camera, now) ? WEBCAM_CATEGORIES.length : 0)),
  };
}
