// Code that the web build fetches on first use comes from the backend, and so fails as any request can.
import { BackendError, REQUEST_TIMEOUT_MS } from "../backend/client";

// Metro's hook for fetching a chunk. It is called only while the module that is wanted is still missing.
const LOADER = `${globalThis.__METRO_GLOBAL_PREFIX__ ?? ""}__loadBundleAsync`;

// The first map has the line to itself for this long.
const QUIET_START_MS = 4000;

const tries = new Map();

/** Expo and the browser both remember what an address gave, even an error page, so each try has its own. */
export function addressForNextTry(url) {
  const count = tries.get(url) ?? 0;
  tries.set(url, count + 1);
  return count === 0 ? url : `${url}${url.includes("?") ? "&" : "?"}try=${count}`;
}

/** From here on, an `import()` that is slow or unreachable rejects with a BackendError, and can be tried again. */
export function guardLazyCode() {
  const load = globalThis[LOADER];
  const underWay = new Map();

  function loadInTime(path) {
    let timer;
    return new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(new BackendError("slow")), REQUEST_TIMEOUT_MS);
      load(addressForNextTry(path)).then(resolve, () => reject(new BackendError("offline")));
    }).finally(() => {
      clearTimeout(timer);
      underWay.delete(path);
    });
  }

  globalThis[LOADER] = (path) => underWay.get(path) ?? underWay.set(path, loadInTime(path)).get(path);
}

/** Has the browser keep all of the app's code, so that it opens with no connection. Browsers allow it on https only. */
export function keepCodeForOffline() {
  if (__DEV__) return;
  // Where this fails, the app still works online, and the next visit tries again.
  setTimeout(() => navigator.serviceWorker?.register("/service-worker.js").catch(() => {}), QUIET_START_MS);
}
