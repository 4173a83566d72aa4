import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { PRIORITY } from "../../net/priority.js";
import { decodePicture } from "../pictures/decode.js";
import { sampleFile } from "../samples/cameras.js";
import { probeStill } from "./probeStill.js";
import { isCurrent, liveUntil, NEVER_CHECKED, nextCheck } from "./verdicts.js";

const HOUR = 3_600_000;
const picture = (background) => sharp({ create: { width: 64, height: 36, channels: 3, background } }).jpeg();
const [RED, BLUE] = await Promise.all([picture("red").toBuffer(), picture("blue").toBuffer()]);
const RED_SAVED_AGAIN = await picture("red")
  .withExif({ IFD0: { Artist: "camera" } })
  .toBuffer();
const dated = (bytes, ageMs) => ({ bytes, headers: { "last-modified": new Date(Date.now() - ageMs).toUTCString() } });

async function checkAfter(previous, ...answers) {
  const client = { get: async (_url, _options, digest) => digest({ headers: {}, ...answers.shift() }) };
  const outcome = await probeStill({ client, priority: PRIORITY.opened, wait: async () => {}, previous });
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

const view = (hue) => sharp(sampleFile("peak", "jpg")).modulate({ hue });
const patch = (background, left, top, width, height) => ({
  input: { create: { width, height, channels: 3, background } },
  left,
  top,
});
const withPatches = async (base, ...patches) => ({ bytes: await base.composite(patches).jpeg().toBuffer() });
const card = (clock) =>
  withPatches(picture("#333").resize(480, 270), patch("white", 140, 100, 200, 60), patch(clock, 200, 190, 40, 16));
const [DAWN, NOON] = await Promise.all([0, 90].map((hue) => withPatches(view(hue))));

test("a running clock does not make a card or a frozen view live, and nor does a card's date", async () => {
  assert.match((await checkAfter(null, await card("red"), await card("blue"))).reason, /card/);
  const stamped = (clock) => withPatches(view(0), patch(clock, 8, 6, 120, 14));
  assert.match((await checkAfter(null, await stamped("red"), await stamped("blue"))).reason, /not changing/);
  const newCard = dated((await card("red")).bytes, 60_000);
  assert.equal((await checkAfter(null, newCard, newCard)).isLive, false);
});

test("a camera that gives way to a card, an old picture or a redirect to a fixed one, goes offline", async () => {
  const live = await checkAfter(null, DAWN, NOON);
  assert.equal(live.isLive, true);
  const [bytes, url] = [await view(200).toBuffer(), "http://127.0.0.1/elsewhere.jpg"];
  for (const standIn of [await card("red"), dated(bytes, 900 * HOUR), { bytes, url }])
    assert.equal((await checkAfter(await checkAfter(live, standIn, standIn), standIn)).isLive, false);
  assert.equal((await checkAfter(live, { bytes, url }, { ...DAWN, url })).failures, 0);
});

test("a JPEG may lack its end marker, but no more", async () => {
  const cut = ({ bytes }, count) => ({ bytes: bytes.subarray(0, -count) });
  assert.equal((await checkAfter(null, cut(DAWN, 2), cut(NOON, 2))).isLive, true);
  await assert.rejects(checkAfter(null, cut(DAWN, 2000)), /damaged/);
});

test("a progressive JPEG that would take too much memory is compared undecoded", async () => {
  const small = await view(0).jpeg({ progressive: true, chromaSubsampling: "4:4:4" }).toBuffer();
  const frame = small.indexOf("ffc2", "hex");
  small.writeUInt16BE(3000, frame + 5);
  small.writeUInt16BE(18_000, frame + 7);
  const changed = Buffer.from(small).fill(7, small.length - 20, small.length - 10);
  assert.equal(await decodePicture(small, { width: 9, height: 9 }), null);
  assert.equal((await checkAfter(null, { bytes: small }, { bytes: changed })).isLive, true);
});

test("a slow camera that was last seen long ago is not called offline until it has had time to change", async (t) => {
  let now = Date.now();
  const live = await checkAfter(null, { bytes: RED }, { bytes: BLUE });
  t.mock.method(Date, "now", () => now);
  now += 12 * HOUR;
  const undecided = await checkAfter(await checkAfter(live, DAWN, DAWN), DAWN);
  assert.equal(isCurrent(undecided, now), false);
  assert.ok(liveUntil(await checkAfter(undecided, NOON)) > now);
  now += 2 * HOUR;
  assert.match((await checkAfter(undecided, DAWN)).reason, /not changing/);
});
