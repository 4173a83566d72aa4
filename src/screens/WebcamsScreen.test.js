import { setConnected } from "@react-native-community/netinfo";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { emitPosition } from "expo-location";
import { Linking } from "react-native";
import { messagesTo, sendFromPage } from "react-native-webview";
import { launchApp, openTab, press, pressBack, testOnAndroid } from "../../test/launchApp";
import { openCamera, openCountries, pass, serveCameras } from "../../test/webcamScreens";
import { localWebcam } from "../services/backend/local/webcams";
import { restoreFavoriteWebcams } from "../state/webcams/webcamShelfStore";

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2026-01-01T12:07:10Z") }));
afterEach(() => jest.useRealTimers());

const lastRequest = (path) => fetch.backend.requests.findLast((request) => request.path === path).params;
const cardLabels = async () =>
  (await screen.findAllByRole("button", { name: /^Test .*,/ })).map((card) => card.props.accessibilityLabel);
const cardTitles = async () => (await cardLabels()).map((label) => label.split(",")[0]);

async function sendFromGlobe(message) {
  await launchApp();
  await openTab("Webcams");
  const page = await screen.findByTestId("globe-page");
  await act(async () => sendFromPage(page, message));
}

const pickAt = (lat, lng, count) =>
  sendFromGlobe({ type: "pick", spot: { lat, lng, count, box: [lat, lng, lat, lng] } });

test("countries show their counts, and each camera says only what is known of it", async () => {
  await openCountries();
  await screen.findByRole("button", { name: "Australia, 2 cameras, 2 live" });
  await press("Switzerland, 4 cameras, 1 live, 1 still");
  expect(await cardLabels()).toEqual([
    "Test sample, LIVE, Sample, 🇨🇭 Zürich",
    "Test summit, Still · 7 min ago, 🇨🇭 Zürich",
    "Test café, Offline, 🇨🇭 Zürich",
    "Test bridge, Not checked, 🇨🇭 Zürich",
  ]);
});

test("the lists and the globe share their filters, and road cameras wait for their switch", async () => {
  await openCountries();
  await press(/^Australia/);
  expect(await cardTitles()).toEqual(["Test beach", "Test harbour"]);
  await press("Filters");
  for (const name of ["Road cameras", "Video only", "Daylight now"]) await press(name, "switch");
  await press("Close");
  await press("City", "checkbox");
  expect(await cardTitles()).toEqual(["Test road"]);
  const filters = { category: "city", media: "video", daylight: "1", pages: "1" };
  await press("Show on globe");
  await pass(100);
  expect(lastRequest("/v1/webcams/globe")).toEqual({ ...filters, country: "AU" });
  await press("Australia", "checkbox");
  expect(lastRequest("/v1/webcams/globe")).toEqual(filters);
});

test("an empty result offers to clear the filters", async () => {
  await openCountries();
  await press(/^Australia/);
  await press("Mountain", "checkbox");
  await screen.findByText("No cameras found");
  await press("Clear filters");
  expect(await cardTitles()).toHaveLength(2);
});

test("search finds countries and cameras, whatever the case and accents", async () => {
  await openCountries();
  fireEvent.changeText(screen.getByLabelText("Search countries and cameras"), "CAFE");
  expect(await cardTitles()).toEqual(["Test café"]);
  fireEvent.changeText(screen.getByLabelText("Search countries and cameras"), "SWÍTZ");
  await screen.findByRole("button", { name: /^Switzerland/ });
  expect(screen.queryByRole("button", { name: /^Australia/ })).toBeNull();
});

test("nearest to me asks for location, and tells distances", async () => {
  await openCountries();
  await press("Nearest to me");
  await press("Allow location");
  await act(async () => emitPosition({ lat: -33.86, lng: 151.2 }));
  expect((await cardLabels())[0]).toBe("Test harbour, LIVE, 🇦🇺 Sydney, 925 m");
});

test("favorites and recently watched cameras outlast a restart", async () => {
  await openCamera("Australia", "Test beach");
  await press("Favorite", "checkbox");
  await press("Next camera");
  await openCountries();
  await press("Favorite cameras");
  expect(await cardTitles()).toEqual(["Test beach"]);
  await press("Back");
  await press("Recently watched");
  expect(await cardTitles()).toEqual(["Test harbour", "Test beach"]);
});

