import { createHash } from "node:crypto";
import polylines from "@googlemaps/polyline-codec";
import { wordingOf } from "./wording.js";

const ENGINE_PRECISION = 6;

// The engine's maneuver types, by the arrow that stands for them. All others go straight on.
const ENGINE_TYPES = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  "slight-right": [9, 18, 20, 23, 37],
  right: [10, 11],
  uturn: [12, 13],
  left: [14, 15],
  "slight-left": [16, 19, 21, 24, 38],
  roundabout: [26, 27],
  ferry: [28],
};
const MANEUVERS = new Map(Object.entries(ENGINE_TYPES).flatMap(([name, types]) => types.map((type) => [type, name])));

const METERS_IN = { kilometers: 1000, miles: 1609.344 };
const maneuverOf = (step) => MANEUVERS.get(step.type) ?? "straight";

/** The app's Route for one of the engine's trips. */
export function toRoute({ summary, units, legs: [{ shape, maneuvers }] }, { mode, lang }) {
  const meters = (length) => Math.round(length * METERS_IN[units]);
  const points = polylines.decode(shape, ENGINE_PRECISION);
  return {
    id: createHash("sha1").update(`${mode} ${shape}`).digest("hex").slice(0, 16),
    mode,
    durationS: Math.round(summary.time),
    distanceM: meters(summary.length),
    polyline: polylines.encode(points),
    steps: maneuvers.map((step, index) => ({
      ...wordingOf(step, maneuvers[index + 1], maneuverOf(step), lang),
      maneuver: maneuverOf(step),
      distanceM: meters(step.length),
      durationS: Math.round(step.time),
      pointIndex: step.begin_shape_index,
      lat: points[step.begin_shape_index][0],
      lng: points[step.begin_shape_index][1],
    })),
  };
}
