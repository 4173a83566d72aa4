import { safeParse } from "valibot";
import { buildSettings } from "../device/device";

export const REQUEST_TIMEOUT_MS = 10_000;

/** `reason` is "offline" (unreachable), "slow" (over 10 s) or "failed" (refused, or not the expected answer). */
export class BackendError extends Error {
  constructor(reason, status = null) {
    super(`Backend request ${reason}`);
    this.reason = reason;
    this.status = status;
  }
}

/** The full address of a path on the backend. Parameters that are null, undefined or empty are left out. */
export function backendUrl(path, params = {}) {
  const query = Object.entries(params)
    .filter(([, value]) => value !== undefined && value !== null && value !== "")
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");
  return `${buildSettings().backendUrl.replace(/\/$/, "")}${path}${query && `?${query}`}`;
}

/** GETs JSON and checks it against a valibot `schema`. Rejects with a BackendError. */
export async function getJson(path, { params, schema, signal }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  signal?.addEventListener("abort", abort);
  let response;
  try {
    response = await fetch(backendUrl(path, params), { signal: controller.signal });
    const result = response.ok && safeParse(schema, await response.json());
    if (result.success) return result.output;
  } catch {
    if (controller.signal.aborted) throw new BackendError("slow");
    if (!response) throw new BackendError("offline");
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
  throw new BackendError("failed", response.status);
}
