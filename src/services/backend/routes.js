import { array, minLength, number, object, picklist, pipe, string } from "valibot";
import { getJson } from "./client";

const STEP = object({
  instruction: string(),
  spoken: string(),
  maneuver: string(),
  distanceM: number(),
  durationS: number(),
  pointIndex: number(),
  lat: number(),
  lng: number(),
});

const ROUTE = object({
  id: string(),
  mode: picklist(["drive", "walk"]),
  durationS: number(),
  distanceM: number(),
  polyline: pipe(string(), minLength(4)),
  steps: pipe(array(STEP), minLength(1)),
});

const pair = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

export const getRoutes = (origin, dest, mode, { lang, signal }) =>
  getJson("/v1/routes", {
    params: { origin: pair(origin), dest: pair(dest), mode, lang },
    schema: array(ROUTE),
    signal,
  });
