import { useIsFocused } from "@react-navigation/native";
import { nearQuery } from "../../utils/webcams/queries";
import { SUN_EVENTS } from "../../utils/webcams/twilight";
import { useLocationStore, useLocationUpdates } from "../gps/locationStore";
import { useSettledText } from "../app/useSettled";
import { useFilterQuery, useWebcamBrowserStore } from "./webcamBrowserStore";
import { useWebcamShelfStore } from "./webcamShelfStore";

export const useSearchText = () => useSettledText(useWebcamBrowserStore((state) => state.text.trim()));

/** The backend query for the open list, or null while "nearest" has no position yet. */
export function useSectionQuery({ kind, countryCode }) {
  const query = { ...useFilterQuery(), text: useSearchText() };
  const ids = useWebcamShelfStore((state) => (kind === "favorites" ? state.favoriteIds : state.recentIds));
  const near = useLocationStore(({ fix }) => (kind === "nearest" && fix ? nearQuery(fix).near : null));
  useLocationUpdates(useIsFocused() && kind === "nearest");

  if (kind === "country") return { ...query, country: countryCode };
  if (SUN_EVENTS.includes(kind)) return { ...query, daylight: null, sun: kind };
  if (kind === "nearest") return near && { ...query, near };
  // A road camera that somebody chose is never hidden from them.
  return { ...query, roads: null, ids };
}
