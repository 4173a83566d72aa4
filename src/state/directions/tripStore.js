import { useEffect } from "react";
import { create } from "zustand";
import { getRoutes } from "../../services/backend/routes";
import * as guidance from "../../utils/guidance/session";
import { useTranslation } from "../app/languageStore";
import { useSettingsStore } from "../app/settingsStore";
import { useLocationStore, useLocationUpdates } from "../gps/locationStore";

/** `session` is the navigation session of utils/guidance. It is never stored. */
export const useTripStore = create(() => ({ session: guidance.IDLE_SESSION }));

const currentSession = () => useTripStore.getState().session;
const advance = (step, ...event) => useTripStore.setState({ session: step(currentSession(), ...event) });

export const startTrip = (destination, route) =>
  useTripStore.setState({ session: guidance.followRoute(guidance.requestRoutes(destination), route) });

async function reroute(session) {
  const { lengthUnit } = useSettingsStore.getState();
  const options = { lang: useTranslation.getState().language, lengthUnit, heading: session.course };
  const request = getRoutes(session.position, guidance.destinationOf(session), session.route.mode, options);
  const [route] = await request.catch(() => []);
  // The answer belongs to this trip only, and another may have begun since.
  if (currentSession().line !== session.line) return;
  advance(route ? guidance.followRoute : guidance.failReroute, route);
}

function followFix({ fix }, before) {
  if (!fix || fix === before.fix) return;
  const wasRerouting = currentSession().state === "rerouting";
  advance(guidance.applyFix, fix, Date.now());
  if (!wasRerouting && currentSession().state === "rerouting") reroute(currentSession());
}

/** Feeds GPS fixes to the trip while the caller is mounted, and ends the trip after. */
export function useTripTracking() {
  useLocationUpdates(useTripStore((state) => guidance.isUnderWay(state.session)));
  useEffect(() => {
    followFix(useLocationStore.getState(), {});
    const unsubscribe = useLocationStore.subscribe(followFix);
    return () => {
      unsubscribe();
      advance(guidance.endSession);
    };
  }, []);
}
