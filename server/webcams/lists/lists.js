// The views of the catalogue: a page of cameras, the countries, and the globe's markers.
import { pointTowards, vectorOf } from "../../../src/utils/geo/sphere.js";
import { subsolarPoint } from "../../../src/utils/geo/sun.js";
import { WEBCAM_CATEGORIES } from "../../../src/utils/webcams/categories.js";
import { parsePoint } from "../../http/parameters.js";
import { atEdgeOfNight } from "./edgeOfNight.js";
import { oneAtEachSpot } from "./filters.js";
import { pageInOrder, rankByChance, rankByDistance, rankEqually } from "./ordering.js";
import { selectCameras } from "./placeSearch.js";

// A marker's flag is its category's index, plus one of these unless it is offline or unchecked.
const LIVE_FLAG = WEBCAM_CATEGORIES.length;
const STILL_FLAG = 2 * LIVE_FLAG;
const PAGE_FLAG = 4 * LIVE_FLAG;

function rankingFor({ near, shuffle }, origin, columns) {
  if (near) return rankByDistance(columns, parsePoint("near", near));
  if (shuffle) return rankByChance(columns, shuffle);
  return origin ? rankByDistance(columns, origin) : rankEqually;
}

function allSelected(catalogue, atlas, query, now) {
  const groups = selectCameras(catalogue, atlas, query, now);
  return groups.length === 1 ? groups[0].matches : groups.flatMap(({ matches }) => [...matches]);
}

/**
 * `{ camera, origin }` pairs, where `origin` is the searched place that the camera is near. Live cameras come first and
 * links last, except that those named by `ids` keep that order.
 */
export function listPage(catalogue, atlas, query, now) {
  const { cameras, byId, columns } = catalogue;
  if (query.sun) {
    const found = atEdgeOfNight(allSelected(catalogue, atlas, query, now), query.sun, columns, now);
    return found.slice(query.offset, query.offset + query.limit).map((at) => ({ camera: cameras[at] }));
  }
  const named = query.ids?.split(",").flatMap((id) => byId.get(id)?.index ?? []);
  const page = [];
  let { offset } = query;
  const groups = selectCameras(catalogue, atlas, query, now, named && [...new Set(named)]);
  for (const [turn, { matches: all, origin }] of groups.entries()) {
    const matches = query.spots ? oneAtEachSpot(columns, all, query.spots, now) : all;
    const limit = query.limit - page.length;
    if (limit === 0) break;
    const rankOf = rankingFor(query, origin, columns);
    const part =
      named && rankOf === rankEqually
        ? matches.slice(offset, offset + limit)
        : pageInOrder(matches, { offset, limit }, rankOf, columns, now);
    // A distance from a namesake would be read as one from the place that heads the list.
    for (const at of part) page.push({ camera: cameras[at], origin: turn === 0 ? origin : null });
    offset = Math.max(0, offset - matches.length);
  }
  return page;
}

/** The place whose cameras head the list for this query, or null. */
export function searchedPlace(catalogue, atlas, query, now) {
  const [{ place } = {}] = selectCameras(catalogue, atlas, query, now);
  if (!place) return null;
  const { kind, name, state, countryCode, lat, lng, radiusM } = place;
  return { kind, name, state: state || undefined, countryCode, lat, lng, radiusM: radiusM || undefined };
}

// A country's picture is of a view in daylight if it has one, and stays the same so that it is seldom fetched.
function coverMerit({ x, y, z, isRoad, lot }, at, sun) {
  const isLit = x[at] * sun.x + y[at] * sun.y + z[at] * sun.z > 0;
  return 2 * isLit + (1 - isRoad[at]) + lot[at] / 2 ** 32;
}

/**
 * Each country's counts, the middle of its cameras, and a working one as its `cover`. Only video counts as `live`;
 * `stills` are those that work.
 */
export function listCountries(catalogue, atlas, query, now) {
  const { cameras, columns } = catalogue;
  const { x, y, z, country, countryCodes, liveUntil, isVideo, isPage } = columns;
  const sun = vectorOf(subsolarPoint(new Date(now)));
  const sums = countryCodes.map((countryCode) => ({
    counts: { countryCode, total: 0, live: 0, stills: 0, pages: 0, samples: 0 },
    middle: { x: 0, y: 0, z: 0 },
    cover: null,
    merit: -Infinity,
  }));
  for (const at of allSelected(catalogue, atlas, query, now)) {
    const sum = sums[country[at]];
    sum.counts.total += 1;
    sum.counts.pages += isPage[at];
    sum.middle.x += x[at];
    sum.middle.y += y[at];
    sum.middle.z += z[at];
    if (liveUntil[at] <= now) continue;
    sum.counts[isVideo[at] ? "live" : "stills"] += 1;
    // Only a sample is live for ever.
    if (liveUntil[at] === Infinity) sum.counts.samples += 1;
    const merit = coverMerit(columns, at, sun);
    if (merit > sum.merit) Object.assign(sum, { merit, cover: cameras[at] });
  }
  return sums
    .filter(({ counts }) => counts.total > 0)
    .map(({ counts, middle, cover }) => ({ ...counts, ...pointTowards(middle), cover }))
    .sort(
      (a, b) =>
        b.live - a.live || b.stills - a.stills || b.total - a.total || a.countryCode.localeCompare(b.countryCode),
    );
}

export function listMarkers(catalogue, atlas, query, now) {
  const { lat, lng, category, liveUntil, isVideo, isPage } = catalogue.columns;
  const matches = allSelected(catalogue, atlas, query, now);
  const [lats, lngs, flags] = [Int32Array, Int32Array, Uint8Array].map((Type) => new Type(matches.length));
  for (let step = 0; step < matches.length; step++) {
    const at = matches[step];
    lats[step] = Math.round(lat[at] * 1e4);
    lngs[step] = Math.round(lng[at] * 1e4);
    flags[step] =
      category[at] + (liveUntil[at] > now ? (isVideo[at] ? LIVE_FLAG : STILL_FLAG) : isPage[at] * PAGE_FLAG);
  }
  return { lat: lats, lng: lngs, flags };
}
