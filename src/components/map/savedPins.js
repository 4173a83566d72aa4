import Flatbush from "flatbush";
import { shapeColor } from "../../theme/shapeColor";
import { COLORS } from "../../theme/tokens";
import { footprintOf } from "../../utils/geo/footprint";
import { createViewport, MAX_ZOOM, mercatorY } from "../../utils/geo/viewport";

const KIND_ICONS = { area: "shapes", distance: "analytics", circle: "radio-button-on" };
// Pins closer than this many points, at the nearest whole zoom, become one.
const SPACING = 56;
const MARGIN = 80;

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

/** Each pin in turn gathers those within `reach` (a share of the world) that no earlier one has. */
function gather(pins, reach) {
  if (pins.length === 0) return [];
  const spots = pins.map(({ lat, lng }) => [lng / 360, mercatorY(lat)]);
  const index = new Flatbush(pins.length);
  spots.forEach(([x, y]) => index.add(x, y));
  index.finish();
  const isTaken = new Uint8Array(pins.length);
  return spots.flatMap(([x, y], leader) => {
    if (isTaken[leader]) return [];
    isTaken[leader] = 1;
    const others = index.search(x - reach, y - reach, x + reach, y + reach, (other) => !isTaken[other]);
    others.forEach((other) => (isTaken[other] = 1));
    return [[leader, ...others].map((member) => pins[member])];
  });
}

/**
 * Gives `pinsInView(camera, size)`, in which pins that would crowd each other are one pin with a `count`.
 * A pin's `target` is what a tap leads to: { measurementId }, { place }, or the pins of a { crowd }.
 */
export function indexSavedPins(measurements, favorites, describeCrowd) {
  const pins = [...measurements.map(measurementPin), ...favorites.map(favoritePin)];
  const pinsByLevel = [];

  function pinOf(crowd) {
    if (crowd.length === 1) return crowd[0];
    const [{ id, lat, lng }, count] = [crowd[0], crowd.length];
    return { id: `crowd:${id}`, lat, lng, color: COLORS.action, count, label: describeCrowd(count), target: { crowd } };
  }

  return (camera, { width, height }) => {
    const level = Math.round(camera.zoom);
    const { worldSize, project } = createViewport({ ...camera, width: 0, height: 0 });
    const reach = (SPACING / worldSize) * 2 ** (camera.zoom - level);
    pinsByLevel[level] ??= level >= MAX_ZOOM ? pins : gather(pins, reach).map(pinOf);
    return pinsByLevel[level].filter((pin) => {
      const { x, y } = project(pin);
      return Math.abs(x) < width / 2 + MARGIN && Math.abs(y) < height / 2 + MARGIN;
    });
  };
}
