// Finds hosts that have gone down, between the checks of their cameras. With a round, a cache and the app's own
// refresh added up, no label outlasts its host by two minutes.
import PQueue from "p-queue";
import { SHARE } from "../../net/budget.js";

const ROUND_MS = 30_000;
const AT_ONCE = 64;
// A still never says LIVE, and shows its age. So the many hosts of stills are left alone this long after the last visitor.
const VISIT_MS = 5 * 60_000;

/** One address for each host that has a camera on the air. */
function hostsOnAir({ cameras, columns: { liveUntil, isVideo } }, withStills, now) {
  const addresses = new Map();
  for (let at = 0; at < cameras.length; at++)
    if (liveUntil[at] > now && (withStills || isVideo[at]) && cameras[at].host)
      addresses.set(cameras[at].host, cameras[at].record.url);
  return addresses;
}

/** `onDown(hosts, now)` gets a Set of those that take no connection. */
export function createHostWatch(client, onDown) {
  const [queue, asked, down] = [new PQueue({ concurrency: AT_ONCE }), new Set(), new Set()];
  let [roundAt, visitedAt] = [-Infinity, -Infinity];

  async function ask(host, url) {
    asked.add(host);
    if (!(await queue.add(() => client.isListening(url)))) down.add(host);
    asked.delete(host);
  }

  return {
    step(catalogue, hasVisitor, now) {
      if (down.size > 0) onDown(down, now);
      down.clear();
      const wasVisited = Math.abs(now - visitedAt) < VISIT_MS;
      if (hasVisitor) visitedAt = now;
      const isDue = Math.abs(now - roundAt) >= ROUND_MS || (hasVisitor && !wasVisited);
      if (!isDue) return;
      roundAt = now;
      if (!client.budget.allows(SHARE.all)) return;
      for (const [host, url] of hostsOnAir(catalogue, hasVisitor || wasVisited, now))
        if (!asked.has(host)) ask(host, url);
    },
    isBusy: () => asked.size > 0,
    stop: () => queue.clear(),
  };
}
