import { destinationOf, isAtDestination, shortfallOf } from "../../utils/guidance/session";
import { useTranslation } from "../app/languageStore";
import { useSettingsStore } from "../app/settingsStore";

/** "The road ends 695 m short", or null where `route` reaches `destination`. */
export function shortfallText(route, destination) {
  const { t, format } = useTranslation.getState();
  const meters = shortfallOf(route, destination);
  const distance = format.travel(meters, useSettingsStore.getState().lengthUnit);
  return meters > 0 ? t(`directions.endsShort.${route.mode}`, { distance }) : null;
}

/** What to show and say once a session has arrived. */
export const arrivalText = (session) =>
  (!isAtDestination(session) && shortfallText(session.route, destinationOf(session))) ||
  useTranslation.getState().t("directions.arrived");
