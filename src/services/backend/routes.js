import { array, check, maxLength, minLength, object, picklist, pipe, regex, string } from "valibot";
import { isOnEarth, POINT } from "../../utils/geo/point";
import { routePoints } from "../../utils/guidance/routeLine";
import { isImperial } from "../../utils/units/units";
import { getJson } from "./client";
import { between, COUNT, DISTANCE_M } from "./fields";

const DURATION_S = between(0, 365 * 86_400);

const POLYLINE = pipe(
  string(),
  minLength(4),
  regex(/^[?-~]+$/),
  check((polyline) => routePoints({ polyline }).every(isOnEarth)),
);

const STEP = object({
  instruction: string(),
  spoken: string(),
  maneuver: string(),
  distanceM: DISTANCE_M,
  durationS: DURATION_S,
  pointIndex: COUNT,
  ...POINT,
});

const ROUTE = object({
  id: string(),
  mode: picklist(["drive", "walk"]),
  durationS: DURATION_S,
  distanceM: DISTANCE_M,
  polyline: POLYLINE,
  steps: pipe(array(STEP), minLength(1)),
});

const pair = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

/** `heading` is the course at `origin`, if it is known. Spoken distances are in the system of `lengthUnit`. */
export const getRoutes = (origin, dest, mode, { lang, lengthUnit, heading, signal }) =>
  getJson("/v1/routes", {
    params: {
      origin: pair(origin),
      dest: pair(dest),
      mode,
      lang,
      heading,
      units: isImperial(lengthUnit) ? "imperial" : "metric",
    },
    schema: pipe(array(ROUTE), maxLength(3)),
    signal,
  });
