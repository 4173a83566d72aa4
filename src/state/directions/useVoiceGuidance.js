import { useEffect } from "react";
import { speak, stopSpeaking } from "../../services/device/speech";
import { progressOf } from "../../utils/guidance/progress";
import { destinationOf } from "../../utils/guidance/session";
import { useTranslation } from "../app/languageStore";
import { useSettingsStore } from "../app/settingsStore";
import { arrivalText, shortfallText } from "./arrivalText";
import { useTripStore } from "./tripStore";

/** What there is to say in a session, as [key, text] pairs. A key is spoken once a route. */
function cuesOf(session) {
  const { t, format } = useTranslation.getState();
  if (session.state === "arrived") return [["arrived", arrivalText(session)]];
  if (session.state === "rerouting") return [["rerouting", t("directions.rerouting")]];
  if (session.state !== "navigating") return [];

  const { step, stepIndex, toStepM, isNear } = progressOf(session);
  const departure = stepIndex <= 1 ? [["depart", session.route.steps[0].spoken]] : [];
  const distance = format.travel(Math.round(toStepM / 10) * 10, useSettingsStore.getState().lengthUnit);
  const isLast = stepIndex === session.route.steps.length - 1;
  // The last step's own words say that we have arrived, so they wait until that is true.
  if (isLast) {
    const text = shortfallText(session.route, destinationOf(session)) ?? t("directions.destinationAhead", { distance });
    return [...departure, [`${stepIndex}`, text]];
  }
  if (isNear) return [...departure, [`${stepIndex} near`, step.spoken]];
  return [...departure, [`${stepIndex}`, t("directions.stepAhead", { distance, instruction: step.spoken })]];
}

/** Speaks the trip's maneuvers while the caller is mounted and the voice is on. */
export function useVoiceGuidance() {
  const isOn = useSettingsStore((state) => state.voiceOn);

  useEffect(() => {
    if (!isOn) return undefined;
    let spoken = { line: null };
    function announce({ session }) {
      if (spoken.line !== session.line) spoken = { line: session.line, keys: new Set() };
      for (const [key, text] of cuesOf(session)) {
        if (text && !spoken.keys.has(key)) speak(text, useTranslation.getState().language);
        spoken.keys.add(key);
      }
    }
    announce(useTripStore.getState());
    const unsubscribe = useTripStore.subscribe(announce);
    return () => {
      unsubscribe();
      stopSpeaking();
    };
  }, [isOn]);
}