test("Surprise me plays a live camera, or says that there is none", async () => {
  const cameras = serveCameras([localWebcam("a", "Test pier", { status: "offline" })]);
  await openCountries();
  await press("Surprise me");
  await screen.findByText("No camera is live with these filters.");
  cameras[0].status = "live";
  await press("Surprise me");
  expect(await screen.findByTestId("video-view")).toBeOnTheScreen();
});

test("a filter finds favorites far down the list, and one that has left the catalogue is named as that", async () => {
  const cameras = Array.from({ length: 60 }, (_, n) => localWebcam(`c${n}`, `Test ${n}`));
  serveCameras(cameras).at(-1).category = "beach";
  await openCountries();
  await act(() => restoreFavoriteWebcams(["gone"]));
  await press("Favorite cameras");
  await screen.findByText("No longer listed: 1");
  expect(screen.queryByText(/Try other words/)).toBeNull();
  await press("Remove from this list");
  await screen.findByText(/Tap the heart/);

  await press("Beach", "checkbox");
  await act(() => restoreFavoriteWebcams(cameras.map(({ id }) => id)));
  expect(await cardTitles()).toEqual(["Test 59"]);
});

test("the globe and Surprise me keep to the chosen country and its search", async () => {
  await openCountries();
  await press(/^Switzerland/);
  fireEvent.changeText(screen.getByLabelText("Search this list"), "summit");
  await press("Show on globe");
  await pass(500);
  expect(lastRequest("/v1/webcams/globe")).toMatchObject({ country: "CH", text: "summit" });
  await press("summit", "checkbox");
  await pass(500);
  await press("Surprise me");
  await screen.findByTestId("current-camera");
  const surprise = fetch.backend.requests.find(({ params }) => params.shuffle).params;
  expect([surprise.country, surprise.text]).toEqual(["CH", undefined]);
});

test("a thumbnail that arrives late shows within seconds", async () => {
  const [camera] = serveCameras([localWebcam("a", "Test pier")]);
  await openCountries();
  await press(/^Australia/);
  await cardTitles();
  camera.thumbnailUrl += "?v=0.1";
  await pass(7000);
  expect(screen.UNSAFE_queryAllByProps({ source: camera.thumbnailUrl })).not.toHaveLength(0);
});

test("a camera picked on the globe shows its place and local time, and plays", async () => {
  await pickAt(-33.89, 151.27, 1);
  await screen.findByText("🇦🇺 Sydney, Australia");
  expect(screen.getByText(/^(11:07.PM|23:07) local time$/i)).toBeOnTheScreen();
  await press("Watch");
  expect(await screen.findByTestId("video-view")).toBeOnTheScreen();
});

test("cameras at one spot open as a list", async () => {
  await pickAt(47.37, 8.54, 4);
  await screen.findByText("4 cameras");
  await press(/Test café/);
  expect(await screen.findByTestId("video-view")).toBeOnTheScreen();
});

test("the globe at rest gets the pictures of the working cameras in view, and they play", async () => {
  await sendFromGlobe({ type: "page/ready" });
  const page = screen.getByTestId("globe-page");
  await act(async () => sendFromPage(page, { type: "rest", spots: "-338900,1512700", box: null }));
  await pass(1500);
  expect(messagesTo(page).at(-1)).toMatchObject({ type: "pictures", pictures: [{ lat: -33.89, lng: 151.27 }] });
  await press("Test beach, LIVE");
  expect(await screen.findByTestId("video-view")).toBeOnTheScreen();
});

