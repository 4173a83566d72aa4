import { create } from "zustand";

const MEMORY_MS = 10 * 60_000;

// The backend may reach a camera that this device cannot, and it takes a while to notice one that has died.
const useFailures = create(() => ({ failedAt: {} }));

export const hasJustFailed = (id) => Date.now() - useFailures.getState().failedAt[id] < MEMORY_MS;

/** Notes whether a camera played on this device. */
export function noteOutcome(id, outcome) {
  const others = Object.entries(useFailures.getState().failedAt).filter(([key]) => key !== id && hasJustFailed(key));
  useFailures.setState({ failedAt: Object.fromEntries(outcome === "failed" ? [...others, [id, Date.now()]] : others) });
}
