import { useQuery } from "@tanstack/react-query";
import { getRoutes } from "../services/backend/routes";
import { useTranslation } from "./languageStore";

/** A query for up to three routes. It waits while `origin` is null. */
export function useRoutes(origin, destination, mode) {
  const { language } = useTranslation();
  return useQuery({
    queryKey: ["routes", origin?.lat, origin?.lng, destination.lat, destination.lng, mode, language],
    queryFn: ({ signal }) => getRoutes(origin, destination, mode, { lang: language, signal }),
    enabled: origin !== null,
  });
}
