import { Platform } from "react-native";
import { buildSettings } from "../../services/device";

export const OPEN_MAP_CREDIT = "© OpenStreetMap contributors · Natural Earth · GeoNames";

let googleCopyright = "";

/** Google names the owners of the imagery in view; the web map passes on the latest. */
export function noteGoogleCopyright(text) {
  googleCopyright = text;
}

/** Whom to credit on a picture of the map. */
export function mapCredit(mapType) {
  if (Platform.OS !== "web" || buildSettings().googleMapsKey) {
    return ["Google Maps", googleCopyright].filter(Boolean).join(" · ");
  }
  return mapType === "standard" ? OPEN_MAP_CREDIT : `${OPEN_MAP_CREDIT} · NASA`;
}
