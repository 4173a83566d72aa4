/** Fixes worse than this are not trusted for a maximum speed. */
const MAX_ACCURACY_M = 20;

/** A fix's speed in m/s, or null where the device gives none (iOS gives -1). */
export const speedOf = (fix) => (Number.isFinite(fix?.speedMps) && fix.speedMps >= 0 ? fix.speedMps : null);

export function raiseMaxSpeed(maxSpeedMps, fix) {
  const isTrusted = Number.isFinite(fix.accuracyM) && fix.accuracyM >= 0 && fix.accuracyM <= MAX_ACCURACY_M;
  return isTrusted ? Math.max(maxSpeedMps, speedOf(fix) ?? 0) : maxSpeedMps;
}
