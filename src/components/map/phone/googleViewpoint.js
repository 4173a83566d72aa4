// Google's camera aims at the middle of the padded view, and its events describe that view by its box of degrees.
import { viewpointOfBox, shiftViewpoint } from "../../../utils/geo/viewport";

const SMALLEST_PADDED_HEIGHT = 48;

export const toLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
export const fromLatLng = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

/** Padding that lifts Google's logo by `creditInset`. As much again at the top keeps the centre, where there is room. */
export function paddingFor(creditInset, height) {
  const room = Math.max(0, height - SMALLEST_PADDED_HEIGHT);
  const bottom = Math.round(Math.min(creditInset, room));
  return { top: Math.floor(Math.min(bottom, Math.max(0, room - bottom))), right: 0, bottom, left: 0 };
}

/** How far the view's true centre lies below the padded one. */
export const centerDrop = ({ top, bottom }) => (bottom - top) / 2;

export const toGoogleCamera = (viewpoint, drop, pitch) => ({
  center: toLatLng(shiftViewpoint(viewpoint, 0, -drop)),
  zoom: viewpoint.zoom,
  heading: 0,
  pitch,
});

export const fromGoogleCamera = ({ center, zoom }, drop) => shiftViewpoint({ ...fromLatLng(center), zoom }, 0, drop);

/** Exact for a flat map. A region's latitude is the mean of its edges, which is not the latitude at its centre. */
export function viewpointOfRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, width, drop) {
  // Android subtracts west from east even across the antimeridian.
  const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const box = {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - span / 2,
    east: longitude + span / 2,
  };
  return shiftViewpoint(viewpointOfBox(box, width), 0, drop);
}
