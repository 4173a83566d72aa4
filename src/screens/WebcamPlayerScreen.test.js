import { setConnected } from "@react-native-community/netinfo";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { isKeptAwake } from "expo-keep-awake";
import { getOrientationLockAsync, OrientationLock } from "expo-screen-orientation";
import { livePlayers } from "expo-video";
import { AppState, Linking, Share } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { launchApp, press } from "../../test/launchApp";
import { openCamera, openCountries, pass, serveCameras } from "../../test/webcamScreens";
import { PRELOAD_MS } from "../components/webcams/player/usePreload";
import { localWebcam } from "../services/backend/local/webcams";
import { STAY_MS } from "../utils/webcams/tour";

let cameras;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2026-01-01T12:07:10Z") });
  cameras = serveCameras();
});
afterEach(() => jest.useRealTimers());

const playerOf = (id) => livePlayers().find(({ source }) => source.uri.includes(`/${id}/`));
const stage = () => within(screen.getByTestId("current-camera"));
const expectOnStage = (text) => expect(stage().getByText(text)).toBeOnTheScreen();

async function replay(id) {
  await act(async () => playerOf(id).stream.flow());
  await pass(1000);
}

/** The video moves, and the backend's next check finds the stream advancing. */
async function flow(id) {
  await replay(id);
  cameras.find((camera) => camera.id === id).checkedAt = new Date().toISOString();
  await pass(4500);
}

async function watchBeach() {
  await openCamera("Australia", "Test beach");
  await flow("w1");
}

const swipe = (translationX) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId("camera-swipe"), [{ translationX: 0 }, { translationX }, { translationX }]),
  );

test("a double tap allows for a second tap that lands a thumb's width from the first", async () => {
  await watchBeach();
  expect(getByGestureTestId("picture-double-tap").config).toMatchObject({ numberOfTaps: 2, maxDist: 48 });
});

test("acceptance check 11: a camera chosen by country plays, muted, and is LIVE only once it moves", async () => {
  await openCamera("Australia", "Test beach");
  await pass(1000);
  expectOnStage("Connecting…");
  expect(playerOf("w1").source.contentType).toBe("hls");
  await flow("w1");
  expectOnStage("LIVE");
  expect(screen.getByText("Source: Local test list")).toBeOnTheScreen();
  expect(playerOf("w1").muted).toBe(true);
  await press("Turn sound on");
  expect([playerOf("w1").muted, playerOf("w2").muted]).toEqual([false, true]);
});

test("a double tap allows for a second tap that lands a thumb's width from the first", async () => {
  await watchBeach();
  expect(getByGestureTestId("picture-double-tap").config).toMatchObject({ numberOfTaps: 2, maxDist: 48 });
});

test("acceptance check 11: an error says that the camera is offline, and offers the nearest live one", async () => {
  await openCamera("Australia", "Test beach");
  await act(async () => playerOf("w1").stream.fail());
  expectOnStage("Camera is offline");
  expect(playerOf("w1")).toBeUndefined();
  await press("Test harbour, Nearest live camera · 6.5 km");
  await flow("w2");
  expectOnStage("LIVE");
});

test("the nearest live camera is video that has not just failed, and Pause leaves the message alone", async () => {
  Object.assign(cameras[4], { lat: -33.86, lng: 151.21 });
  await openCamera("Australia", "Test beach");
  await act(async () => playerOf("w1").stream.fail());
  expect(screen.getByRole("button", { name: "Pause" })).toBeDisabled();
  await press(/^Test harbour, Nearest live camera/);
  await act(async () => playerOf("w2").stream.fail());
  await stage().findByRole("button", { name: /^Test sample, Nearest live camera/ });
});

test("Retry has a still checked at once", async () => {
  const summit = Object.assign(cameras[4], { status: "offline" });
  await openCamera("Switzerland", "Test summit");
  fireEvent(stage().getByTestId("webcam-still"), "error", { nativeEvent: {} });
  fetch.backend.answer("/v1/webcams/w5", ({ retry }) => Object.assign(summit, retry && { status: "live" }));
  await press("Retry");
  await pass(100);
  fireEvent(stage().getByTestId("webcam-still"), "load", { nativeEvent: { source: { width: 4, height: 3 } } });
  expectOnStage("Still · 7 min ago");
});

test("the credit opens the camera's own page", async () => {
  await openCamera("Australia", "Test beach");
  await press("Source: Local test list", "link");
  expect(Linking.openURL).toHaveBeenLastCalledWith("http://127.0.0.1/cameras/w1/");
});

