import { setTimeout as sleep } from "node:timers/promises";
import { RETRY_GAP_MS } from "../checker/wishes.js";
import { STEP_MS } from "../status/monitor.js";

// The app gives up on an answer after 10 s.
const LONGEST_WAIT_MS = 8000;

/** Resolves once `cameraNow()` has been tried again, by whichever process checks, or when that takes too long. */
export async function nextResult(cameraNow) {
  const since = Date.now() - RETRY_GAP_MS;
  const isPending = ({ host, check }) => host && !(check?.triedAt > since || check?.holdUntil > Date.now());
  for (let waited = 0; waited < LONGEST_WAIT_MS && isPending(cameraNow()); waited += STEP_MS / 2)
    await sleep(STEP_MS / 2);
}
