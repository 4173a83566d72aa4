// How one attempt changes what we hold about a camera. Times are in milliseconds since 1970.
const MINUTE = 60_000;
const RECHECK_MS = 20 * MINUTE;
const TRUST_MS = 45 * MINUTE;
const SECOND_CHANCE_MS = 10_000;
const DOUBT_MS = MINUTE;
const CLOCK_SLACK_MS = 5000;
const NO_VERDICT_MS = MINUTE;
const SPREAD = 0.2;
const MAX_BACK_OFF_MS = 12 * 60 * MINUTE;

export const NEVER_CHECKED = {
  isLive: false,
  // When `isLive` was last confirmed, and when the camera was last asked at all.
  checkedAt: null,
  triedAt: 0,
  nextAt: 0,
  // From Retry-After: the camera is not asked before this, even for someone who is looking at it.
  holdUntil: 0,
  failures: 0,
  reason: null,
  // Since when a live result is in question: the camera failed once, its host went down, or we cannot reach anyone.
  doubtedAt: null,
  // "video" or "still", for a camera whose list and address do not say.
  media: null,
  // For a still: when it last gave a picture, when that picture changed, the latest fingerprints, and its headers.
  seenAt: null,
  changedAt: null,
  pictures: null,
  edition: null,
};

/** Until when a result may be shown as live. */
export const liveUntil = ({ isLive, checkedAt, doubtedAt }) =>
  isLive ? Math.min(checkedAt + TRUST_MS, (doubtedAt ?? Infinity) + DOUBT_MS) : -Infinity;

const backOffMs = (failures) => Math.min(MINUTE * 2 ** failures, MAX_BACK_OFF_MS);

/** Whether a result still says anything. An offline one lapses once the check that should follow it is long overdue. */
export const isCurrent = (check, now) =>
  check.isLive ? liveUntil(check) > now : now - check.checkedAt < (1 + SPREAD) * backOffMs(check.failures) + TRUST_MS;

/** A live result that must be confirmed now, or lapse. */
export const doubted = (check, now) => ({ ...check, doubtedAt: now, nextAt: Math.max(check.holdUntil, now) });

/** A live result that is no longer shown, unless it is confirmed. */
export const withdrawn = (check, now) => ({ ...doubted(check, now), doubtedAt: now - DOUBT_MS });

/** The clock was set back since this result, so its age is unknown. */
export const isFromTheFuture = (check, now) => check.triedAt > now + CLOCK_SLACK_MS;

/** `outcome.isLive` is null for an attempt that says nothing about the camera. `chance`, 0 to 1, spreads the load. */
export function nextCheck(previous, outcome, now, chance = Math.random()) {
  const {
    isLive,
    reason = null,
    retryAt,
    picture,
    isNews,
    isDoubt,
    askAgainMs = NO_VERDICT_MS,
    media = null,
  } = outcome;
  const tried = {
    ...previous,
    ...(picture && { ...picture, seenAt: now }),
    reason,
    media,
    doubtedAt: previous.doubtedAt ?? (previous.isLive && (isDoubt || isLive === false) ? now : null),
    triedAt: now,
    holdUntil: retryAt ?? 0,
  };
  const after = (delayMs) => Math.max(tried.holdUntil, now + Math.round(delayMs * (1 + chance * SPREAD)));
  if (isLive === null) return { ...tried, nextAt: after(askAgainMs) };
  if (isLive) return { ...tried, isLive, failures: 0, doubtedAt: null, checkedAt: now, nextAt: after(RECHECK_MS) };

  // A still with a picture that we have not seen may be coming back, so its back-off starts again.
  const failures = isNews ? 1 : previous.failures + 1;
  if (previous.failures === 0 && liveUntil(previous) > now)
    return { ...tried, failures, nextAt: after(SECOND_CHANCE_MS) };
  return {
    ...tried,
    isLive,
    failures,
    doubtedAt: null,
    checkedAt: now,
    nextAt: after(backOffMs(failures)),
  };
}