test("a frozen stream goes offline, its replay is not LIVE, and it returns by itself", async () => {
  await watchBeach();
  await act(async () => playerOf("w1").stream.freeze());
  await pass(2000);
  expectOnStage("Buffering…");
  await pass(8500);
  expectOnStage("Camera is offline");

  await press("Retry");
  await replay("w1");
  expectOnStage("Checking…");
  await act(async () => playerOf("w1").stream.freeze());
  await pass(15_000);
  expectOnStage("Camera is offline");

  cameras[0].checkedAt = new Date().toISOString();
  await pass(5000);
  await replay("w1");
  expectOnStage("LIVE");
});

test("a stream that froze since its last check is never LIVE while its last seconds replay", async () => {
  await openCountries();
  await press(/^Australia,/);
  await screen.findByText("Test beach");
  cameras[0].checkedAt = "2026-01-01T12:07:00.000Z";
  await press(/^Test beach,/);
  await replay("w1");
  for (let second = 0; second < 18; second++) {
    expectOnStage("Checking…");
    await pass(1000);
  }
  await act(async () => playerOf("w1").stream.freeze());
  await pass(10_000);
  expectOnStage("Camera is offline");
});

test("it rejoins the live edge after a pause, and after a dropped connection", async () => {
  await watchBeach();
  await press("Pause");
  await pass(15_000);
  expectOnStage("Paused");
  expect(playerOf("w1").playing).toBe(false);
  await press("Play");
  expect(playerOf("w1").currentTime).toBe(0);
  await flow("w1");

  await act(async () => setConnected(false));
  await act(async () => playerOf("w1").stream.fail());
  expectOnStage("You're offline");
  await act(async () => setConnected(true));
  expect(playerOf("w1").playing).toBe(true);
});

test("a swipe lands on the preloaded camera, and a short one springs back", async () => {
  await watchBeach();
  await flow("w2");
  const preloaded = playerOf("w2");
  await swipe(-30);
  expect(playerOf("w1")).toBeDefined();
  await swipe(-300);
  expectOnStage("LIVE");
  expect(playerOf("w2") === preloaded).toBe(true);
  await pass(500);
  expect(playerOf("w1")).toBeUndefined();
  await swipe(300);
  expect(screen.getByText("Test beach")).toBeOnTheScreen();
});

test("someone who stays stops paying for the second stream", async () => {
  await watchBeach();
  expect(livePlayers()).toHaveLength(2);
  await pass(PRELOAD_MS);
  expect(livePlayers()).toHaveLength(1);
});

test("nothing plays in the background, or after Show on map", async () => {
  await watchBeach();
  const becomes = (state) =>
    act(async () => {
      AppState.currentState = state;
      AppState.addEventListener.mock.calls.forEach(([name, listener]) => name === "change" && listener(state));
    });
  await becomes("background");
  expect(livePlayers()).toHaveLength(0);
  await becomes("active");
  expect(playerOf("w1").playing).toBe(true);
  await press("Show on map");
  expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
  expect(livePlayers()).toHaveLength(0);
});

test("only the player leaves portrait", async () => {
  await watchBeach();
  expect(await getOrientationLockAsync()).toBe(OrientationLock.DEFAULT);
  await press("Full screen");
  expect(await getOrientationLockAsync()).toBe(OrientationLock.LANDSCAPE);
  await press("Back");
  expect(await getOrientationLockAsync()).toBe(OrientationLock.PORTRAIT_UP);
});

test("a still shows its age, refreshes, and never says LIVE", async () => {
  const summit = cameras.find(({ id }) => id === "w5");
  await openCamera("Switzerland", "Test summit");
  const picture = () => stage().getByTestId("webcam-still");
  fireEvent(picture(), "load", { nativeEvent: { source: { width: 4, height: 3 } } });
  expectOnStage("Still · 7 min ago");
  Object.assign(summit, { changedAt: new Date().toISOString(), streamUrl: `${summit.streamUrl}?v=2` });
  await pass(5000);
  expectOnStage("Still · just now");
  expect(picture().props.source).toEqual([{ uri: summit.streamUrl }]);
  fireEvent(picture(), "error", { nativeEvent: {} });
  expectOnStage("Camera is offline");
});

test.each(["disconnect", "hang", "answer"])("video plays on through the backend's %s", async (fault) => {
  await watchBeach();
  fetch.backend[fault]("/v1/webcams/w1", { nonsense: true });
  await pass(15_000);
  expectOnStage("LIVE");
});

