// Distances and directions along true WGS84 geodesics. Points are { lat, lng } in degrees.
import geographiclib from "geographiclib-geodesic";

const { Geodesic } = geographiclib;
const { WGS84 } = Geodesic;

export const metersBetween = (a, b) => WGS84.Inverse(a.lat, a.lng, b.lat, b.lng, Geodesic.DISTANCE).s12;

/** Degrees clockwise from true north, from 0 up to 360, on leaving `a` for `b`. */
export const bearingBetween = (a, b) => (WGS84.Inverse(a.lat, a.lng, b.lat, b.lng, Geodesic.AZIMUTH).azi1 + 360) % 360;

export function pointAt(origin, bearing, meters) {
  const { lat2, lon2 } = WGS84.Direct(origin.lat, origin.lng, bearing, meters);
  return { lat: lat2, lng: lon2 };
}

/** The area (whatever the winding) and length of a closed ring, or the length of an open path. */
export function measureOutline(points, isClosed) {
  const outline = WGS84.Polygon(!isClosed);
  for (const { lat, lng } of points) outline.AddPoint(lat, lng);
  const { area = 0, perimeter } = outline.Compute(false, true);
  return { areaM2: Math.abs(area), lengthM: perimeter };
}
