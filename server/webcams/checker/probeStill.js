import { crc32 } from "node:zlib";
import { isRoutine, isUnasked } from "../../net/priority.js";
import { isCard, isFingerprint, isSamePicture } from "./fingerprint.js";
import { glanceAt, hasValidator, isSameEdition, lookAt, statedTime } from "./stillRequests.js";

// Some cameras send one picture an hour.
const MAX_AGE_MS = 90 * 60_000;
const SECOND_LOOK_MS = 6000;
const HALF_DAY_MS = 12 * 3_600_000;
// Servers that take turns at serving old copies do not make a camera live.
const REMEMBERED_PICTURES = 4;

const UNDECIDED = { isLive: null, reason: "its next picture is awaited", askAgainMs: 10 * 60_000 };

const isRecent = (time) => time !== null && Date.now() - time < MAX_AGE_MS;

// For this long after the picture itself was seen to be live, checks go by its headers. In routine checks it differs by
// camera, so that their downloads do not all fall due at once.
function headersTrustedMs(url, priority) {
  if (isRoutine(priority)) return HALF_DAY_MS + (crc32(url) % (2 * HALF_DAY_MS));
  return isUnasked(priority) ? 10 * 60_000 : 0;
}

/** When the picture changed between two looks: as the server says if that fits, or else as early as it can have. */
const changeTime = (earlier, { edition }) => Math.max(earlier.seenAt, statedTime(edition) ?? 0);

function verdict(changedAt, fingerprints, edition, isNews) {
  const pictures = [...new Set(fingerprints)].slice(0, REMEMBERED_PICTURES).join(" ");
  const isLive = isRecent(changedAt);
  const fault = isCard(fingerprints[0]) ? "the picture is a card, not a view" : "the picture is not changing";
  const picture = { changedAt, pictures, edition: JSON.stringify(edition) };
  return { isLive, reason: isLive ? null : fault, picture, isNews };
}

// A view's file changes a little in size with each picture. A copy saved again keeps its size, and a card is far smaller.
async function judgeByHeaders(camera, priority, earlier) {
  const { known, edition: held } = earlier;
  const seen = await glanceAt(camera, priority);
  if (!hasValidator(seen)) return null;
  if (isSameEdition(held, seen)) return verdict(earlier.changedAt, known, held);
  const growth = Math.abs(Math.log(seen.length / held.length));
  const changedAt = changeTime(earlier, { edition: seen });
  if (seen.movedTo !== held.movedTo || !(growth > 0 && growth < 0.3) || !isRecent(changedAt)) return null;
  return verdict(changedAt, known, { ...seen, lookedAt: held.lookedAt, isGlance: true });
}

// The step from a view to a card, to a picture from long ago or to a redirect, is a change, but not the camera's.
function isStandIn(look, earlier) {
  const statedAt = statedTime(look.edition);
  const hasGoneBack = statedAt !== null && !isRecent(statedAt) && statedAt < (statedTime(earlier.edition) ?? Infinity);
  const isDiverted = look.edition.movedTo && !earlier.edition.movedTo;
  return hasGoneBack || isDiverted || (isCard(look.fingerprint) && !isCard(earlier.fingerprint));
}

// The judges below give `{ looks, changedAt, isNews, newSince }`. `newSince` is when a picture of unknown age was first
// seen: its camera is not called offline before the picture can be too old.

function judgeRepeat(look, match, { known, edition, changedAt }) {
  // A date that moves on while the picture does not was worth nothing, and nor were changes read from headers.
  const wasMisdated = edition.isGlance || (known.length === 1 && statedTime(look.edition) > changedAt);
  const isCardAgain = isCard(match) && match !== known[0];
  return {
    looks: [{ ...look, fingerprint: match }],
    changedAt: wasMisdated || isCardAgain ? null : changedAt,
    newSince: edition.newSince,
  };
}

function judgeChange(look, earlier) {
  const wasGlanced = earlier.edition.isGlance && isSameEdition(earlier.edition, look.edition);
  const changedAt = wasGlanced ? earlier.changedAt : changeTime(earlier, look);
  return { looks: [look], changedAt, isNews: true, newSince: statedTime(look.edition) ? undefined : look.seenAt };
}

// With nothing to compare, look again. The server's date counts only for a view, and only if it holds still.
async function judgeAfresh(first, earlier, { camera, priority, wait }) {
  const statedAt = statedTime(first.edition);
  const isDated = isRecent(statedAt) && !isCard(first.fingerprint);
  await wait(SECOND_LOOK_MS);
  const second = await lookAt(camera, priority + 1, isDated ? first : null);
  const news = { looks: [second, first], changedAt: null, isNews: true };
  if (!isSamePicture(first.fingerprint, second.fingerprint))
    return isStandIn(second, first) ? news : { ...news, changedAt: changeTime(first, second) };
  if (isDated && second.edition.modified === first.edition.modified)
    return { ...news, looks: [second], changedAt: statedAt };
  // A camera that worked, and has another view than when it was last seen long ago, may only be slow.
  const mayBeSlow = earlier?.isLive && !isStandIn(first, earlier) && (statedAt === null || isDated);
  return { ...news, looks: [second], newSince: mayBeSlow ? first.seenAt : undefined };
}

function judgeLook(look, earlier, asking) {
  const match = earlier?.known.find((fingerprint) => isSamePicture(fingerprint, look.fingerprint));
  if (match) return judgeRepeat(look, match, earlier);
  const isChange = earlier && isRecent(earlier.seenAt) && !isStandIn(look, earlier);
  return isChange ? judgeChange(look, earlier) : judgeAfresh(look, earlier, asking);
}

/** The last look that a stored check holds, with the fingerprints `known` before it, or null. */
function earlierLook(check) {
  const known = check?.pictures?.split(" ").filter(isFingerprint) ?? [];
  if (known.length === 0) return null;
  const { isLive, seenAt, changedAt } = check;
  return { fingerprint: known[0], edition: JSON.parse(check.edition), known, isLive, seenAt, changedAt };
}

/** A still is live while its picture keeps changing. `previous` is its last check, if any. */
export async function probeStill({ priority, wait, previous, ...camera }) {
  const earlier = earlierLook(previous);
  const held = earlier?.edition;
  if (earlier?.isLive && hasValidator(held) && Date.now() - held.lookedAt < headersTrustedMs(camera.url, priority)) {
    const outcome = await judgeByHeaders(camera, priority, earlier);
    if (outcome) return outcome;
  }
  const look = await lookAt(camera, priority, held?.isGlance ? null : earlier);
  const { looks, changedAt, isNews, newSince } = await judgeLook(look, earlier, { camera, priority, wait });
  const fingerprints = [...looks.map(({ fingerprint }) => fingerprint), ...(earlier?.known ?? [])];
  const outcome = verdict(changedAt, fingerprints, { ...looks[0].edition, lookedAt: Date.now(), newSince }, isNews);
  return !outcome.isLive && isRecent(newSince ?? null) ? { ...outcome, ...UNDECIDED } : outcome;
}
