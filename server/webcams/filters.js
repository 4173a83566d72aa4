import { isDaylight, subsolarPoint } from "../../src/utils/geo/sun.js";
import { foldText } from "../../src/utils/text/foldText.js";
import { WEBCAM_CATEGORIES } from "../../src/utils/webcams/categories.js";
import { parseBox } from "./parameters.js";

// The globe's positions are rounded to 1e-4°, and a box drawn around them must hold the cameras themselves.
const BOX_MARGIN = 0.6e-4;

export const isLive = (camera, now) => camera.liveUntil > now;

function isInBox({ lat, lng }, { south, north, west, width }) {
  if (lat < south - BOX_MARGIN || lat > north + BOX_MARGIN) return false;
  return (lng - west + BOX_MARGIN + 720) % 360 <= width + 2 * BOX_MARGIN;
}

function hasWords({ searchText }, words) {
  for (const word of words) if (!searchText.includes(word)) return false;
  return true;
}

/** The cameras that pass the filters of a checked query string, in the order given. */
export function filterCameras(cameras, query, now) {
  const countries = query.country && new Set(query.country.toUpperCase().split(","));
  const categories = query.category && WEBCAM_CATEGORIES.map((name) => query.category.split(",").includes(name));
  const words = query.text && [...new Set(foldText(query.text).split(/[\s,]+/))];
  const box = query.box && parseBox(query.box);
  const sun = query.daylight === "1" && subsolarPoint(new Date(now));
  const { media, status, roads } = query;
  return cameras.filter(
    (camera) =>
      (roads !== "0" || !camera.isRoad) &&
      (!media || camera.isVideo === (media === "video")) &&
      (!status || isLive(camera, now) === (status === "live")) &&
      (!categories || categories[camera.categoryIndex]) &&
      (!countries || countries.has(camera.countryCode)) &&
      (!box || isInBox(camera, box)) &&
      (!words || hasWords(camera, words)) &&
      (!sun || isDaylight(camera, sun)),
  );
}
