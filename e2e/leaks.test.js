import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startCameraServer, writeCameraList } from "../server/testing/cameraServer.js";
import { recordUsage } from "./support/globe.js";
import { countHeld, recordPlayers, seeNothingLeft } from "./support/players.js";
import { control, eventually, setUpSuite, tapControl } from "./support/suite.js";
import { fingersOn } from "./support/touch.js";
import { cameraRecord, currentCamera, swipe, waitForLive, watchByCountry } from "./support/webcams.js";

// Each switch waits for its video. Set SWITCHES=200 for the full count, which takes minutes.
const SWITCHES = Number(process.env.SWITCHES ?? 6);
const CAMERA_COUNT = 6;

const cameras = await startCameraServer();
after(() => cameras.close());
const RECORDS = Array.from({ length: CAMERA_COUNT }, (_, n) => cameraRecord(`Bay ${n}`, cameras.streamUrl(`b${n}`), n));
const suite = setUpSuite({ add: [writeCameraList(RECORDS)] });

for (const hasOwnHls of [true, false]) {
  test(`${SWITCHES} switches with ${hasOwnHls ? "the browser's HLS" : "hls.js"} leave no player, context or timer`, async (t) => {
    await waitForLive(suite.backend, CAMERA_COUNT);
    const prepare = async (tab) => (await tab.addInitScript(recordUsage), tab.addInitScript(recordPlayers, hasOwnHls));
    const page = await suite.open({ prepare });
    const [session, fingers] = [await page.context().newCDPSession(page), await fingersOn(page)];
    const seePicture = () =>
      eventually(async () =>
        assert.ok(
          await currentCamera(page)
            .locator("video")
            .evaluate((video) => video.readyState >= 2),
        ),
      );

    await watchByCountry(page, "Bay");
    await seePicture();
    await tapControl(page, "Back");
    await control(page, "Show on globe").waitFor();
    const before = await countHeld(page, session);
    const heapBefore = (await session.send("Runtime.getHeapUsage")).usedSize;

    await page.getByTestId("webcam-grid").getByRole("button", { name: "Bay" }).first().tap();
    for (let turn = 0; turn < SWITCHES; turn++) {
      await seePicture();
      const leaving = await currentCamera(page).elementHandle();
      await swipe(page, fingers, Math.floor(turn / (CAMERA_COUNT - 1)) % 2 ? -1 : 1);
      await eventually(async () => assert.equal(await leaving.getAttribute("data-testid"), null));
      await leaving.dispose();
      assert.ok((await page.locator("video").count()) <= 2);
    }
    // Chromium spends a tap that follows a flick at once on stopping the flick.
    await eventually(async () => {
      if (await currentCamera(page).isVisible()) await tapControl(page, "Back");
      await currentCamera(page).waitFor({ state: "detached", timeout: 3000 });
    });

    await seeNothingLeft(page, session, before);

    const made = await page.evaluate(() => [window.made.videos.length, window.made.sources.length]);
    assert.deepEqual(
      made.map((count) => count > SWITCHES),
      [true, !hasOwnHls],
      "the players were counted",
    );
    const heap = (await session.send("Runtime.getHeapUsage")).usedSize;
    t.diagnostic(`Heap: ${(heapBefore / 1e6).toFixed(1)} MB before, ${(heap / 1e6).toFixed(1)} MB after`);
  });
}
