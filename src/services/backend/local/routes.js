import { encode } from "@googlemaps/polyline-codec/dist/index.esm.js";
import { metersBetween } from "../../../utils/geo/geodesic.js";

const SPEEDS_MPS = { drive: 12, walk: 1.4 };

const STEPS = [
  ["depart", "Head along the sample road."],
  ["right", "Turn right at the sample corner."],
  ["arrive", "You have reached your destination."],
];

/** A sample route through `points`, with a step at each of the three. */
function sampleRoute(points, mode = "drive") {
  const polyline = encode(points);
  const steps = points.map((point, pointIndex) => {
    const distanceM = metersBetween(point, points[pointIndex + 1] ?? point);
    const [maneuver, instruction] = STEPS[pointIndex];
    return {
      ...point,
      pointIndex,
      maneuver,
      instruction,
      spoken: instruction,
      distanceM,
      durationS: distanceM / SPEEDS_MPS[mode],
    };
  });
  const total = (field) => steps.reduce((sum, step) => sum + step[field], 0);
  return { id: polyline, mode, polyline, steps, distanceM: total("distanceM"), durationS: total("durationS") };
}

function toPoint(text) {
  const [lat, lng] = text.split(",").map(Number);
  return { lat, lng };
}

export default {
  "/v1/routes": ({ origin, dest, mode }) => {
    const [from, to] = [toPoint(origin), toPoint(dest)];
    const corners = [
      { lat: to.lat, lng: from.lng },
      { lat: from.lat - 0.01, lng: to.lng },
      { lat: to.lat + 0.04, lng: from.lng },
    ];
    return corners.map((corner) => sampleRoute([from, corner, to], mode));
  },
};
