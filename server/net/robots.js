// What hosts let robots fetch (RFC 9309).
import { LRUCache } from "lru-cache";
import robotsParser from "robots-parser";
import { USER_AGENT } from "./outgoing.js";
import { OutgoingError } from "./OutgoingError.js";

const DAY_MS = 24 * 3_600_000;
const UNREADABLE_MS = 10 * 60_000;
const LIMITS = { maxBytes: 512_000, keepBytes: 512_000 };

/**
 * Returns `requireLeave(url)`, which throws unless a robot may fetch it. `fetchFile(url, limits)` gives `{ bytes }`, and
 * `isListening(url)` whether a host takes connections.
 */
export function createRobots(fetchFile, isListening) {
  async function fetchMethod(origin, _stale, { options }) {
    const address = `${origin}/robots.txt`;
    try {
      return robotsParser(address, String((await fetchFile(address, LIMITS)).bytes));
    } catch (error) {
      // Some hosts drop or ignore a request for any path but their cameras', which says nothing about those.
      const isUnanswered = error.kind === "connection";
      if (error.kind === "withheld" || (isUnanswered && !(await isListening(address)))) throw error;
      const isBroken = isUnanswered || error.statusCode >= 500 || error.statusCode === 429;
      if (isBroken) options.ttl = UNREADABLE_MS;
      return { isDisallowed: () => isBroken, isBroken };
    }
  }
  const rules = new LRUCache({ max: 5000, ttl: DAY_MS, fetchMethod, ignoreFetchAbort: true });

  return async function requireLeave(url) {
    const robots = await rules.fetch(url.origin);
    if (!robots.isDisallowed(url.href, USER_AGENT)) return;
    throw new OutgoingError(
      "withheld",
      robots.isBroken ? "the host's robots.txt cannot be read" : "robots.txt bars it",
      {
        askAgainMs: robots.isBroken ? UNREADABLE_MS : DAY_MS,
      },
    );
  };
}
