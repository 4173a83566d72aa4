const LONGEST_WAIT_MS = 10_000;

/**
 * Asks a camera directly, and reads only the head of its answer. Resolves to `{ delayMs, status, type }`, or to null if
 * none came. A browser tells `status` and `type` only in the `mode` "cors", which many cameras refuse.
 */
export async function askCamera(url, { signal, mode = "no-cors" } = {}) {
  const request = new AbortController();
  const abort = () => request.abort();
  const timer = setTimeout(abort, LONGEST_WAIT_MS);
  signal?.addEventListener("abort", abort);

  async function ask() {
    const startedAt = Date.now();
    const { status, headers } = await fetch(url, { mode, credentials: "omit", signal: request.signal });
    return { delayMs: Date.now() - startedAt, status: status || null, type: headers.get("content-type") };
  }

  const answer = await ask().catch(() => null);
  clearTimeout(timer);
  abort();
  return answer;
}
