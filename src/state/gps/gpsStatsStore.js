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

// Whichever screen has the GPS on, its fixes count.
useLocationStore.subscribe((state, before) => state.fix !== before.fix && recordFix(state));

/** The maximum speed in m/s. */
export const useMaxSpeed = () => stats.useStore((state) => state.maxSpeedMps);
