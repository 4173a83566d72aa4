import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { getRoutes } from "../../services/backend/routes";
import { metersBetween } from "../../utils/geo/geodesic";
import { useTranslation } from "../app/languageStore";
import { useLocationStore, useLocationUpdates } from "../gps/locationStore";

const NO_ROUTES = [];

// Routes from "my location" are asked for again after moving this far, and not at every fix.
const ORIGIN_STEP_M = 200;

/** The routes to `destination` from `chosenOrigin` or, where that is null, from here; and which one is chosen. */
export function useRoutePlan({ chosenOrigin, destination, mode, isActive }) {
  const { language } = useTranslation();
  const fix = useLocationStore((state) => state.fix);
  const [here, setHere] = useState(null);
  const [chosenId, setChosenId] = useState(null);
  useLocationUpdates(isActive);
  if (isActive && fix && (!here || metersBetween(here, fix) > ORIGIN_STEP_M)) setHere(fix);

  const origin = chosenOrigin ?? here;
  const query = useQuery({
    queryKey: ["routes", origin?.lat, origin?.lng, destination.lat, destination.lng, mode, language],
    queryFn: ({ signal }) => getRoutes(origin, destination, mode, { lang: language, signal }),
    enabled: origin !== null,
  });

  const routes = query.data ?? NO_ROUTES;
  const chosen = routes.find(({ id }) => id === chosenId) ?? routes[0];
  return { origin, query, routes, chosen, choose: (route) => setChosenId(route.id) };
}
