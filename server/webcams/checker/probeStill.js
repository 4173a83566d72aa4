import { PRIORITY } from "../../net/priority.js";
import { isCard, isFingerprint, isSamePicture } from "./fingerprint.js";
import { glanceAt, hasValidator, isSameEdition, lookAt, statedTime } from "./stillRequests.js";

// Some cameras send one picture an hour.
const MAX_AGE_MS = 90 * 60_000;
const SECOND_LOOK_MS = 6000;
// For this long after the picture itself was seen to be live, checks go by its headers.
const HEADERS_TRUSTED_MS = { [PRIORITY.routine]: 6 * 3_600_000, [PRIORITY.listed]: 10 * 60_000 };
// Servers that take turns at serving old copies do not make a camera live.
const REMEMBERED_PICTURES = 4;

const isRecent = (time) => time !== null && Date.now() - time < MAX_AGE_MS;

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
async function judgeByHeaders(camera, priority, previous, known, held) {
  const seen = await glanceAt(camera, priority);
  if (!hasValidator(seen)) return null;
  if (isSameEdition(held, seen)) return verdict(previous.changedAt, known, held, false);
  const growth = Math.abs(Math.log(seen.length / held.length));
  const changedAt = changeTime(previous, { edition: seen });
  if (seen.movedTo !== held.movedTo || !(growth > 0 && growth < 0.3) || !isRecent(changedAt)) return null;
  return verdict(changedAt, known, { ...seen, lookedAt: held.lookedAt, isGlance: true }, false);
}

// The step from a view to a card, or to a picture from long ago, is a change, but not the camera's.
function isStandIn(look, earlier) {
  const statedAt = statedTime(look.edition);
  const hasGoneBack = statedAt !== null && !isRecent(statedAt) && statedAt < (statedTime(earlier.edition) ?? Infinity);
  return hasGoneBack || (isCard(look.fingerprint) && !isCard(earlier.fingerprint));
}

/** A still is live while its picture keeps changing. `previous` is its last check, if any. */
export async function probeStill({ priority, wait, previous, ...camera }) {
  const known = previous?.pictures?.split(" ").filter(isFingerprint) ?? [];
  const earlier = known[0] && { fingerprint: known[0], edition: JSON.parse(previous.edition), seenAt: previous.seenAt };
  const held = earlier?.edition;
  if (previous?.isLive && hasValidator(held) && Date.now() - held.lookedAt < HEADERS_TRUSTED_MS[priority]) {
    const outcome = await judgeByHeaders(camera, priority, previous, known, held);
    if (outcome) return outcome;
  }

  const judged = (changedAt, looks, isNews) => {
    const fingerprints = [...looks.map((look) => look.fingerprint), ...known];
    return verdict(changedAt, fingerprints, { ...looks[0].edition, lookedAt: Date.now() }, isNews);
  };
  const first = await lookAt(camera, priority, held?.isGlance ? null : earlier);
  const match = known.find((fingerprint) => isSamePicture(fingerprint, first.fingerprint));
  if (match) {
    // A date that moves on while the picture does not was worth nothing, and nor were changes read from headers.
    const wasMisdated = held.isGlance || (known.length === 1 && statedTime(first.edition) > previous.changedAt);
    const isCardAgain = isCard(match) && match !== known[0];
    return judged(wasMisdated || isCardAgain ? null : previous.changedAt, [{ ...first, fingerprint: match }], false);
  }
  if (earlier && isRecent(earlier.seenAt) && !isStandIn(first, earlier)) {
    const wasGlanced = held.isGlance && isSameEdition(held, first.edition);
    return judged(wasGlanced ? previous.changedAt : changeTime(earlier, first), [first], true);
  }

  // With nothing to compare, look again. The server's date counts only for a view, and only if it holds still.
  const isDated = isRecent(statedTime(first.edition)) && !isCard(first.fingerprint);
  await wait(SECOND_LOOK_MS);
  const second = await lookAt(camera, priority + 1, isDated ? first : null);
  if (!isSamePicture(first.fingerprint, second.fingerprint))
    return judged(isStandIn(second, first) ? null : changeTime(first, second), [second, first], true);
  const isSteady = isDated && second.edition.modified === first.edition.modified;
  return judged(isSteady ? statedTime(first.edition) : null, [second], true);
}
