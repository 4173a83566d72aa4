// Distances and directions along true WGS84 geodesics. Points are { lat, lng } in degrees.
import geographiclib from "geographiclib-geodesic";
import { measureShortEdges } from "./shortEdges.js";

const { Geodesic } = geographiclib;
const { WGS84 } = Geodesic;

export const metersBetween = (a, b) => WGS84.Inverse(a.lat, a.lng, b.lat, b.lng, Geodesic.DISTANCE).s12;

/** Degrees clockwise from true north, from 0 up to 360, on leaving `a` for `b`. */
export const bearingBetween = (a, b) => (WGS84.Inverse(a.lat, a.lng, b.lat, b.lng, Geodesic.AZIMUTH).azi1 + 360) % 360;

export function pointAt(origin, bearing, meters) {
  const { lat2, lon2 } = WGS84.Direct(origin.lat, origin.lng, bearing, meters);
  return { lat: lat2, lng: lon2 };
}

/** The point `share` (0 to 1) of the way from `a` to `b`. */
export function pointBetween(a, b, share) {
  const { azi1, s12 } = WGS84.Inverse(a.lat, a.lng, b.lat, b.lng);
  return pointAt(a, azi1, s12 * share);
}

function polygonOf(points) {
  const polygon = WGS84.Polygon(false);
  for (const { lat, lng } of points) polygon.AddPoint(lat, lng);
  return polygon;
}

/** The area (whatever the winding) and length of a closed ring, or the length of an open path. */
export function measureOutline(points, isClosed) {
  const bySeries = measureShortEdges(points, isClosed, metersBetween);
  if (bySeries) return bySeries;
  const { area, perimeter } = polygonOf(points).Compute(false, true);
  return { areaM2: Math.abs(area), lengthM: perimeter };
}

/** Positive for a counter-clockwise ring. */
export const signedArea = (ring) => polygonOf(ring).Compute(false, true).area;

/** Gives a function from `b` to the signed area of the triangle `a`, `b`, `c`, which costs two edges. */
export function triangleOn(a, c) {
  const base = polygonOf([c, a]);
  return (b) => base.TestPoint(b.lat, b.lng, false, true).area;
}

/** A line or ring that grows: `add(point)` extends it, and `sizesWith(point)` measures it with one point more. */
export function growingOutline(points, isClosed) {
  const outline = WGS84.Polygon(!isClosed);
  const add = ({ lat, lng }) => outline.AddPoint(lat, lng);
  points.forEach(add);
  return {
    add,
    sizesWith({ lat, lng }) {
      const { area = 0, perimeter } = outline.TestPoint(lat, lng, false, true);
      return { areaM2: Math.abs(area), lengthM: perimeter };
    },
  };
}

const EARTH_M2 = 510_065_621_724_088.4;

/** A ring parts the Earth in two; this is the smaller part, given any sum of signed areas that make up the ring. */
export const enclosedArea = (signedM2) => Math.abs(signedM2 - EARTH_M2 * Math.round(signedM2 / EARTH_M2));
