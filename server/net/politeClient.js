// Requests to cameras, within what their hosts allow, our line carries and the day's budget leaves.
import { createBudget, SHARE } from "./budget.js";
import { createLine } from "./line.js";
import { createOutgoing } from "./outgoing.js";
import { OutgoingError } from "./OutgoingError.js";
import { isRoutine, isUnasked, PRIORITY } from "./priority.js";
import { createRobots } from "./robots.js";
import { createTransfer } from "./transfer.js";
import { createTurns } from "./turns.js";

const SILENCE_MS = 8000;
const CROWDED_RETRIES = 3;
const MAX_HOLD_MS = 24 * 3_600_000;
const DEFAULT_HOLD_MS = 60_000;
// One Retry-After may be about one camera. This many in a row are about us, and pause the whole host.
const REFUSALS_TO_PAUSE = 3;
// What a request costs besides its body: headers, and for https a handshake with its certificates.
const OVERHEAD_BYTES = { "http:": 1000, "https:": 6000 };
const KNOCK_BYTES = 500;

/** With `isByHand`, the operator asked for every request, so neither the budget nor robots.txt holds one back. */
export function createPoliteClient(config, { silenceMs = SILENCE_MS, isByHand = false } = {}) {
  const outgoing = createOutgoing(config);
  const line = createLine();
  const turns = createTurns(line);
  const budget = createBudget(config.dailyBudgetBytes);
  const transfer = createTransfer({ outgoing, line, silenceMs });
  const fetchFile = (url, limits) => transfer(url, { ...limits, ...meterFor(PRIORITY.listed) }, (answer) => answer);
  const requireLeave = createRobots(fetchFile, isListening);
  const hosts = new Map();
  let answeredAt = -Infinity;

  function meterFor(priority) {
    if (isByHand || !isUnasked(priority)) return { beforeRequest() {}, onBytes() {} };
    async function beforeRequest(url) {
      if (!budget.allows(isRoutine(priority) ? SHARE.routine : SHARE.all))
        throw new OutgoingError("withheld", "the day's budget is spent");
      if (isRoutine(priority)) await requireLeave(url);
      budget.spend(OVERHEAD_BYTES[url.protocol]);
    }
    return { beforeRequest, onBytes: budget.spend };
  }

  function isListening(url) {
    budget.spend(KNOCK_BYTES);
    return outgoing.knock(url, silenceMs).then(
      () => true,
      () => false,
    );
  }

  function hostOf(url) {
    const name = URL.parse(url)?.host;
    if (!hosts.has(name)) hosts.set(name, { open: 0, refusals: 0, pausedUntil: 0 });
    return hosts.get(name);
  }

  function noteStatus(host, error) {
    const now = Date.now();
    const wished = error.retryAt ?? (error.statusCode === 429 ? now + DEFAULT_HOLD_MS : null);
    error.retryAt = wished && Math.min(wished, now + MAX_HOLD_MS);
    answeredAt = performance.now();
    host.refusals = error.retryAt ? host.refusals + 1 : 0;
    if (host.refusals >= REFUSALS_TO_PAUSE) host.pausedUntil = answeredAt + error.retryAt - now;
  }

  async function send(url, host, options, digest) {
    const pauseMs = Math.round(host.pausedUntil - performance.now());
    if (pauseMs > 0)
      throw new OutgoingError("withheld", "the host asked us to wait", { retryAt: Date.now() + pauseMs });
    try {
      return await transfer(url, options, (answer) => {
        answeredAt = performance.now();
        host.refusals = 0;
        line.noteAnswer(answer.tookMs, turns.isFull());
        return digest(answer);
      });
    } catch (error) {
      if (error.kind === "status") noteStatus(host, error);
      throw error;
    }
  }

  return {
    /**
     * Resolves to `digest({ url, statusCode, headers, bytes })`. The digest runs before the request gives up its place,
     * which bounds the bytes in memory. `options` are `priority`, `method`, `headers`, `maxBytes` and `keepBytes`.
     */
    async get(url, { priority = PRIORITY.routine, ...options }, digest = (answer) => answer) {
      const host = hostOf(url);
      for (let retries = CROWDED_RETRIES; ; retries--) {
        try {
          return await turns.take(host, priority, () => send(url, host, { ...options, ...meterFor(priority) }, digest));
        } catch (error) {
          if (!error.isCrowded || retries === 0) throw error;
        }
      }
    },
    /** Resolves to whether the host of a URL takes connections, which costs it no request. */
    isListening,
    /** When any host last answered, by `performance.now()`. */
    answeredAt: () => answeredAt,
    budget,
    close: outgoing.close,
  };
}
