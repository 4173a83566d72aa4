import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { nearQuery } from "../utils/webcams/queries";
import { useLocationStore, useLocationUpdates } from "./locationStore";
import { useFilterQuery, useWebcamBrowserStore } from "./webcamBrowserStore";
import { useWebcamShelfStore } from "./webcamShelfStore";

const TYPING_PAUSE_MS = 200;

/** The search text once typing pauses. Clearing it counts at once. */
export function useSearchText() {
  const text = useWebcamBrowserStore((state) => state.text.trim());
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}

/** The backend query for the open list, or null while "nearest" has no position yet. */
export function useSectionQuery({ kind, countryCode }) {
  const query = { ...useFilterQuery(), text: useSearchText() };
  const ids = useWebcamShelfStore((state) => (kind === "favorites" ? state.favoriteIds : state.recentIds));
  const near = useLocationStore(({ fix }) => (kind === "nearest" && fix ? nearQuery(fix).near : null));
  useLocationUpdates(useIsFocused() && kind === "nearest");

  if (kind === "country") return { ...query, country: countryCode };
  if (kind === "nearest") return near && { ...query, near };
  // A road camera that somebody chose is never hidden from them.
  return { ...query, roads: null, ids };
}
