// fixtures/release-1 is a data folder as the first release wrote it. Every later release must open it.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { listSources } from "../sources/store.js";
import { addList, openApi } from "../testing/cameraCatalogue.js";
import { scratchConfig } from "../testing/scratch.js";
import { checkAll } from "./checker/checkAll.js";
import { judgeAddress } from "./importing/streamAddress.js";

function copyOfFixture(t) {
  const config = scratchConfig({ CHECKER: "0" });
  fs.cpSync(path.join(import.meta.dirname, "fixtures/release-1"), config.dataDir, { recursive: true });
  t.mock.method(Date, "now", () => Date.parse(addedAt) + 60_000);
  const [{ addedAt }] = listSources(config.dataDir);
  return config;
}

test("the first release's cameras and results open, under the ids that an import gives today", async (t) => {
  const { Stream, Still, Dead } = await (await openApi(t, copyOfFixture(t))).byTitle();
  assert.deepEqual(
    [Stream.status, Stream.category, Stream.place, Stream.credit],
    ["live", "mountain", "Zermatt", "Test camera"],
  );
  assert.deepEqual([Still.status, Still.media, Still.tags], ["live", "still", ["road"]]);
  assert.ok(Still.changedAt < Still.checkedAt);
  assert.deepEqual([Dead.status, Dead.checkedAt === null], ["offline", false]);
  assert.equal(judgeAddress(Stream.streamUrl, undefined, true).id, Stream.id);
});

test("a damaged status database leaves the cameras listed, as not checked", async (t) => {
  const config = copyOfFixture(t);
  fs.writeFileSync(path.join(config.dataDir, "webcam-status.sqlite"), "not a database".repeat(100));
  const cameras = await (await openApi(t, config)).get("");
  assert.deepEqual(
    cameras.map(({ checkedAt }) => checkedAt),
    [null, null, null],
  );
});

test("a damaged list is set aside by name, and the others are served", async (t) => {
  const config = copyOfFixture(t);
  const [{ directory }] = listSources(config.dataDir);
  await addList(config, "other.json", [{ title: "Other", lat: 46, lng: 7, url: "https://cams.example/a.jpg" }]);
  fs.truncateSync(path.join(directory, "cameras.json"), 300);
  const { app, byTitle } = await openApi(t, config);
  assert.deepEqual(Object.keys(await byTitle()), ["Other"]);
  assert.match((await app.inject("/healthz")).body, /cameras\.json/);
  assert.match((await checkAll(config)).problems.join(), /^cameras\.json was left out/);
});
