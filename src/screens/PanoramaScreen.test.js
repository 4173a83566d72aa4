import { act, screen } from "@testing-library/react-native";
import { messagesTo, sendFromPage } from "react-native-webview";
import { launchApp, press } from "../../test/launchApp";
import { PREMIUM_RECORDS } from "../../test/premiumRecords";
import { backendUrl } from "../services/backend/client";
import { readRecord, writeRecord } from "../services/storage/records";
import { PAGE_STATUS } from "../utils/pages/messages";

const viewsOpened = async () => (await readRecord("quota"))?.streetViewsOpened ?? 0;

async function openLandmarks() {
  await launchApp();
  await press("Landmarks");
}

async function openSample(outcome = "shown") {
  await press(/^Sample street/);
  const page = await screen.findByTestId("panorama-page");
  await screen.findByText(/Sample credit/);
  await sendFromPage(page, { type: PAGE_STATUS.ready });
  await sendFromPage(page, { type: outcome, panoId: "south" });
  return page;
}

async function leaveViewer() {
  await press("Back");
  await act(async () => {});
}

async function openThreeViews() {
  for (let view = 0; view < 3; view++) {
    await openSample();
    await leaveViewer();
  }
}

test("check 6: a free user's fourth view of the day opens the Paywall, also after a restart", async () => {
  await openLandmarks();
  await openThreeViews();
  await openLandmarks();
  await press(/^Sample street/);
  expect(await screen.findByRole("button", { name: /Restore/ })).toBeOnTheScreen();
  expect(screen.queryByTestId("panorama-page")).toBeNull();
});

test("the quota starts again on the next day", async () => {
  await writeRecord("quota", { date: "2020-01-01", streetViewsOpened: 3 });
  await openLandmarks();
  await openSample();
  expect(await screen.findByText("2 free views left today")).toBeOnTheScreen();
});

test("a premium user has no limit", async () => {
  for (const [key, data] of Object.entries(PREMIUM_RECORDS)) await writeRecord(key, data);
  await openLandmarks();
  await openThreeViews();
  expect(messagesTo(await openSample())).toMatchObject([{ type: "show", panorama: { id: "south" } }]);
});

test("walking along a street is one view", async () => {
  await openLandmarks();
  const page = await openSample();
  expect(messagesTo(page)[0].panorama.neighbours).toMatchObject([{ panoId: "north", label: "Move N" }]);
  await sendFromPage(page, { type: "step", panoId: "north" });
  await sendFromPage(page, { type: "shown", panoId: "north" });
  expect(await viewsOpened()).toBe(1);
});

test("a view that fails to load costs nothing, and can be tried again", async () => {
  await openLandmarks();
  const page = await openSample("failed");
  await press("Retry");
  expect(messagesTo(page)).toHaveLength(2);
  expect(await viewsOpened()).toBe(0);
});

test("landmarks show their credit, filter by country and open in 360°", async () => {
  await openLandmarks();
  await press("All countries");
  await press("Italy", "radio");
  expect(screen.queryByText("Sample Tower")).toBeNull();
  await press(/^Sample Arena, Italy\sSample author/);
  expect(await screen.findByTestId("panorama-page")).toBeOnTheScreen();
});

test("with no photos, Landmarks says how to get them, and offers the sample street", async () => {
  const landmarks = await (await fetch(backendUrl("/v1/landmarks"))).json();
  fetch.backend.answer(
    "/v1/landmarks",
    landmarks.filter(({ isSample }) => isSample),
  );
  await openLandmarks();
  await screen.findByText(/map-explorer get landmarks/);
  expect(screen.queryByText("All countries")).toBeNull();
  await openSample();
});
