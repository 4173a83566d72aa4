import Supercluster from "supercluster";
import { shapeColor } from "../../theme/shapeColor";
import { COLORS } from "../../theme/tokens";
import { footprintOf } from "../../utils/geo/footprint";
import { boxOfCamera, MAX_ZOOM, MIN_ZOOM, wrapLng } from "../../utils/geo/viewport";

const KIND_ICONS = { area: "shapes", distance: "analytics", circle: "radio-button-on" };
const CLUSTERING = { radius: 64, extent: 256, minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM - 2 };
const OVERSCAN = 1.25;

const measurementPin = (measurement) => ({
  id: `measurement:${measurement.id}`,
  ...footprintOf(measurement).pin,
  color: shapeColor(measurement),
  icon: KIND_ICONS[measurement.kind],
  label: measurement.name,
  target: { measurementId: measurement.id },
});

const favoritePin = (favorite) => ({
  id: `favorite:${favorite.id}`,
  lat: favorite.lat,
  lng: favorite.lng,
  color: COLORS.dangerBright,
  icon: "heart",
  label: favorite.name,
  target: { place: favorite },
});

/**
 * Gives `pinsInView(camera, size)`, in which pins that would crowd each other are one pin with a `count`.
 * A pin's `target` is what a tap leads to: { measurementId }, { place }, or the { camera } that parts a crowd.
 */
export function indexSavedPins(measurements, favorites, describeCrowd) {
  const index = new Supercluster(CLUSTERING).load(
    [...measurements.map(measurementPin), ...favorites.map(favoritePin)].map((pin) => ({
      type: "Feature",
      properties: pin,
      geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
    })),
  );
  const crowds = new Map();

  function crowdPin({ id, geometry, properties: { point_count: count } }) {
    if (!crowds.has(id)) {
      const center = { lat: geometry.coordinates[1], lng: wrapLng(geometry.coordinates[0]) };
      const target = { camera: { ...center, zoom: index.getClusterExpansionZoom(id) + 0.5 } };
      crowds.set(id, {
        id: `crowd:${id}`,
        ...center,
        color: COLORS.action,
        count,
        label: describeCrowd(count),
        target,
      });
    }
    return crowds.get(id);
  }

  return (camera, { width, height }) => {
    const { west, south, east, north } = boxOfCamera(camera, { width: width * OVERSCAN, height: height * OVERSCAN });
    return index
      .getClusters([west, south, east, north], Math.round(camera.zoom))
      .map((feature) => (feature.properties.cluster ? crowdPin(feature) : feature.properties));
  };
}
