// What counts as a position, wherever one comes from: storage, a backup, the backend or the keyboard.
import * as v from "valibot";
import { wrapLng } from "./viewport.js";

const MAX_LAT = 90;
const MAX_LNG = 180;

const within = (limit) => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

/** The entries of a valibot object that has a position. */
export const POINT = { lat: within(MAX_LAT), lng: within(MAX_LNG) };

export const isOnEarth = ({ lat, lng }) =>
  typeof lat === "number" &&
  typeof lng === "number" &&
  lat >= -MAX_LAT &&
  lat <= MAX_LAT &&
  lng >= -MAX_LNG &&
  lng <= MAX_LNG;

// A schema for each of a track's 50,000 points would slow every start of the app.
function areAllOnEarth(points) {
  for (let index = 0; index < points.length; index++) if (!points[index] || !isOnEarth(points[index])) return false;
  return true;
}

/** The schema of a list of at least `minCount` positions. */
export const pointList = (minCount) =>
  v.custom((points) => Array.isArray(points) && points.length >= minCount && areAllOnEarth(points));

/** A position alone, with its longitude brought into range. */
export const barePoint = ({ lat, lng }) => ({ lat, lng: lng > MAX_LNG || lng < -MAX_LNG ? wrapLng(lng) : lng });
