import { setTimeout as sleep } from "node:timers/promises";

/** Repeats `check` until it stops throwing, and resolves to its result. */
export async function eventually(check, timeoutMs = 45_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(100);
    }
  }
}
