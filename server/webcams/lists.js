// The three views of the catalogue: a page of cameras, the countries, and the globe's markers.
import { pointTowards } from "../../src/utils/geo/sphere.js";
import { WEBCAM_CATEGORIES } from "../../src/utils/webcams/categories.js";
import { parsePoint } from "../http/parameters.js";
import { filterCameras } from "./filters.js";
import { pageInOrder, rankByChance, rankByDistance, rankEqually } from "./ordering.js";

// A marker's flag is its category's index, plus one of these if it works.
const LIVE_FLAG = WEBCAM_CATEGORIES.length;
const STILL_FLAG = 2 * LIVE_FLAG;

function rankingFor({ near, shuffle }, columns) {
  if (near) return rankByDistance(columns, parsePoint("near", near));
  return shuffle ? rankByChance(columns, shuffle) : rankEqually;
}

/** Live cameras come first, except that those named by `ids` keep that order. */
export function listPage({ cameras, byId, columns }, query, now) {
  const named = query.ids?.split(",").flatMap((id) => byId.get(id)?.index ?? []);
  const matches = filterCameras(columns, query, now, named && [...new Set(named)]);
  const rankOf = rankingFor(query, columns);
  const page =
    named && rankOf === rankEqually
      ? matches.subarray(query.offset, query.offset + query.limit)
      : pageInOrder(matches, query, rankOf, columns, now);
  return Array.from(page, (at) => cameras[at]);
}

/** Each country's counts, and the middle of its cameras. Only video counts as `live`; `stills` are those that work. */
export function listCountries({ columns }, query, now) {
  const { x, y, z, country, countryCodes, liveUntil, isVideo } = columns;
  const sums = countryCodes.map((countryCode) => ({ countryCode, total: 0, live: 0, stills: 0, x: 0, y: 0, z: 0 }));
  for (const at of filterCameras(columns, query, now)) {
    const sum = sums[country[at]];
    sum.total += 1;
    if (liveUntil[at] > now) sum[isVideo[at] ? "live" : "stills"] += 1;
    sum.x += x[at];
    sum.y += y[at];
    sum.z += z[at];
  }
  return sums
    .filter((sum) => sum.total > 0)
    .map(({ countryCode, total, live, stills, ...vector }) => ({
      countryCode,
      total,
      live,
      stills,
      ...pointTowards(vector),
    }))
    .sort(
      (a, b) =>
        b.live - a.live || b.stills - a.stills || b.total - a.total || a.countryCode.localeCompare(b.countryCode),
    );
}

export function listMarkers({ columns }, query, now) {
  const { lat, lng, category, liveUntil, isVideo } = columns;
  const matches = filterCameras(columns, query, now);
  const [lats, lngs, flags] = [Int32Array, Int32Array, Uint8Array].map((Type) => new Type(matches.length));
  for (let step = 0; step < matches.length; step++) {
    const at = matches[step];
    lats[step] = Math.round(lat[at] * 1e4);
    lngs[step] = Math.round(lng[at] * 1e4);
    flags[step] = category[at] + (liveUntil[at] > now ? (isVideo[at] ? LIVE_FLAG : STILL_FLAG) : 0);
  }
  return { lat: lats, lng: lngs, flags };
}
