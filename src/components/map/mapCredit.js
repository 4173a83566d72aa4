import { Platform } from "react-native";

/** The credit of the backend's own map. Zoomed out, each of its types shows NASA's picture of the Earth. */
export const OPEN_MAP_CREDIT = "© OpenStreetMap · Natural Earth · GeoNames · NASA";

export const googleCredit = (copyright) => ["Google Maps", copyright].filter(Boolean).join(" · ");

let shownGoogleCredit = Platform.OS === "web" ? null : googleCredit();

/** The web map passes on Google's credit for the ground in view, or null while it draws the backend's map. */
export function noteGoogleCredit(credit) {
  shownGoogleCredit = credit;
}

/** Whom to credit on a picture of the map. */
export const mapCredit = () => shownGoogleCredit ?? OPEN_MAP_CREDIT;
