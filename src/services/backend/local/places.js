// Sample places round 42.5°N 1.52°E. There is map data within a degree of them, and none elsewhere.
import { metersBetween } from "../../../utils/geo/geodesic.js";
import { foldText } from "../../../utils/text/foldText.js";

const CENTER = { lat: 42.5, lng: 1.52 };
const ADDRESS = "1 Sample Street, Sampleton";

const PLACES = [
  ["Sample Café", "restaurant", 0.001, 4.5],
  ["Sample Grill", "restaurant", 0.004],
  ["Sample Hotel", "hotel", 0.002],
  ["Sample Fuel", "gas_station", 0.01],
  ["Sample Tower", "attraction", 0.02],
  ["Sampleton", "town", 0.18],
].map(([name, kind, northward, rating = null], index) => ({
  placeId: `sample-${index}`,
  name,
  kind,
  lat: CENTER.lat + northward,
  lng: CENTER.lng,
  rating,
  address: kind === "town" ? null : `${index + 2} Sample Street, Sampleton`,
  countryCode: "AD",
}));

const isCovered = ({ lat, lng }) => Math.abs(lat - CENTER.lat) < 1 && Math.abs(lng - CENTER.lng) < 1;

function searchNearby({ lat, lng, category, text }) {
  const origin = { lat: Number(lat), lng: Number(lng) };
  return PLACES.filter(({ kind }) => kind === "town" || isCovered(origin))
    .filter(({ name, kind }) => (category ? kind === category : foldText(name).includes(foldText(text))))
    .map((place) => ({ ...place, distanceM: metersBetween(origin, place) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}

export default {
  "/v1/nearby": searchNearby,
  "/v1/address": (point) => ({ address: isCovered(point) ? ADDRESS : null }),
  "/v1/coverage": (point) => ({ hasMapData: isCovered(point) }),
};
