import { useEffect } from "react";
import { minValue, number, pipe, string } from "valibot";
import { raiseMaxSpeed } from "../../utils/gps/speed";
import { useLocationStore } from "./locationStore";
import { createStoredValue } from "../app/storedValue";

const freshStats = () => ({ maxSpeedMps: 0, resetAt: new Date().toISOString() });

const stats = createStoredValue(
  "gpsStats",
  { maxSpeedMps: pipe(number(), minValue(0)), resetAt: string() },
  freshStats,
);

export const loadGpsStats = stats.load;

export const resetMaxSpeed = () => stats.update(freshStats());

// Only a new maximum is written, so most fixes cost no write.
function recordFix({ fix }) {
  const { maxSpeedMps } = stats.useStore.getState();
  const raised = fix ? raiseMaxSpeed(maxSpeedMps, fix) : maxSpeedMps;
  if (raised > maxSpeedMps) stats.update({ maxSpeedMps: raised });
}

/** The maximum speed in m/s, which follows the GPS for as long as the caller is mounted. */
export function useMaxSpeed() {
  useEffect(() => useLocationStore.subscribe((state, before) => state.fix !== before.fix && recordFix(state)), []);
  return stats.useStore((state) => state.maxSpeedMps);
}