test("titles stay text, and an unknown time zone only hides the time", async () => {
  const title = `<img src=x> "q" 'q' %{credit} 🏖️ شاطئ`;
  serveCameras([localWebcam("odd", title, { credit: "%{count} <b>", timeZone: "Mars/Olympus" })]);
  await openCountries();
  await press(/^Australia/);
  await press(/^<img/);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText("Source: %{count} <b>")).toBeOnTheScreen();
  expect(screen.queryByText(/local time/)).toBeNull();
});

test("a shared link opens its camera from a cold start, and one that has gone says so", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openCamera("Australia", "Test harbour");
  await press("Share");
  const link = share.mock.lastCall[0].message.split("\n")[1];
  Linking.getInitialURL.mockResolvedValueOnce(link);
  await launchApp(() => screen.findByTestId("current-camera"));
  expect(livePlayers().map(({ source }) => source.uri)).toEqual([cameras[1].streamUrl]);

  fetch.backend.refuse("/v1/webcams/old", 404);
  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url: "mapexplorer://camera/old" }));
  await screen.findByText("This camera is no longer listed");
});

test("a tour of sunsets keeps the screen on, passes a dead camera over, and asks for new ones at its end", async () => {
  const atDusk = (id) => localWebcam(id, `Test ${id}`, { lat: 0, lng: 87 });
  cameras = serveCameras(["a", "b", "c"].map(atDusk));
  await openCountries();
  await press("Sunsets now");
  expect(await screen.findAllByText("Sunset in 12 min")).toHaveLength(3);
  await press("Start a tour");
  expect(isKeptAwake()).toBe(true);
  await replay("a");
  await act(async () => playerOf("b").stream.fail());
  await pass(500);
  await replay("c");
  serveCameras(["c", "d"].map(atDusk));
  await pass(STAY_MS + 4000);
  expect([playerOf("a"), playerOf("c").playing]).toEqual([undefined, true]);
  expect(playerOf("d").playing).toBe(true);
  await press("End the tour");
  expect(isKeptAwake()).toBe(false);
});

test("my own camera says why an address cannot play, outlasts a restart, and is unknown to the backend", async () => {
  const { backend } = fetch;
  let sequence = 0;
  const playlist = async () => `#EXT-X-MEDIA-SEQUENCE:${sequence++}\n#EXTINF:2,\na.ts`;
  const answer = { status: 200, headers: new Map([["content-type", "audio/mpegurl"]]), text: playlist };
  const route = async (url, options) => (url.includes("barn.example") ? answer : backend.fetch(url, options));
  global.fetch = Object.assign(route, { backend });
  const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
  await openCountries();
  await press("My cameras");
  await press("Add a camera");
  type(/^Address/, "rtsp://barn.example/own/live");
  type("Name", "Barn");
  type(/^Coordinates/, "12.34, 56.78");
  await press("Save");
  await screen.findByText(/^This format cannot play/);
  type(/^Address/, "https://barn.example/own/live");
  await press("Save");
  await screen.findByRole("button", { name: /^Barn,/ });

  await openCountries();
  await press("My cameras");
  await pass(500);
  backend.requests.length = 0;
  await press(/^Barn,/);
  await replay("own");
  await pass(4000);
  expectOnStage("LIVE");
  await act(async () => playerOf("own").stream.fail());
  await stage().findByText(/^The address answers, but/);
  expect(backend.requests).toEqual([]);
  await press("Back");
  await press("Back");
  await press("Recently watched");
  await screen.findByText("Cameras that you watch appear here.");
});

// Past a page of the list. Set SWITCHES=200 for the full count, which takes minutes.
const SWITCHES = Number(process.env.SWITCHES ?? 50);

test(`${SWITCHES} switches keep at most two players, and leave no player or timer behind`, async () => {
  serveCameras(Array.from({ length: SWITCHES + 1 }, (_, n) => localWebcam(`c${n}`, `Test ${n}`)));
  await openCountries();
  await press(/^Australia/);
  await pass(1000);
  const timersBefore = jest.getTimerCount();
  await press(/^Test 0,/);
  const next = screen.getByRole("button", { name: "Next camera" });
  for (let n = 0; n < SWITCHES; n++) {
    await act(async () => playerOf(`c${n}`).stream.flow());
    expect(livePlayers().length).toBeLessThanOrEqual(2);
    await act(async () => fireEvent.press(next));
    // Every tenth camera is watched for a moment, and the rest are flicked past.
    if (n % 10 === 0) await pass(500);
  }
  expect(screen.getByText(`Test ${SWITCHES}`)).toBeOnTheScreen();
  await press("Back");
  await pass(1000);
  expect(livePlayers()).toHaveLength(0);
  expect(jest.getTimerCount()).toBeLessThanOrEqual(timersBefore);
});
