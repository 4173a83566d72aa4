import { useQuery } from "@tanstack/react-query";
import { searchNearby } from "../../services/backend/places";
import { useTranslation } from "../app/languageStore";

const bestFirst = (places) => [...places.filter(({ isBest }) => isBest), ...places.filter(({ isBest }) => !isBest)];

/** A query for the places round `origin` that match `wanted`, which is { category } or { text }. */
export function useNearby({ lat, lng }, wanted) {
  const { language } = useTranslation();
  return useQuery({
    queryKey: ["nearby", lat, lng, wanted, language],
    queryFn: ({ signal }) => searchNearby(lat, lng, wanted, { lang: language, signal }).then(bestFirst),
    // While the user types on, the last matches stay in view.
    placeholderData: (places, previous) => (wanted.text && previous?.queryKey[3].text ? places : undefined),
  });
}
