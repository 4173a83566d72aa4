import { useQuery } from "@tanstack/react-query";
import { reverseGeocode } from "../../services/backend/places";
import { useTranslation } from "../app/languageStore";

/** A query whose data is the address at `point`, or null where there is none. Without a point it waits. */
export function useAddress(point, options) {
  const { language } = useTranslation();
  return useQuery({
    queryKey: ["address", point?.lat, point?.lng, language],
    queryFn: ({ signal }) => reverseGeocode(point.lat, point.lng, { lang: language, signal }),
    enabled: Boolean(point),
    ...options,
  });
}
