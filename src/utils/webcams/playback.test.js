import { createPlayback, GIVE_UP_MS, PROOF_S, STALL_MS } from "./playback";

let state;
let playback;
let time;

function play(seconds, { isLive = true } = {}) {
  for (let played = 0; played < seconds; played += 0.25) {
    jest.advanceTimersByTime(250);
    playback.reportTime((time += 0.25), isLive);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  time = 0;
  playback = createPlayback((next) => (state = next));
  playback.open();
  playback.reportVerdict({ status: "live", checkedAt: "before opening" });
  playback.reportVerdict({ status: "live", checkedAt: "first" });
});
afterEach(() => jest.useRealTimers());

test("neither a first frame nor a jump to the live edge is live; moving time is", () => {
  playback.reportFrame();
  playback.reportTime(0, true);
  playback.reportTime((time = 600), true);
  expect(state).toMatchObject({ phase: "connecting", hasFrame: true });
  play(1);
  expect(state.phase).toBe("live");
});

test("a stall takes the badge away at once, and the camera after ten seconds", () => {
  play(1);
  jest.advanceTimersByTime(STALL_MS);
  expect(state.phase).toBe("buffering");
  jest.advanceTimersByTime(GIVE_UP_MS - STALL_MS - 1);
  expect(state.phase).toBe("buffering");
  jest.advanceTimersByTime(1);
  expect(state).toEqual({ phase: "offline", attempt: null, hasFrame: false });
});

test("Android's sliding window neither breaks live play nor hides a stall", () => {
  for (let slide = 0; slide < 10; slide++) {
    play(2);
    playback.reportTime((time -= 2), true);
    expect(state.phase).toBe("live");
  }
  for (let slide = 0; slide < 5; slide++) {
    jest.advanceTimersByTime(2000);
    playback.reportTime((time -= 2), true);
  }
  expect(state.phase).toBe("offline");
});

test("a recording is never live", () => {
  play(5, { isLive: false });
  expect(state.phase).toBe("recording");
});

test("what plays after a failure is not live until it outlasts a replay", () => {
  playback.reportError();
  playback.open();
  play(PROOF_S - 1);
  expect(state.phase).toBe("checking");
  play(2);
  expect(state.phase).toBe("live");
});

test("a check from before the stream opened, or from before a silence of the backend, proves nothing", () => {
  playback.open();
  playback.reportVerdict({ status: "live", checkedAt: "first" });
  playback.reportVerdict({});
  playback.reportVerdict({ status: "live", checkedAt: "during the silence" });
  play(5);
  expect(state.phase).toBe("checking");
  playback.reportVerdict({ status: "live", checkedAt: "just now" });
  play(1);
  expect(state.phase).toBe("live");
});

test("a camera that the backend found offline is live only once the backend agrees", () => {
  playback.reportVerdict({ status: "offline", checkedAt: "second" });
  play(3);
  expect(state.phase).toBe("checking");
  playback.reportVerdict({ status: "live", checkedAt: "third" });
  play(1);
  expect(state.phase).toBe("live");
});

test("only a new verdict of live reopens an offline stream, behind its message", () => {
  playback.reportError();
  playback.reportVerdict({ status: "live", checkedAt: "first" });
  playback.reportVerdict({ status: "offline", checkedAt: "second" });
  expect(state.attempt).toBeNull();
  playback.reportVerdict({ status: "live", checkedAt: "third" });
  expect(state).toMatchObject({ phase: "offline", attempt: 2 });
  play(1);
  expect(state.phase).toBe("live");
});

test("a pause runs no timer and ignores its player", () => {
  play(1);
  playback.pause();
  playback.reportError();
  play(1);
  expect(state.phase).toBe("paused");
  expect(jest.getTimerCount()).toBe(0);
});

test("a frozen stream of 20 s segments is never live, with the backend's verdict or without it", () => {
  playback.open();
  play(60);
  expect(state.phase).toBe("checking");
  playback.reportVerdict({ status: "offline", checkedAt: "second" });
  playback.reportVerdict({});
  play(PROOF_S);
  expect(state.phase).toBe("checking");
});

test("a camera that answers slowly is waited for, and one that answers at once with no picture is not", () => {
  jest.advanceTimersByTime(5000);
  playback.reportAnswer(3500);
  jest.advanceTimersByTime(20_000);
  expect(state.phase).toBe("slow");
  play(1);
  expect(state.phase).toBe("live");

  playback.open();
  playback.reportAnswer(40);
  jest.advanceTimersByTime(GIVE_UP_MS);
  expect(state.phase).toBe("offline");
});

test("a first segment on a thin line is waited for, once the backend has seen the stream advance", () => {
  playback.open();
  playback.reportAnswer(200);
  playback.reportVerdict({ status: "live", checkedAt: "second" });
  jest.advanceTimersByTime(30_000);
  expect(state.phase).toBe("slow");
  playback.reportVerdict({ status: "live", checkedAt: "third" });
  jest.advanceTimersByTime(15_000);
  expect(state.phase).toBe("offline");
});

test("a stall is a slow connection for as long as data arrives", () => {
  play(1);
  for (let buffered = 2; buffered < 7; buffered++) {
    jest.advanceTimersByTime(7000);
    playback.reportBuffered(buffered);
    expect(state.phase).toBe("slow");
  }
  jest.advanceTimersByTime(7000);
  playback.reportBuffered(6);
  jest.advanceTimersByTime(3000);
  expect(state.phase).toBe("offline");
});

test("an offline stream stays offline through a pause", () => {
  playback.reportError();
  playback.pause();
  expect(state.phase).toBe("offline");
});
