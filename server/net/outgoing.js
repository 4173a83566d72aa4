// Every request that leaves the backend goes through here, so the address rules hold after redirects and DNS too.
import dns from "node:dns";
import { once } from "node:events";
import net from "node:net";
import { Agent, request } from "undici";
import { isAllowedAddress, isAllowedHost, literalAddress } from "./addresses.js";
import { OutgoingError } from "./OutgoingError.js";

const MAX_REDIRECTS = 5;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);
const SILENCE_MS = 30_000;
// A server may close an idle connection just as we use it again, which says nothing about the camera.
const DROPPED = new Set(["UND_ERR_SOCKET", "ECONNRESET", "EPIPE"]);
const DROPPED_RETRIES = 2;
const NOT_MODIFIED = 304;

export const USER_AGENT = "MapExplorer/1.1 (self-hosted map and webcam backend)";

const refusal = (hostname, isLocalOnly) =>
  new OutgoingError(
    "refused",
    isLocalOnly ? `LOCAL_ONLY allows only loopback addresses, not ${hostname}` : `${hostname} is not a public address`,
  );

/** A `lookup` for sockets. The socket connects to the very addresses judged here, so DNS cannot change its answer. */
export const guardedLookup =
  (isLocalOnly, lookup = dns.lookup) =>
  (hostname, options, done) =>
    lookup(hostname, { ...options, all: true }, (error, found) => {
      if (error) return done(error);
      if (!found.every(({ address }) => isAllowedAddress(address, isLocalOnly)))
        return done(refusal(hostname, isLocalOnly));
      return options.all ? done(null, found) : done(null, found[0].address, found[0].family);
    });

/** The URL for `address`, if it may be requested. It throws otherwise. */
export function allowedUrl(address, base, isLocalOnly) {
  const url = URL.parse(address, base);
  if (!url || !/^https?:$/.test(url.protocol)) throw new OutgoingError("refused", "not an http or https address");
  if (url.username || url.password) throw new OutgoingError("refused", "the address holds a user name or password");
  if (!isAllowedHost(url.hostname, isLocalOnly)) throw refusal(url.hostname, isLocalOnly);
  return url;
}

function statusError(statusCode, retryAfter = "") {
  const retryAt = /^\d+$/.test(retryAfter) ? Date.now() + retryAfter * 1000 : Date.parse(retryAfter);
  return new OutgoingError("status", `HTTP ${statusCode}`, { statusCode, retryAt: retryAt || null });
}

function send(url, options, retries = DROPPED_RETRIES) {
  return request(url, options).catch((error) => {
    if (retries > 0 && DROPPED.has(error.code)) return send(url, options, retries - 1);
    throw error;
  });
}

async function sendWithCookies(url, options, cookies) {
  const cookie = cookies.jar?.getCookieStringSync(url.href);
  const answer = await send(url, { ...options, headers: { ...options.headers, ...(cookie && { cookie }) } });
  for (const line of [answer.headers["set-cookie"] ?? []].flat()) {
    // Few cameras set one, and the library takes 15 MB.
    cookies.jar ??= new (await import("tough-cookie")).CookieJar();
    cookies.jar.setCookieSync(line, url.href, { ignoreError: true });
  }
  return answer;
}

export function createOutgoing({ isLocalOnly }) {
  const dispatcher = new Agent({
    connect: { lookup: guardedLookup(isLocalOnly), timeout: SILENCE_MS },
    headersTimeout: SILENCE_MS,
    bodyTimeout: SILENCE_MS,
  });

  /**
   * Resolves to `{ url, statusCode, headers, body }` of a successful answer, `url` being the one reached after redirects.
   * `beforeHop(url)` is awaited before each request, and may throw to prevent it. Calls that are given
   * one `cookies` object, empty at first, share their cookies.
   */
  async function open(address, { method = "GET", headers, cookies, signal, beforeHop } = {}) {
    const options = { dispatcher, method, signal, headers: { "user-agent": USER_AGENT, ...headers } };
    let url = allowedUrl(address, undefined, isLocalOnly);
    for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
      await beforeHop?.(url);
      const answer = await (cookies ? sendWithCookies(url, options, cookies) : send(url, options));
      if (answer.statusCode < 300 || answer.statusCode === NOT_MODIFIED)
        return { url: url.href, statusCode: answer.statusCode, headers: answer.headers, body: answer.body };
      await answer.body.dump();
      const { location, "retry-after": retryAfter } = answer.headers;
      if (!REDIRECTS.has(answer.statusCode) || !location) throw statusError(answer.statusCode, retryAfter);
      url = allowedUrl(location, url.href, isLocalOnly);
    }
    throw new OutgoingError("content", "too many redirects");
  }

  /** Resolves once the host of `address` has taken a connection, on which nothing is sent. */
  async function knock(address, waitMs) {
    const { hostname, port, protocol } = allowedUrl(address, undefined, isLocalOnly);
    const socket = net.connect({
      host: literalAddress(hostname) ?? hostname,
      port: port || (protocol === "https:" ? 443 : 80),
      lookup: guardedLookup(isLocalOnly),
      signal: AbortSignal.timeout(waitMs),
    });
    await once(socket.unref(), "connect").finally(() => socket.destroy());
  }

  return { open, knock, close: () => dispatcher.destroy() };
}
