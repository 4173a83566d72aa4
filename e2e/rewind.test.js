import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { configWithCameras } from "../server/testing/cameraCatalogue.js";
import { greyAt, recordRounds } from "../server/testing/cameraDay.js";
import { startCameraServer } from "../server/testing/cameraServer.js";
import { isDaylight, subsolarPoint } from "../src/utils/geo/sun.js";
import { control, eventually, setUpSuite, tapControl } from "./support/suite.js";
import { fingersOn } from "./support/touch.js";
import { currentCamera } from "./support/webcams.js";

// On the equator, where it is midnight now.
const SPOT = { lat: 0, lng: ((subsolarPoint(new Date()).lng + 360) % 360) - 180 };

const cameras = await startCameraServer();
after(() => cameras.close());
const suite = setUpSuite(async () => {
  const config = await configWithCameras([
    { title: "peak", url: cameras.stillUrl("peak"), licence: "CC0", countryCode: "AU", ...SPOT },
  ]);
  await recordRounds(cameras, config, { rounds: 70, watched: ["peak"] });
  cameras.revive("peak");
  return { env: { DATA_DIR: config.dataDir } };
});

test("rewind shows each frame of a day with its own time, and at night offers the last by daylight", async () => {
  const [{ id, timeZone }] = await (await fetch(`${suite.backend.url}/v1/webcams`)).json();
  const page = await suite.open();
  const answer = page.waitForResponse(/\/frames$/);
  await page.goto(`${suite.backend.url}/camera/${id}`);
  const times = (await (await answer).json()).map(({ at }) => new Date(at));
  const { width } = page.viewportSize();

  const see = (time) =>
    eventually(async () => {
      const clock = time.toLocaleTimeString("en-IE", { timeZone, hour: "2-digit", minute: "2-digit" });
      const badge = await currentCamera(page).getByRole("status").innerText();
      assert.match(badge, new RegExp(`${clock.replace(/^0/, "0?")} · \\d+ (h|min) ago$`));
      const [grey] = await sharp(await page.screenshot({ clip: { x: width / 2, y: 200, width: 1, height: 1 } }))
        .raw()
        .toBuffer();
      assert.ok(Math.abs(grey - greyAt(time)) <= 1, `${grey} at ${clock}`);
    });

  await tapControl(page, "Last daylight");
  await see(times.findLast((time) => isDaylight(SPOT, subsolarPoint(time))));
  const slider = await control(page, "Rewind", "slider").boundingBox();
  const spotOf = (index) => ({ x: slider.x + (slider.width * (index + 0.5)) / times.length, y: slider.y + 22 });
  const fingers = await fingersOn(page);
  for (const index of [0, 17, 41, 64]) {
    await fingers.drag(spotOf(30), spotOf(index));
    await see(times[index]);
  }
  await eventually(async () => {
    if ((await control(page, "Rewind", "slider").getAttribute("aria-valuenow")) === "64")
      await tapControl(page, "Play");
    assert.notEqual(await control(page, "Rewind", "slider").getAttribute("aria-valuenow"), "64");
  });
  await see(times.at(-1));
  await tapControl(page, "Back to now");
  await currentCamera(page)
    .getByText(/^Still/)
    .waitFor();
});
