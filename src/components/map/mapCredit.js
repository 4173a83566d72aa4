import { Platform } from "react-native";

const OPEN_MAP_CREDIT = "© OpenStreetMap · Natural Earth · GeoNames";

export const googleCredit = (copyright) => ["Google Maps", copyright].filter(Boolean).join(" · ");

/** The credit of the backend's own map, whose stand-in for satellite imagery has NASA's picture of the Earth. */
export const openMapCredit = (mapType) => (mapType === "standard" ? OPEN_MAP_CREDIT : `${OPEN_MAP_CREDIT} · NASA`);

let shownGoogleCredit = Platform.OS === "web" ? null : googleCredit();

/** The web map passes on Google's credit for the ground in view, or null while it draws the backend's map. */
export function noteGoogleCredit(credit) {
  shownGoogleCredit = credit;
}

/** Whom to credit on a picture of the map. */
export const mapCredit = (mapType) => shownGoogleCredit ?? openMapCredit(mapType);
