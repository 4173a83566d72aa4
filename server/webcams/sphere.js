// Points as unit vectors, which order by distance and average without trouble at the antimeridian.
const RADIANS = Math.PI / 180;

export function unitVector({ lat, lng }) {
  const ring = Math.cos(lat * RADIANS);
  return [ring * Math.cos(lng * RADIANS), ring * Math.sin(lng * RADIANS), Math.sin(lat * RADIANS)];
}

export const pointTowards = ({ x, y, z }) => ({
  lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
  lng: Math.atan2(y, x) / RADIANS,
});
