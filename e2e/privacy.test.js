import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startCameraServer, writeCameraList } from "../server/testing/cameraServer.js";
import { control, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";
import { cameraRecord, waitForLive, watchByCountry } from "./support/webcams.js";

const cameras = await startCameraServer();
after(() => cameras.close());
const STREAM = cameras.streamUrl("watched");
const suite = setUpSuite({ add: [writeCameraList([cameraRecord("Watched bay", STREAM)])] });

test("a tour of the app contacts only our backend and the camera being watched", async () => {
  const origins = new Set();
  const note = (request) => /^https?:/.test(request.url()) && origins.add(new URL(request.url()).origin);
  await waitForLive(suite.backend, 1);
  const page = await suite.open({
    position: { lat: 42.5, lng: 1.52 },
    prepare: (tab) => tab.context().on("request", note),
  });

  await tapControl(page, "Search places or coordinates");
  await page.getByRole("textbox").fill("Paris");
  await control(page, /^Paris,/)
    .first()
    .tap();
  await tapControl(page, "Directions");
  await seeText(page, "No map data for this area");
  await tapControl(page, "Back");
  await tapControl(page, "Settings");
  await tapControl(page, "Back");
  await tapControl(page, "Landmarks");
  await control(page, /^Sample street/).tap();
  await seeText(page, "2 free views left today");
  await tapControl(page, "Back");
  await tapControl(page, "Back");
  for (const tab of ["Measure", "GPS", "Saved"]) await openTab(page, tab);
  assert.deepEqual([...origins], [suite.backend.url]);

  await watchByCountry(page, "Watched bay");
  await page.getByTestId("current-camera").getByText("LIVE", { exact: true }).waitFor();
  assert.deepEqual([...origins], [suite.backend.url, new URL(STREAM).origin]);
});
