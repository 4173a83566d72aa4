// Requests to cameras, with limits for each host and in all, on time and on size.
import PQueue from "p-queue";
import { createOutgoing } from "./outgoing.js";
import { OutgoingError } from "./OutgoingError.js";

const PER_HOST = 4;
const IN_ALL = 128;
const TIMEOUT_MS = 8000;
const MAX_HOLD_MS = 24 * 3_600_000;
const DEFAULT_HOLD_MS = 60_000;
// One Retry-After may be about one camera. This many in a row are about us, and pause the whole host.
const REFUSALS_TO_PAUSE = 3;

async function readBody(body, { maxBytes, keepBytes = maxBytes }) {
  const chunks = [];
  let size = 0;
  for await (const chunk of body) {
    if (size < keepBytes) chunks.push(chunk);
    size += chunk.length;
    if (size > maxBytes) throw new OutgoingError("content", "the answer is too large, or endless");
  }
  return Buffer.concat(chunks);
}

export function createPoliteClient(config, { timeoutMs = TIMEOUT_MS } = {}) {
  const outgoing = createOutgoing(config);
  const everyHost = new PQueue({ concurrency: IN_ALL });
  const hosts = new Map();
  let answeredAt = 0;

  function hostOf(url) {
    const name = URL.parse(url)?.host;
    if (!hosts.has(name))
      hosts.set(name, { queue: new PQueue({ concurrency: PER_HOST }), refusals: 0, pausedUntil: 0 });
    return hosts.get(name);
  }

  function noteStatus(host, error) {
    const now = (answeredAt = Date.now());
    const wished = error.retryAt ?? (error.statusCode === 429 ? now + DEFAULT_HOLD_MS : null);
    error.retryAt = wished && Math.min(wished, now + MAX_HOLD_MS);
    host.refusals = error.retryAt ? host.refusals + 1 : 0;
    if (host.refusals >= REFUSALS_TO_PAUSE) host.pausedUntil = error.retryAt;
  }

  async function send(url, host, { headers, ...limits }) {
    if (host.pausedUntil > Date.now()) {
      throw new OutgoingError("status", "the host asked us to wait", { statusCode: 429, retryAt: host.pausedUntil });
    }
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(new OutgoingError("connection", "no answer in time")), timeoutMs);
    try {
      const answer = await outgoing.open(url, { headers, signal: abort.signal });
      answeredAt = Date.now();
      host.refusals = 0;
      return { url: answer.url, headers: answer.headers, bytes: await readBody(answer.body, limits) };
    } catch (error) {
      if (error.kind === "status") noteStatus(host, error);
      throw OutgoingError.from(error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    /**
     * Resolves to `digest({ url, headers, bytes })`. The digest runs before the request gives up its place, which bounds
     * the bytes in memory. Bytes past `keepBytes` are dropped, and a higher `priority` goes first.
     */
    get(url, { priority = 0, ...options }, digest = (answer) => answer) {
      const host = hostOf(url);
      const run = async () => digest(await send(url, host, options));
      return host.queue.add(() => everyHost.add(run, { priority }), { priority });
    },
    /** When any host last answered. */
    answeredAt: () => answeredAt,
    close: outgoing.close,
  };
}
