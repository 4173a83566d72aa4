import { shapeColor } from "../../theme/shapeColor";
import { COLORS } from "../../theme/tokens";
import { gatherCrowds } from "../../utils/geo/crowds";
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
  measurement,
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

// Records never change in place, so each keeps its pin, and the map need not draw that pin again.
const pinsByRecord = new WeakMap();

function pinOfRecord(record) {
  if (!pinsByRecord.has(record)) pinsByRecord.set(record, record.points ? measurementPin(record) : favoritePin(record));
  return pinsByRecord.get(record);
}

const pointOf = (record) => (record.points ? footprintOf(record).pin : record);

// `x` and `y` are shares of the world.
function spotOf(record) {
  const { lat, lng } = pointOf(record);
  return { record, x: lng / 360, y: mercatorY(lat) };
}

/**
 * Gives `pinsInView(viewpoint, size)`, in which pins that would crowd each other are one pin with a `count`.
 * A pin's `target` is what a tap leads to: { measurementId }, { place }, or the points of a { crowd }.
 * Only what comes into view is made into a pin.
 */
export function indexSavedPins(measurements, favorites, describeCrowd) {
  const spots = [...measurements, ...favorites].map(spotOf);
  const crowdsByLevel = [];
  const crowdPins = new Map();

  function pinOf(crowd) {
    const first = pinOfRecord(crowd[0].record);
    const count = crowd.length;
    if (count === 1) return first;
    if (!crowdPins.has(crowd)) {
      const target = { crowd: crowd.map(({ record }) => pointOf(record)) };
      const look = { color: COLORS.action, count, label: describeCrowd(count) };
      crowdPins.set(crowd, { id: `crowd:${first.id}`, lat: first.lat, lng: first.lng, ...look, target });
    }
    return crowdPins.get(crowd);
  }

  return (viewpoint, { width, height }) => {
    const level = Math.round(viewpoint.zoom);
    const { worldSize } = createViewport({ ...viewpoint, width: 0, height: 0 });
    const reach = (SPACING / worldSize) * 2 ** (viewpoint.zoom - level);
    crowdsByLevel[level] ??= level >= MAX_ZOOM ? spots.map((spot) => [spot]) : gatherCrowds(spots, reach);
    const [middleX, middleY] = [viewpoint.lng / 360, mercatorY(viewpoint.lat)];
    const [halfWidth, halfHeight] = [width, height].map((side) => (side / 2 + MARGIN) / worldSize);
    const isInView = ({ x, y }) =>
      Math.abs(y - middleY) < halfHeight && Math.abs(x - middleX - Math.round(x - middleX)) < halfWidth;
    return crowdsByLevel[level].filter((crowd) => isInView(crowd[0])).map(pinOf);
  };
}
