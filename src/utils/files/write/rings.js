import { kindOf, outlineOf } from "../../geo/shape.js";
import { wrapLng } from "../../geo/viewport.js";

function isClockwise(ring) {
  let sum = 0;
  ring.forEach((point, index) => {
    const next = ring[(index + 1) % ring.length];
    sum += wrapLng(next.lng - point.lng) * (next.lat + point.lat - 2 * ring[0].lat);
  });
  return sum > 0;
}

const closed = (ring) => [...ring, ring[0]];

/** A path's one line, or an area's or circle's closed rings, the outline first. */
export const linesOf = (shape) =>
  kindOf(shape).hasArea ? [outlineOf(shape), ...(shape.holes ?? [])].map(closed) : [outlineOf(shape)];

/** Closed rings wound as GeoJSON requires: the outline counterclockwise, and holes clockwise. */
export const withRightHandRule = (rings) =>
  rings.map((ring, index) => (isClockwise(ring) === index > 0 ? ring : [...ring].reverse()));

// Every digit of an angle, and never "1e-7", which is no decimal to GPX.
export const degreesText = (degrees) =>
  degrees !== 0 && Math.abs(degrees) < 1e-6 ? degrees.toFixed(24) : `${degrees}`;

/** "longitude latitude" pairs, with the separators of KML or of well-known text. */
export const pairsText = (line, within, between) =>
  line.map(({ lat, lng }) => degreesText(lng) + within + degreesText(lat)).join(between);
