// Web Mercator for a flat, north-up map. At zoom 0 the world is 256 points wide, as on Google Maps.
import { clamp, RADIANS } from "../math.js";

const WORLD_SIZE = 256;
export const MAX_MAP_LAT = 85.0511287798;

/** Brings a longitude, or a difference of two, into -180…180. */
export const wrapLng = (lng) => lng - 360 * Math.round(lng / 360);

/** From 0 at the map's northern edge to 1 at its southern edge. */
export function mercatorY(lat) {
  const clamped = clamp(lat, -MAX_MAP_LAT, MAX_MAP_LAT);
  return 0.5 - Math.atanh(Math.sin(clamped * RADIANS)) / (2 * Math.PI);
}

export const latOfMercatorY = (y) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;

/** `project` gives the copy of a point that is nearest to the centre, so it works across the antimeridian. */
export function createViewport({ lat, lng, zoom, width, height }) {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const centerY = mercatorY(lat);
  return {
    width,
    height,
    worldSize,
    project: (point) => ({
      x: width / 2 + (wrapLng(point.lng - lng) / 360) * worldSize,
      y: height / 2 + (mercatorY(point.lat) - centerY) * worldSize,
    }),
    unproject: ({ x, y }) => ({
      lat: latOfMercatorY(centerY + (y - height / 2) / worldSize),
      lng: wrapLng(lng + ((x - width / 2) / worldSize) * 360),
    }),
  };
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 21;
const EQUATOR_M = 40_075_016.686;

/** The ground covered by one point at the viewpoint's centre. */
export const metersPerPoint = ({ lat, zoom }) => (EQUATOR_M * Math.cos(lat * RADIANS)) / (WORLD_SIZE * 2 ** zoom);

/** The zoom at which `share` of the world's width or height spans `points`. */
export const zoomSpanning = (share, points) => Math.log2(points / (share * WORLD_SIZE));

/** The viewpoint whose centre lies `x` points to the right of this one's and `y` points below. */
export const shiftViewpoint = (viewpoint, x, y) => ({
  ...createViewport({ ...viewpoint, width: 0, height: 0 }).unproject({ x, y }),
  zoom: viewpoint.zoom,
});

/** The viewpoint of a flat map `width` points wide, from the box that it shows. */
export function viewpointOfBox({ south, north, west, east }, width) {
  return {
    lat: latOfMercatorY((mercatorY(south) + mercatorY(north)) / 2),
    lng: wrapLng((west + east) / 2),
    zoom: zoomSpanning((east - west) / 360, width),
  };
}

/** The box that a flat map shows. `west` and `east` may pass ±180. */
export function boxOfViewpoint(viewpoint, { width, height }) {
  const { worldSize, unproject } = createViewport({ ...viewpoint, width, height });
  const halfSpan = (180 * width) / worldSize;
  return {
    south: unproject({ x: 0, y: height }).lat,
    north: unproject({ x: 0, y: 0 }).lat,
    west: viewpoint.lng - halfSpan,
    east: viewpoint.lng + halfSpan,
  };
}
