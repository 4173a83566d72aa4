import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { probeStill } from "./probeStill.js";
import { NEVER_CHECKED, nextCheck } from "./verdicts.js";

const HOUR = 3_600_000;
const picture = (background) => sharp({ create: { width: 64, height: 36, channels: 3, background } }).jpeg();
const [RED, BLUE] = await Promise.all([picture("red").toBuffer(), picture("blue").toBuffer()]);
const RED_SAVED_AGAIN = await picture("red")
  .withExif({ IFD0: { Artist: "camera" } })
  .toBuffer();
const dated = (bytes, ageMs) => ({ bytes, headers: { "last-modified": new Date(Date.now() - ageMs).toUTCString() } });

async function checkAfter(previous, ...answers) {
  const client = { get: async (_url, _options, digest) => digest({ headers: {}, ...answers.shift() }) };
  const outcome = await probeStill({ client, priority: 0, wait: async () => {}, previous });
  return nextCheck(previous ?? NEVER_CHECKED, outcome, Date.now());
}

test("a first check finds a still live if it changes, or has a steady and recent date", async () => {
  assert.equal((await checkAfter(null, { bytes: RED }, { bytes: BLUE })).isLive, true);
  const recent = dated(RED, 300_000);
  const { isLive, changedAt } = await checkAfter(null, recent, recent);
  assert.deepEqual([isLive, changedAt], [true, Date.parse(recent.headers["last-modified"])]);
});

test("an old date, a date that is always now, and new metadata do not make it live", async () => {
  const old = dated(RED, 5 * HOUR);
  assert.equal((await checkAfter(null, old, old)).isLive, false);
  assert.equal((await checkAfter(null, dated(RED, 6000), dated(RED, 0))).isLive, false);
  assert.equal((await checkAfter(null, { bytes: RED }, { bytes: RED_SAVED_AGAIN })).isLive, false);
});

test("a slow camera goes live at its first change, unless the last look was long ago", async () => {
  const first = await checkAfter(null, { bytes: RED }, { bytes: RED });
  assert.equal((await checkAfter(first, { bytes: BLUE })).isLive, true);
  const stale = { ...first, seenAt: first.seenAt - 24 * HOUR };
  assert.equal((await checkAfter(stale, { bytes: BLUE }, { bytes: BLUE })).isLive, false);
});

test("a camera goes offline when it only repeats its pictures", async () => {
  const live = await checkAfter(null, { bytes: RED }, { bytes: BLUE });
  const aged = { ...live, changedAt: live.changedAt - 2 * HOUR };
  assert.equal((await checkAfter(await checkAfter(aged, { bytes: RED }), { bytes: BLUE })).isLive, false);
});
