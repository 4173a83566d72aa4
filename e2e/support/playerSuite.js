import assert from "node:assert/strict";
import { writeCameraList } from "../../server/testing/cameraServer.js";
import { eventually, setUpSuite } from "./suite.js";
import { currentCamera, waitForLive, watchByCountry } from "./webcams.js";

/** A suite whose backend lists `records`. `watch(title, options)` opens one of them, once all are known to be live. */
export function setUpPlayerSuite(records) {
  const suite = setUpSuite({ add: [writeCameraList(records)] });
  let firstCheck;
  const allAreLive = () => (firstCheck ??= waitForLive(suite.backend, records.length));

  async function watch(title, options) {
    await allAreLive();
    const page = await suite.open(options);
    await watchByCountry(page, title);
    return page;
  }
  return { suite, allAreLive, watch };
}

export const onStage = (page, text) => currentCamera(page).getByText(text, { exact: true });

export async function seeLiveVideo(page) {
  await onStage(page, "LIVE").waitFor();
  const video = currentCamera(page).locator("video");
  const framesShown = () => video.evaluate((element) => element.getVideoPlaybackQuality().totalVideoFrames);
  const before = await framesShown();
  await eventually(async () => assert.ok((await framesShown()) > before + 10));
}
