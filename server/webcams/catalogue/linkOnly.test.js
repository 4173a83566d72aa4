import assert from "node:assert/strict";
import { test } from "node:test";
import { camerasFor, configWithCameras, openApi } from "../../testing/cameraCatalogue.js";
import { checkAll } from "../checker/checkAll.js";
import { isLinkOnly } from "./linkOnly.js";

const titlesOf = (cameras) => cameras.map(({ title }) => title);

test("web pages are links, listed last and only when asked for, and dropped once they have gone", async (t) => {
  const server = await camerasFor(t);
  server.intercept("There", (_request, response) => response.end("<html>"));
  server.intercept("Shy", (_request, response) => response.writeHead(403).end());
  const pages = ["There", "Shy", "Gone"].map((title) => ({ title, url: `${server.url}/${title}/cam.html` }));
  const others = [
    { title: "Unplayed", url: "https://cams.example/a.jpg" },
    { title: "Script", url: "javascript:alert(1)" },
    { ...pages[0], title: "Far", lat: 47 },
  ];
  const config = await configWithCameras([...pages, ...others], { CHECKER: "0" });
  const { live, offline } = await checkAll(config);
  assert.deepEqual([live, offline], [0, { "the page has gone": 1 }]);

  const { app, get } = await openApi(t, config);
  assert.deepEqual(titlesOf(await get("")), ["Unplayed"]);
  const listed = await get("?pages=1&near=47,7.75");
  assert.deepEqual(titlesOf(listed), ["Unplayed", "Far", "Shy", "There"]);
  const { id, media, status, pageUrl } = listed.at(-1);
  assert.deepEqual([media, status, pageUrl], ["page", "offline", pages[0].url]);
  assert.deepEqual(await get("?pages=1&status=live"), []);
  assert.deepEqual(
    (await get("/globe?pages=1")).flags.map((flag) => flag >> 2),
    [0, 4, 4, 4],
  );

  const asked = server.requestCount("There");
  await app.inject(`/v1/webcams/${id}/thumbnail.jpg`);
  assert.equal(server.requestCount("There"), asked);
});

test("a link-only host is never asked for anything", async (t) => {
  const server = await camerasFor(t);
  const records = [
    { title: "Own", url: server.stillUrl("a") },
    { title: "Reserved", url: "https://webcams.tirol.gv.at/test.jpg" },
  ];
  const config = await configWithCameras(records, { LINK_ONLY_HOSTS: "cams.example, http://127.0.0.1/" });
  await checkAll(config);
  const { app, get } = await openApi(t, config);
  const listed = await get("?pages=1");
  assert.deepEqual(
    listed.map(({ media, pageUrl }) => [media, pageUrl]),
    records.map(({ url }) => ["page", url]),
  );
  await app.inject(`/v1/webcams/${listed[0].id}/thumbnail.jpg`);
  assert.equal((await app.inject(`/v1/webcams/${listed[0].id}/still.jpg`)).statusCode, 404);
  assert.equal(server.requestCount("a"), 0);
});

test("a link-only host is known with a final dot too, and not by the end of a longer name", () => {
  const verdicts = ["cams.example.", "www.cams.example.", "webcams.example"].map((name) =>
    isLinkOnly(name, { linkOnlyHosts: ["cams.example"] }),
  );
  assert.deepEqual(verdicts, [true, true, false]);
});
