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
};

export const FAVORITE_FORMAT = defineFormat(v.looseObject(FAVORITE_FIELDS));

// Two shops may share a spot, so the spot decides only where one of the two has no place id.
export const isSamePlace = (a, b) =>
  a.placeId && b.placeId ? a.placeId === b.placeId : Math.abs(a.lat - b.lat) < 1e-6 && Math.abs(a.lng - b.lng) < 1e-6;
