import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useEffectEvent, useState } from "react";
import { useWebcamBrowserStore } from "../../../state/webcams/webcamBrowserStore";
import { FLIGHT_MS, nextTourStep, STAY_MS, STEP_DELAYS_MS } from "../../../utils/webcams/tour";
import TourGlobe from "./TourGlobe";

/** While it is mounted, moves a `useWebcamQueue` on by itself, with a flight over the globe to each camera. */
export default function Tour({ queue, outcomes, frame }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const hasGlobe = useWebcamBrowserStore((state) => state.hasGlobe);
  const { cameras, index } = queue;
  const [current, upcoming] = [cameras[index], cameras[index + 1]];
  const [stayedAt, setStayedAt] = useState(null);
  const [flyingTo, setFlyingTo] = useState(null);
  const step = nextTourStep({ current, upcoming, outcomes, hasStayed: stayedAt === current.id });

  useEffect(() => {
    const timers = [setTimeout(setFlyingTo, FLIGHT_MS, null), setTimeout(setStayedAt, STAY_MS, current.id)];
    return () => {
      timers.forEach(clearTimeout);
      setStayedAt(null);
    };
  }, [current.id]);

  const takeStep = useEffectEvent(() => {
    if (step === "startOver") return queue.startOver();
    if (step !== "advance") return queue.skip();
    setFlyingTo(upcoming.id);
    return queue.move(1);
  });
  useEffect(() => {
    if (!step) return undefined;
    const timer = setTimeout(takeStep, STEP_DELAYS_MS[step]);
    return () => clearTimeout(timer);
  }, [step, cameras, index]);

  return hasGlobe && <TourGlobe camera={current} isFlying={flyingTo === current.id} frame={frame} />;
}
