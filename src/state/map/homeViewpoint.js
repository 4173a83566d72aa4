import { Dimensions } from "react-native";
import { deviceRegion } from "../../services/device/device";
import { viewpointFitting } from "../../utils/geo/bounds";
import COUNTRY_BOXES from "../../utils/geo/countryBoxes.json";

const WORLD = { lat: 30, lng: 10, zoom: 2.5 };
const PADDING = { top: 100, bottom: 100, left: 24, right: 24 };

/** Where the map opens before it has been anywhere: on the country of the device's region. */
export function homeViewpoint() {
  const box = COUNTRY_BOXES[deviceRegion()];
  if (!box) return WORLD;
  const [south, west, north, east] = box;
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  return viewpointFitting(corners, Dimensions.get("window"), PADDING);
}
