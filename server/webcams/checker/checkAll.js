import { setTimeout as sleep } from "node:timers/promises";
import { wholeSources } from "../../sources/store.js";
import { isLive } from "../catalogue/catalogue.js";
import { openMonitor, STEP_MS } from "../status/monitor.js";
import { SOURCE_KIND } from "../catalogue/sourceFile.js";

function summarize(cameras, startedAt, { isLocalOnly }) {
  const summary = { live: 0, offline: {}, unchecked: {} };
  const count = (group, reason) => (summary[group][reason] = (summary[group][reason] ?? 0) + 1);
  for (const camera of cameras) {
    const { host, check } = camera;
    if (camera.isPage && !(host && check.failures > 0)) count("unchecked", "only a link, which is never called live");
    else if (!host)
      count("unchecked", isLocalOnly ? "LOCAL_ONLY allows only loopback addresses" : "not a public address");
    else if (check.checkedAt >= startedAt && check.isLive) summary.live += 1;
    else if (check.checkedAt >= startedAt) count("offline", check.reason);
    else if (check.holdUntil > startedAt) count("unchecked", "the host asked us to wait");
    else count("unchecked", isLive(camera, Date.now()) ? `still shown as live: ${check.reason}` : check.reason);
  }
  return summary;
}

/** Checks each camera once, back-off or not, and resolves to `{ total, live, offline, unchecked, problems }`. */
export async function checkAll(config, progress = () => {}, options = {}) {
  const startedAt = Date.now();
  const problems = [];
  const onDamaged = (source, error) => problems.push(`${source.name} was left out: ${error.message}`);
  const onProblem = (message) => problems.push(message);
  const monitor = openMonitor(config, { ...options, isByHand: true, onDamaged, onProblem });
  try {
    monitor.load(wholeSources(config.dataDir, SOURCE_KIND, onDamaged));
    const cameras = monitor.catalogue().cameras.filter((camera) => !camera.isSample);
    let waiting = cameras.filter(({ host, check }) => host && !(check?.holdUntil > startedAt));
    const { length } = waiting;
    while (waiting.length + monitor.checker.runningCount() > 0) {
      progress(`Checking cameras: ${length - waiting.length - monitor.checker.runningCount()} of ${length}`);
      waiting = monitor.checker.start(waiting);
      await sleep(STEP_MS);
      monitor.step();
    }
    return { total: cameras.length, problems, ...summarize(cameras, startedAt, config) };
  } finally {
    await monitor.close();
  }
}
