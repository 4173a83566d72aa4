// What the backend has fetched unasked in the last 24 hours, against its daily budget.
const SLOT_MS = 10 * 60_000;
const SLOTS = { hour: 6, day: 144 };

/** How much of the budget may be gone before each kind of work stops. The rest is kept for what people look at. */
export const SHARE = { roads: 0.15, routine: 0.4, all: 1 };

export const currentSlot = () => Math.floor(Date.now() / SLOT_MS);
export const oldestSlot = () => currentSlot() - SLOTS.day;

export function createBudget(dailyBytes) {
  const unsaved = new Map();
  let saved = [];

  function spentIn(count) {
    const last = currentSlot();
    let sum = 0;
    for (const slots of [saved, unsaved])
      for (const [slot, bytes] of slots) if (slot <= last && slot >= last - count) sum += bytes;
    return sum;
  }

  return {
    spend(bytes) {
      const slot = currentSlot();
      if (!unsaved.has(slot)) for (const old of unsaved.keys()) if (old < oldestSlot()) unsaved.delete(old);
      unsaved.set(slot, (unsaved.get(slot) ?? 0) + bytes);
    },
    allows: (share) => spentIn(SLOTS.day) < share * dailyBytes,
    /** Whether the last hour took less than its part of `share`, and of what is left. Work that can wait asks this. */
    isOnPace(share) {
      const allowed = share * dailyBytes;
      return spentIn(SLOTS.hour) < Math.min(allowed / 24, (allowed - spentIn(SLOTS.day)) / 8);
    },
    /** `exchange(unsaved)` stores our `[slot, bytes]` pairs, and returns those of all processes. It may throw. */
    share(exchange) {
      saved = exchange(unsaved);
      unsaved.clear();
    },
  };
}
