import { BackendError, backendUrl } from "./client";

// The Japanese and Korean fonts are 6 MB each.
const TIMEOUT_MS = 120_000;

/** Resolves to the bytes of one of the plan's fonts. Rejects with a BackendError. */
export async function fetchFont(family, url = backendUrl(`/v1/fonts/${family}`)) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  let response;
  try {
    response = await fetch(url, { signal: controller.signal });
    const isFont = response.ok && response.headers.get("content-type") === "font/ttf";
    if (isFont) return new Uint8Array(await response.arrayBuffer());
  } catch {
    throw new BackendError(controller.signal.aborted ? "slow" : "offline");
  } finally {
    clearTimeout(timer);
  }
  throw new BackendError("failed", response.status);
}
