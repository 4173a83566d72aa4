import { vectorOf } from "../../../src/utils/geo/sphere.js";
import { subsolarPoint, SUNRISE_SINE } from "../../../src/utils/geo/sun.js";
import { foldText } from "../../../src/utils/text/foldText.js";
import { WEBCAM_CATEGORIES } from "../../../src/utils/webcams/categories.js";
import { parseBox } from "../api/parameters.js";

// The globe's positions are rounded to 1e-4°, and a box drawn around them must hold the cameras themselves.
const BOX_MARGIN = 0.6e-4;

function isInBox(lat, lng, { south, north, west, width }) {
  if (lat < south - BOX_MARGIN || lat > north + BOX_MARGIN) return false;
  const offset = lng - west + BOX_MARGIN;
  return offset - 360 * Math.floor(offset / 360) <= width + 2 * BOX_MARGIN;
}

function hasWords(text, words) {
  for (let at = 0; at < words.length; at++) if (!text.includes(words[at])) return false;
  return true;
}

const chosenAmong = (names, list) => (list ? names.map((name) => list.split(",").includes(name)) : null);

/** The indexes of the cameras that pass the filters of a checked query string: of all, or of `among` in its order. */
export function filterCameras(columns, query, now, among = null) {
  const { x, y, z, lat, lng, country, category, isVideo, isRoad, isPage, isGone, liveUntil, searchText } = columns;
  const countries = chosenAmong(columns.countryCodes, query.country?.toUpperCase());
  const categories = chosenAmong(WEBCAM_CATEGORIES, query.category);
  const words = query.text ? [...new Set(foldText(query.text).split(/[\s,]+/))] : null;
  const box = query.box ? parseBox(query.box) : null;
  const sun = query.daylight === "1" ? vectorOf(subsolarPoint(new Date(now))) : null;
  const unwantedVideo = { video: 0, still: 1 }[query.media] ?? -1;
  const wantsLive = query.status ? query.status === "live" : null;
  const hidesRoads = query.roads === "0";
  const hidesPages = query.pages !== "1" || Boolean(query.media);

  const matches = new Int32Array((among ?? x).length);
  let count = 0;
  for (let step = 0; step < matches.length; step++) {
    const at = among ? among[step] : step;
    if (isVideo[at] === unwantedVideo || (hidesRoads && isRoad[at])) continue;
    if (isPage[at] && (hidesPages || isGone[at])) continue;
    if (wantsLive !== null && liveUntil[at] > now !== wantsLive) continue;
    if ((categories && !categories[category[at]]) || (countries && !countries[country[at]])) continue;
    if (sun && x[at] * sun.x + y[at] * sun.y + z[at] * sun.z <= SUNRISE_SINE) continue;
    if ((box && !isInBox(lat[at], lng[at], box)) || (words && !hasWords(searchText[at], words))) continue;
    matches[count++] = at;
  }
  return matches.subarray(0, count);
}

const spotKey = (lat, lng) => lat * 4e6 + lng;

/** Of `matches`, one camera at each of `spots`, a working one if there is any. They are positions of globe markers. */
export function oneAtEachSpot({ lat, lng, liveUntil }, matches, spots, now) {
  const chosen = new Map(spots.split(";").map((spot) => [spotKey(...spot.split(",").map(Number)), null]));
  for (const at of matches) {
    const key = spotKey(Math.round(lat[at] * 1e4), Math.round(lng[at] * 1e4));
    const earlier = chosen.get(key);
    if (earlier === null || (liveUntil[earlier] <= now && liveUntil[at] > now)) chosen.set(key, at);
  }
  return [...chosen.values()].filter((at) => at !== null);
}
