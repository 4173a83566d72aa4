import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useLocationStore, useLocationUpdates } from "../../state/gps/locationStore";
import { useTranslation } from "../../state/app/languageStore";
import { useSettledText } from "../../state/app/useSettled";
import { readPosition } from "../../utils/geo/position/readPosition";

/**
 * A search by text or by category, round the user (`scope` "me") or round `mapOrigin` ("map").
 * `reading` is what `readPosition` gave, where the text is meant as a position.
 * `wanted` is null until there is something to ask, and `origin` is null while a category waits for the position.
 */
export function usePlaceSearch(mapOrigin) {
  const [text, setText] = useState("");
  const [category, setCategory] = useState(null);
  const [scope, setScope] = useState("me");

  // The first fix stands, so that the list does not shuffle under a finger as the user walks.
  const [here, setHere] = useState(null);
  const fix = useLocationStore((state) => (here ? null : state.fix));
  if (fix) setHere({ lat: fix.lat, lng: fix.lng });
  useLocationUpdates(useIsFocused() && !here);

  const { language } = useTranslation();
  const reading = readPosition(text, language);
  const isWords = reading.problem === "unreadable";
  const words = isWords ? text.trim() : "";
  const settledText = useSettledText(words);

  return {
    text,
    reading: isWords || category ? null : reading,
    category,
    scope,
    setScope,
    hasScope: Boolean(category || (words && here)),
    wanted: category ? { category } : settledText ? { text: settledText } : null,
    origin: scope === "map" ? mapOrigin : (here ?? (category ? null : mapOrigin)),
    type(next) {
      setText(next);
      setCategory(null);
    },
    toggleCategory: (chosen) => setCategory(chosen === category ? null : chosen),
  };
}
