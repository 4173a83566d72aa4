import { readFileSync } from "node:fs";
import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { disk } from "expo-file-system";
import { sharedFiles } from "expo-sharing";
import { Platform, Share } from "react-native";
import { press } from "../../../../test/launchApp";
import { SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../../../../test/sampleMeasurements";
import { pointAt } from "../../../utils/geo/geodesic";
import ShareModal from "./ShareModal";

const holes = [squareAt(pointAt(SAMPLE_ORIGIN, 45, 30), 50)];
const FIELD = sampleMeasurement({ name: "Parcel 12/3", notes: "Oats %{name}", holes });
const FENCE = sampleMeasurement({ id: "fence", name: "Fence", kind: "distance" });

function open(measurements) {
  const onDismiss = jest.fn();
  render(<ShareModal isVisible measurements={measurements} onDismiss={onDismiss} />, { wrapper: NavigationContainer });
  // On iOS the dialog stays, since the sheet may still be above it.
  return async () => {
    await waitFor(() => expect(screen.getByRole("button", { name: /^(KML|Share picture)/ })).toBeEnabled());
    expect(onDismiss).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
  };
}

test.each([
  ["KML", "Parcel 12-3.kml", "application/vnd.google-earth.kml+xml"],
  ["GeoJSON", "Parcel 12-3.geojson", "application/geo+json"],
  ["GPX", "Parcel 12-3.gpx", "application/gpx+xml"],
  ["CSV", "Parcel 12-3.csv", "text/csv"],
])("%s reaches the share sheet as %s", async (title, name, mimeType) => {
  const shared = open([FIELD]);
  await press(new RegExp(`^${title}`));
  await shared();
  expect(sharedFiles).toMatchObject([{ name, mimeType }]);
  expect(sharedFiles[0].content.toString()).toContain("Parcel 12/3");
});

test("an unsaved shape is shared under the name of its kind", async () => {
  const shared = open([{ kind: "circle", points: [SAMPLE_ORIGIN], radiusM: 10 }]);
  await press(/^GeoJSON/);
  await shared();
  expect(JSON.parse(sharedFiles[0].content).features[0].properties).toMatchObject({ name: "Circle", area_m2: 314.159 });
});

test("the text summary numbers each measurement and adds them up", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  const shared = open([FIELD, FENCE]);
  await press(/^Text summary/);
  await shared();
  expect(share.mock.calls[0][0].message.replaceAll("\u00a0", " ").split("\n\n")).toEqual([
    "1. Parcel 12/3\nNet area: 0.75 ha\nGross area: 1.00 ha\nCut-outs: 0.25 ha\nPerimeter: 400.00 m\n" +
      "Location: 42.500000, 1.520000\nOats %{name}",
    "2. Fence\nDistance: 300.00 m\nLocation: 42.500000, 1.520000",
    "Total\nArea: 0.75 ha\nPerimeter: 400.00 m\nDistance: 300.00 m\n",
  ]);
});

test("a summary too long for a message goes as a file", async () => {
  const shared = open(Array.from({ length: 100 }, () => ({ ...FENCE, notes: "x".repeat(1000) })));
  await press(/^Text summary/);
  await shared();
  expect(sharedFiles).toMatchObject([{ name: "100 measurements.txt", mimeType: "text/plain" }]);
});

test("the picture is captured once the map's snapshot and credit are on it", async () => {
  const shared = open([FIELD]);
  await press(/^Picture/);
  fireEvent(screen.getByTestId("picture"), "layout", { nativeEvent: { layout: { width: 360, height: 440 } } });
  expect(await screen.findAllByText("100.00 m")).toHaveLength(4);
  await press("Share picture");
  const ground = await screen.findByTestId("picture-ground");
  expect(screen.getByText("Google Maps")).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
  fireEvent(ground, "display");
  await shared();
  expect(sharedFiles).toMatchObject([{ name: "Parcel 12-3.jpg", mimeType: "image/jpeg" }]);
  expect(sharedFiles[0].content.readUInt16BE()).toBe(0xffd8);
});

test("a failure is shown, and sharing can be tried again", async () => {
  const shared = open([FIELD]);
  disk.isFull = true;
  await press(/^KML/);
  await screen.findByText(/Could not share/);
  disk.isFull = false;
  await press(/^KML/);
  await shared();
  expect(sharedFiles).toHaveLength(1);
});

test("several shapes on a picture are all in its legend, over a scale bar", async () => {
  open([FIELD, FENCE]);
  await press(/^Picture/);
  fireEvent(screen.getByTestId("picture"), "layout", { nativeEvent: { layout: { width: 360, height: 440 } } });
  expect(await screen.findByTestId("scale-bar")).toBeOnTheScreen();
  expect(screen.getByTestId("picture-legend")).toHaveTextContent(/1\. Parcel 12\/3 · 0\.75.ha2\. Fence · 300\.00.m/);
});

test("a plan takes Inter from the app, and another font from the backend, once", async () => {
  const fontFile = (source, family) =>
    readFileSync(require.resolve(`@expo-google-fonts/${source}/400Regular/${family}_400Regular.ttf`));
  const localUri = "file:///app/cache/inter.ttf";
  disk.files.set(localUri, new Uint8Array(fontFile("inter", "Inter")));
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  const font = fontFile("noto-sans-devanagari", "NotoSansDevanagari");
  const answer = { ok: true, headers: new Map([["content-type", "font/ttf"]]), arrayBuffer: async () => font };
  const fetch = jest.spyOn(globalThis, "fetch").mockRejectedValueOnce(new TypeError()).mockResolvedValue(answer);
  open([{ ...FIELD, name: "खेत" }]);
  await press(/^Plan to print/);
  await press("Share plan");
  await screen.findByText(/You're offline/, {}, { timeout: 60_000 });
  for (const count of [1, 2]) {
    await waitFor(() => expect(screen.getByRole("button", { name: "Share plan" })).toBeEnabled());
    await press("Share plan");
    await waitFor(() => expect(sharedFiles).toHaveLength(count), { timeout: 120_000 });
  }
  expect(fetch).toHaveBeenCalledTimes(2);
  expect(sharedFiles[1]).toMatchObject({ name: "खेत.pdf", mimeType: "application/pdf" });
  expect(sharedFiles[1].content.toString("latin1", 0, 5)).toBe("%PDF-");
});
