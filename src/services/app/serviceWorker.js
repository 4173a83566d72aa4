// The web build's service worker, which scripts/lib/offlineShell.js bundles. It keeps the app's own files and none of
// the backend's answers.
import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

// A browser lets a new version wait until every tab is closed, even through reloads. Here a reload of the only tab is
// enough. While another tab is open, the old version stays: that tab may still ask for its code.
async function openApp(options) {
  const { waiting } = self.registration;
  // A tab that is only now opening is not yet among the clients, so the one that is counted would be another.
  const isReload = ["no-cache", "reload"].includes(options.request.cache);
  const isOnlyTab = waiting && isReload && (await self.clients.matchAll()).filter(isTab).length <= 1;
  if (!isOnlyTab) return createHandlerBoundToURL("index.html")(options);
  waiting.postMessage("takeOver");
  return new Response("", { headers: { "content-type": "text/html", refresh: "0" } });
}

const isTab = ({ frameType }) => frameType !== "nested";

registerRoute(new NavigationRoute(openApp, { allowlist: [/^\/(index\.html)?(\?|$)/] }));
precacheAndRoute(self.SHELL_FILES, { ignoreURLParametersMatching: [/^try$/] });

self.addEventListener("message", ({ data }) => data === "takeOver" && self.skipWaiting());
// The first visit too can then open a screen for the first time with no connection.
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));
