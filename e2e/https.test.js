import assert from "node:assert/strict";
import { createHash, X509Certificate } from "node:crypto";
import { test } from "node:test";
import { camerasFor } from "../server/testing/cameraCatalogue.js";
import { makeCertificate, needsOpenssl } from "../server/testing/cameraCertificate.js";
import { writeCameraList } from "../server/testing/cameraServer.js";
import { startBackend } from "../server/testing/commandLine.js";
import { launchBrowser, openApp } from "./support/browser.js";
import { eventually } from "./support/suite.js";
import { cameraRecord, currentCamera, waitForLive, watchByCountry } from "./support/webcams.js";

// Chromium then trusts this one key, and checks every other certificate as usual.
function trustFlag({ cert }) {
  const key = new X509Certificate(cert).publicKey.export({ type: "spki", format: "der" });
  return `--ignore-certificate-errors-spki-list=${createHash("sha256").update(key).digest("base64")}`;
}

test("a stream over https is checked and plays, and one with a bad certificate is offline", needsOpenssl, async (t) => {
  const tls = makeCertificate();
  const [good, bad] = await Promise.all([camerasFor(t, { tls }), camerasFor(t, { tls: makeCertificate() })]);
  const records = [cameraRecord("Good bay", good.masterUrl("a")), cameraRecord("Bad bay", bad.masterUrl("a"), 1)];
  const backend = await startBackend({ add: [writeCameraList(records)], env: { NODE_EXTRA_CA_CERTS: tls.file } });
  const browser = await launchBrowser([trustFlag(tls)]);
  t.after(() => Promise.all([browser.close(), backend.stop()]));
  await waitForLive(backend, 1);

  const page = await openApp(browser, backend.url);
  await watchByCountry(page, "Good bay");
  await currentCamera(page).getByText("LIVE", { exact: true }).waitFor();
  const framesOf = (video) => video.getVideoPlaybackQuality().totalVideoFrames;
  await eventually(async () => assert.ok((await currentCamera(page).locator("video").evaluate(framesOf)) > 10));

  await page.close();
  const other = await openApp(browser, backend.url);
  await watchByCountry(other, "Bad bay");
  await other.getByText("Camera is offline").first().waitFor();
  assert.equal(bad.requestCount("a"), 0);
});
