export const STALL_MS = 1500;
export const GIVE_UP_MS = 10_000;
// A frozen playlist replays its last three segments to each new player, and they may be half a minute long each.
export const PROOF_S = 120;
// A line is slow when one answer takes this long. A first picture takes several answers in a row.
const SLOW_ANSWER_MS = 1000;
const ANSWERS_PER_PICTURE = 6;
// On a thin line a playlist comes at once, and no player tells of a first segment until it is whole.
const FIRST_SEGMENT_MS = 45_000;
// A larger step between two reports is a jump to the live edge.
const LONGEST_STEP_S = 2;

/**
 * `phase` is "connecting", "live", "checking" (moving, but perhaps a replay), "recording", "buffering", "slow" (no
 * picture, but data arrives), "paused" or "offline". `attempt` numbers the player that should exist, and is null when none should.
 */
export const BEFORE_PLAYBACK = { phase: "connecting", attempt: null, hasFrame: false };

export const isMoving = (phase) => ["live", "checking", "recording"].includes(phase);

/** Whether a player exists, and waits for its picture. */
export const isWaiting = ({ phase, attempt }) =>
  attempt !== null && ["connecting", "buffering", "slow", "offline"].includes(phase);

/** Decides what a stream's viewer may be told, from its player's reports and the backend's verdicts. */
export function createPlayback(onChange) {
  let state = BEFORE_PLAYBACK;
  let attempts = 0;
  let lastTime;
  let lastBuffered;
  let playedS = 0;
  // Undefined until the backend has answered.
  let lastCheck;
  let isConfirmed = false;
  let isRefuted = false;
  // When the camera answered this device, during the present attempt.
  let answeredAt;
  let stallTimer;
  let giveUpTimer;
  let giveUpAt = 0;

  function set(changes) {
    if (Object.keys(changes).every((name) => changes[name] === state[name])) return;
    state = { ...state, ...changes };
    onChange(state);
  }

  function stop() {
    clearTimeout(stallTimer);
    clearTimeout(giveUpTimer);
  }

  function fail() {
    stop();
    isConfirmed = false;
    playedS = 0;
    set({ phase: "offline", attempt: null, hasFrame: false });
  }

  function giveUpIn(ms) {
    clearTimeout(giveUpTimer);
    giveUpTimer = setTimeout(fail, ms);
    giveUpAt = Date.now() + ms;
  }

  function waitLonger(ms) {
    if (state.attempt === null || state.phase === "paused") return;
    giveUpIn(Math.max(ms, giveUpAt - Date.now()));
  }

  function connect(phase) {
    stop();
    [lastTime, lastBuffered, answeredAt] = [undefined, 0, undefined];
    playedS = 0;
    giveUpIn(GIVE_UP_MS);
    set({ phase, attempt: ++attempts, hasFrame: false });
  }

  function reportTime(time, isLive) {
    // Android counts from the start of the sliding window, so time also steps back, even while nothing plays.
    const step = time - lastTime;
    lastTime = time;
    if (state.attempt === null || state.phase === "paused" || !(step > 0 && step < LONGEST_STEP_S)) return;
    playedS += step;
    stop();
    stallTimer = setTimeout(() => set({ phase: "buffering" }), STALL_MS);
    giveUpIn(GIVE_UP_MS);
    const phase = isConfirmed || (playedS >= PROOF_S && !isRefuted) ? "live" : "checking";
    set({ phase: isLive ? phase : "recording", hasFrame: true });
  }

  function reportBuffered(position) {
    const hasGrown = position > lastBuffered;
    lastBuffered = position;
    if (!hasGrown) return;
    waitLonger(GIVE_UP_MS);
    if (state.phase === "buffering") set({ phase: "slow" });
  }

  function blameLine(waitMs) {
    if (!isWaiting(state)) return;
    waitLonger(waitMs);
    if (state.phase !== "offline") set({ phase: "slow" });
  }

  // A camera that answers this device, and that the backend has just seen live, is not what holds the picture up.
  function awaitFirstSegment() {
    if (isConfirmed && answeredAt && playedS === 0) blameLine(answeredAt + FIRST_SEGMENT_MS - Date.now());
  }

  function reportAnswer(delayMs) {
    answeredAt = Date.now();
    if (delayMs >= SLOW_ANSWER_MS) blameLine(GIVE_UP_MS + ANSWERS_PER_PICTURE * delayMs);
    awaitFirstSegment();
  }

  // The first answer tells of a check from before, since which the camera may have frozen. Only a later check counts.
  function reportVerdict({ status, checkedAt }) {
    const isNew = lastCheck !== undefined && checkedAt !== undefined && checkedAt !== lastCheck;
    lastCheck = checkedAt;
    if (status) isRefuted = status === "offline" && checkedAt !== null;
    if (!isNew) return;
    isConfirmed = status === "live";
    // The offline message stays until the picture moves, so that a failed try does not make it flicker.
    if (isConfirmed && state.phase === "offline" && state.attempt === null) connect("offline");
    awaitFirstSegment();
  }

  function pause() {
    if (state.phase === "offline") return fail();
    stop();
    set({ phase: "paused" });
  }

  return {
    /** Asks for a new player, which starts at the live edge. */
    open() {
      isConfirmed = false;
      connect("connecting");
    },
    reportFrame: () => set({ hasFrame: state.attempt !== null }),
    reportError: () => state.phase !== "paused" && fail(),
    reportTime,
    /** Takes the time up to which the player holds data. */
    reportBuffered,
    /** Takes how long the camera took to answer one request. */
    reportAnswer,
    /** Takes the backend's answers about this camera, and an empty one while it gives none. */
    reportVerdict,
    pause,
    stop,
  };
}
