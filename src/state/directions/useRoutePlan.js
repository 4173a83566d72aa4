import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { getRoutes } from "../../services/backend/routes";
import { metersBetween } from "../../utils/geo/geodesic";
import { courseOf } from "../../utils/gps/course";
import { keepChoice } from "../../utils/guidance/keepChoice";
import { useTranslation } from "../app/languageStore";
import { useSettingsStore } from "../app/settingsStore";
import { useLocationStore, useLocationUpdates } from "../gps/locationStore";

const NO_ROUTES = [];

// Routes from "my location" are asked for again after moving this far, and not at every fix.
const ORIGIN_STEP_M = 200;

/** The routes to `destination` from `chosenOrigin` or, where that is null, from here; and which one is chosen. */
export function useRoutePlan({ chosenOrigin, destination, mode, isActive }) {
  const { language } = useTranslation();
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const fix = useLocationStore((state) => state.fix);
  const [here, setHere] = useState(null);
  const [choice, setChoice] = useState(null);
  useLocationUpdates(isActive);
  if (isActive && fix && (!here || metersBetween(here, fix) > ORIGIN_STEP_M)) setHere(fix);

  const origin = chosenOrigin ?? here;
  const trip = [
    chosenOrigin?.lat,
    chosenOrigin?.lng,
    destination.lat,
    destination.lng,
    mode,
    language,
    lengthUnit,
  ].join();
  const heading = origin && courseOf(origin);
  const query = useQuery({
    queryKey: ["routes", trip, origin?.lat, origin?.lng, heading],
    queryFn: ({ signal }) => getRoutes(origin, destination, mode, { lang: language, lengthUnit, heading, signal }),
    enabled: origin !== null,
    // The routes from a little way back stay in view meanwhile.
    placeholderData: (routes, previous) => (previous?.queryKey[1] === trip ? routes : undefined),
  });

  const fresh = query.data ?? NO_ROUTES;
  const wanted = choice?.trip === trip && query.data ? choice.route : null;
  const shown = useMemo(() => keepChoice(fresh, wanted, origin), [fresh, wanted, origin]);
  return { origin, query, ...shown, choose: (route) => setChoice({ trip, route }) };
}