test("a place's cameras tell their distance, a link opens in the browser, and the globe flies there", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const link = { media: "page", status: "offline", checkedAt: null, pageUrl: "https://www.hut.example/cam" };
  serveCameras([localWebcam("a", "Test hut", { ...link, distanceM: 3200 })]);
  const place = { kind: "town", name: "Sydney", countryCode: "AU", lat: -33.87, lng: 151.21 };
  fetch.backend.answer("/v1/webcams/place", { place });
  await sendFromGlobe({ type: "page/ready" });
  const page = screen.getByTestId("globe-page");
  await press("By country", "radio");
  fireEvent.changeText(screen.getByLabelText("Search countries and cameras"), "Sydney");
  await press(/^Test hut, Web page, .*Opens hut.example, 3.2.*km$/, "link");
  expect(openURL).toHaveBeenCalledWith(link.pageUrl);
  await press("Sydney, Australia, Show on globe");
  expect(messagesTo(page)).toContainEqual({ type: "focus", point: { lat: -33.87, lng: 151.21, isSpot: true } });

  const sea = { lat: -37, lng: 160, radiusM: 900_000 };
  fetch.backend.answer("/v1/webcams/place", { place: { kind: "sea", name: "Tasman Sea", countryCode: null, ...sea } });
  await press("By country", "radio");
  fireEvent.changeText(screen.getByLabelText("Search countries and cameras"), "Tasman Sea");
  await press("Tasman Sea, Show on globe");
  expect(messagesTo(page)).toContainEqual({ type: "focus", point: { ...sea, isSpot: true } });

  const land = { lat: -17.5, lng: 177.7, radiusM: 560_000 };
  fetch.backend.answer("/v1/webcams/place", { place: { kind: "country", name: "Fiji", countryCode: "FJ", ...land } });
  await press("By country", "radio");
  fireEvent.changeText(screen.getByLabelText("Search countries and cameras"), "Fiji");
  await press("Fiji, Show on globe");
  expect(messagesTo(page)).toContainEqual({ type: "focus", point: { ...land, isSpot: true } });
});

test("without WebGL the list opens instead", async () => {
  await sendFromGlobe({ type: "page/unavailable" });
  await screen.findByRole("button", { name: /^Australia/ });
  expect(screen.queryByRole("radio", { name: "Globe" })).toBeNull();
});

test("a long list loads page by page and renders few of its cards", async () => {
  serveCameras(Array.from({ length: 500 }, (_, n) => localWebcam(`c${n}`, `Test ${n}`)));
  await openCountries();
  await press(/^Australia/);
  expect((await cardTitles()).length).toBeLessThan(48);
  fireEvent(screen.getByTestId("webcam-grid"), "endReached");
  await pass(100);
  expect(lastRequest("/v1/webcams").offset).toBe("48");
});

describe.each([
  ["dies", (path) => fetch.backend.disconnect(path), "You're offline"],
  ["hangs", (path) => fetch.backend.hang(path), "The server is taking too long"],
  ["refuses", (path) => fetch.backend.refuse(path), "The server could not answer"],
  ["answers nonsense", (path) => fetch.backend.answer(path, [{ id: 7, lat: [] }]), "The server could not answer"],
])("when the backend %s", (_name, breakPath, message) => {
  async function recoverFrom(path) {
    await pass(10_500);
    expect(screen.getByText(message)).toBeOnTheScreen();
    fetch.backend.recover(path);
    await press("Retry");
    await pass(100);
    expect(screen.queryByText(message)).toBeNull();
  }

  test("the globe, the countries and a list each say so, and recover", async () => {
    ["/v1/webcams/globe", "/v1/webcams/countries", "/v1/webcams"].forEach(breakPath);
    await launchApp();
    await openTab("Webcams");
    await recoverFrom("/v1/webcams/globe");
    await press("By country", "radio");
    await recoverFrom("/v1/webcams/countries");
    await press(/^Australia/);
    await recoverFrom("/v1/webcams");
    expect(await cardTitles()).toHaveLength(2);
  });
});

test("LIVE badges go when they can no longer be confirmed", async () => {
  await openCountries();
  await press(/^Australia/);
  await screen.findAllByText("LIVE");
  await act(async () => setConnected(false));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await act(async () => setConnected(true));
  await screen.findAllByText("LIVE");
  fetch.backend.refuse("/v1/webcams");
  await pass(21_000);
  expect(screen.queryByText("LIVE")).toBeNull();
});

testOnAndroid("the back button steps from the player to its list, to the countries, and to the map", async () => {
  await openCamera("Australia", "Test beach");
  await pressBack();
  expect(screen.queryByTestId("current-camera")).toBeNull();
  expect(await cardTitles()).toEqual(["Test beach", "Test harbour"]);
  await pressBack();
  await screen.findByRole("button", { name: /^Switzerland,/ });
  await pressBack();
  expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
});
