import assert from "node:assert/strict";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { configWithCameras, openApi } from "../../testing/cameraCatalogue.js";
import { eventually } from "../../testing/eventually.js";
import { NEVER_CHECKED, nextCheck } from "../checker/verdicts.js";
import { openStatusStore } from "../status/statusStore.js";

test("the globe's markers are kept, by us and by the client, only until one of them changes", async (t) => {
  const config = await configWithCameras([{ url: "http://127.0.0.1:9/a.m3u8", category: "city" }], { CHECKER: "0" });
  const { app, get } = await openApi(t, config);
  const ask = (etag = "") =>
    app.inject({ url: "/v1/webcams/globe", headers: { "accept-encoding": "gzip", "if-none-match": etag } });
  const markersIn = ({ rawPayload }) => JSON.parse(gunzipSync(rawPayload));

  const first = await ask();
  assert.deepEqual(markersIn(first), { lat: [460200], lng: [77500], flags: [0] });
  assert.deepEqual(await get("/globe"), markersIn(await ask()));
  assert.equal((await ask(first.headers.etag)).statusCode, 304);

  const store = openStatusStore(config.dataDir);
  store.save(new Map([[(await get(""))[0].id, nextCheck(NEVER_CHECKED, { isLive: true }, Date.now())]]), []);
  store.close();
  await eventually(async () => assert.deepEqual(markersIn(await ask(first.headers.etag)).flags, [4]));
});
