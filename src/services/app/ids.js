import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

// A clock that is further behind than this was set back, and is believed.
const MAX_LEAD_MS = 1000;

let lastMs = 0;

export const newId = () => v4({ random: getRandomBytes(16) });

/** A new record's `createdAt`. Lists are in its order, so two records of one millisecond get different ones. */
export function newCreationTime() {
  const now = Date.now();
  lastMs = now <= lastMs && lastMs - now < MAX_LEAD_MS ? lastMs + 1 : now;
  return new Date(lastMs).toISOString();
}
