import assert from "node:assert/strict";
import { test } from "node:test";
import { openApi } from "../../testing/cameraCatalogue.js";
import { scratchConfig } from "../../testing/scratch.js";

test("a shared link leads to the web app, and phones are told which apps may take it", async (t) => {
  const { app } = await openApi(t, scratchConfig({ IOS_APP_ID: "TEAM.app.mapexplorer", ANDROID_CERT_SHA256: "AB:CD" }));
  assert.equal((await app.inject("/camera/a%26b")).headers.location, "/?camera=a%26b");
  const apple = (await app.inject("/.well-known/apple-app-site-association")).json();
  assert.deepEqual(apple.applinks.details[0].appIDs, ["TEAM.app.mapexplorer"]);
  const [android] = (await app.inject("/.well-known/assetlinks.json")).json();
  assert.deepEqual(android.target.sha256_cert_fingerprints, ["AB:CD"]);
});
