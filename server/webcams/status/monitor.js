// The catalogue together with its check results, kept in step with the status database.
import { createPoliteClient } from "../../net/politeClient.js";
import { PRIORITY } from "../../net/priority.js";
import { buildCatalogue } from "../catalogue/catalogue.js";
import { createChecker } from "../checker/checker.js";
import { createHostWatch } from "../checker/hostWatch.js";
import { createRoutine } from "../checker/routine.js";
import { doubted, isFromTheFuture, liveUntil, NEVER_CHECKED, withdrawn } from "../checker/verdicts.js";
import { createWishQueues } from "../checker/wishes.js";
import { each, runAtOnce, runInSlices } from "../catalogue/slices.js";
import { createStatusLink } from "./statusLink.js";

/** How often to call `step`. */
export const STEP_MS = 250;
const HOST_ALARM_MS = 10 * 60_000;

/** `onDamaged(source, error)` and `onProblem(message)` report what it carries on without. */
export function openMonitor(config, { pause, onDamaged, onProblem, ...clientOptions }) {
  const client = createPoliteClient(config, clientOptions);
  const checks = new Map();
  const hostAlarms = new Map();
  let [catalogue, loading, steppedAt] = [null, null, 0];

  function setCheck(id, stored) {
    const check = isFromTheFuture(stored, Date.now()) ? { ...NEVER_CHECKED, media: stored.media } : stored;
    checks.set(id, check);
    catalogue?.setCheck(id, check);
    loading?.catalogue?.setCheck(id, check);
  }

  const { dataDir, runsChecker } = config;
  const takesWishes = runsChecker && !clientOptions.isByHand;
  const link = createStatusLink({ dataDir, budget: client.budget, takesWishes, onCheck: setCheck, onProblem });

  function record(id, check) {
    setCheck(id, check);
    link.addCheck(id, check);
  }

  function withdrawHosts(hosts, now) {
    for (const { id, host, check } of catalogue.cameras)
      if (check && liveUntil(check) > now && hosts.has(host)) record(id, withdrawn(check, now));
  }

  // When a live camera turns out to be unreachable, the others on its host may be too.
  function doubtHost(host, now) {
    if (Math.abs(now - (hostAlarms.get(host) ?? -Infinity)) < HOST_ALARM_MS) return;
    hostAlarms.set(host, now);
    for (const { id, host: other, check } of catalogue.cameras)
      if (other === host && check?.isLive && check.doubtedAt === null) record(id, doubted(check, now));
  }

  function onResult({ id, host, check: previous }, check, { isHostDown }) {
    record(id, check);
    if (isHostDown && previous?.isLive && !check.isLive) doubtHost(host, check.triedAt);
  }

  const checker = createChecker({ client, pause, onResult, getCameras: () => catalogue.cameras });
  const stepWishes = createWishQueues(checker);
  const stepRoutine = createRoutine(checker, client.budget);
  const hostWatch = createHostWatch(client, withdrawHosts);

  function* build(sources, job) {
    job.catalogue = yield* buildCatalogue(sources, config, onDamaged);
    yield* each(checks, ([id, check]) => job.catalogue.setCheck(id, check));
    [catalogue, loading] = [job.catalogue, null];
  }

  return {
    client,
    checker,
    isBusy: () => checker.runningCount() > 0 || hostWatch.isBusy(),
    catalogue: () => catalogue,
    /** The first sources load at once. Later ones load between requests, which the earlier catalogue answers. */
    load(sources) {
      loading?.abort.abort();
      loading = { abort: new AbortController() };
      if (catalogue) {
        const { signal } = loading.abort;
        return runInSlices(build(sources, loading), signal).catch(
          (error) => signal.aborted || onProblem(error.message),
        );
      }
      link.sync();
      return runAtOnce(build(sources, loading));
    },
    /** Tells the checker, in whichever process it runs, that someone is looking at these cameras, the first most. */
    wishFor(cameras, priority) {
      for (const { id, host, isPage } of cameras.toReversed()) if (host && !isPage) link.addWish({ id, priority });
    },
    /** Tells the checker that someone is looking at no camera in particular, as on the globe. */
    noteVisitor: () => link.addWish({ id: "", priority: PRIORITY.routine }),
    step() {
      const now = Date.now();
      if (now < steppedAt) for (const [id, check] of checks) setCheck(id, check);
      steppedAt = now;
      link.sync();
      if (!takesWishes) return;
      const wishes = link.takeWishes();
      stepWishes(catalogue.byId, wishes, now);
      hostWatch.step(catalogue, wishes.length > 0, now);
      stepRoutine(catalogue, now);
    },
    async close() {
      loading?.abort.abort();
      checker.stop();
      hostWatch.stop();
      await client.close();
      link.sync();
      link.close();
    },
  };
}
