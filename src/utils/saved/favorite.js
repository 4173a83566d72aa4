import * as v from "valibot";
import { POINT } from "../geo/point.js";
import { defineFormat, MOMENT, TEXT } from "./format.js";

/** A named point: a place from the map, or a gate or a well of the user's own. */
export const FAVORITE_FIELDS = {
  id: TEXT,
  name: TEXT,
  ...POINT,
  address: v.nullish(v.string(), null),
  placeId: v.nullish(v.string(), null),
  groupId: v.optional(TEXT),
  createdAt: MOMENT,
  batchIndex: v.optional(v.number()),
};

export const FAVORITE_FORMAT = defineFormat(v.looseObject(FAVORITE_FIELDS));

// Two shops may share a spot, so the spot decides only where one of the two has no place id.
export const isSamePlace = (a, b) =>
  a.placeId && b.placeId ? a.placeId === b.placeId : Math.abs(a.lat - b.lat) < 1e-6 && Math.abs(a.lng - b.lng) < 1e-6;

const BANDS_PER_DEGREE = 1e5;

/** Those of `incoming` that repeat neither one of the `known` favorites nor each other. */
export function newPlaces(known, incoming) {
  const ids = new Set();
  const placeIds = new Set();
  // By latitude, so that a file of thousands of points is not compared with itself.
  const bands = new Map();
  const bandOf = ({ lat }) => Math.floor(lat * BANDS_PER_DEGREE);
  const neighborsOf = (place) => [-1, 0, 1].flatMap((step) => bands.get(bandOf(place) + step) ?? []);

  function note(place) {
    ids.add(place.id);
    if (place.placeId) placeIds.add(place.placeId);
    if (!bands.has(bandOf(place))) bands.set(bandOf(place), []);
    return bands.get(bandOf(place)).push(place);
  }

  const isKnown = (place) =>
    ids.has(place.id) || placeIds.has(place.placeId) || neighborsOf(place).some((other) => isSamePlace(other, place));

  known.forEach(note);
  return incoming.filter((place) => !isKnown(place) && note(place));
}
