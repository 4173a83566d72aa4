import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import { after, before, test } from "node:test";
import { SAMPLE_ORIGIN } from "../test/sampleMeasurements.js";
import { openedAt } from "./support/map.js";
import { drawShape, readFigure } from "./support/measure.js";
import { eventually, setUpSuite } from "./support/suite.js";

const suite = setUpSuite();
const PAGES = ["assets/generated/pages/web", "pages"];

// Stands before the backend, so that the line can be cut and a new version released.
const site = { isDown: false, release: "first" };
const server = http.createServer(async (request, response) => {
  if (site.isDown) return request.socket.destroy();
  const answer = await fetch(suite.backend.url + request.url);
  let body = Buffer.from(await answer.arrayBuffer());
  if (/^\/(index\.html)?$/.test(request.url))
    body = String(body).replace("<html", `<html data-release=${site.release}`);
  if (request.url === "/service-worker.js")
    body = String(body).replace(/"index\.html",revision:"/, `$&${site.release}`);
  return response.writeHead(answer.status, { "content-type": answer.headers.get("content-type") ?? "" }).end(body);
});
before(() => once(server.listen(0, "127.0.0.1"), "listening"));
after(() => server.close().closeAllConnections());

async function visit() {
  Object.assign(site, { isDown: false, release: "first" });
  const url = `http://127.0.0.1:${server.address().port}/`;
  const page = await suite.open({ url, serviceWorkers: "allow", records: openedAt({ ...SAMPLE_ORIGIN, zoom: 17 }) });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
}

async function releaseAfterReload(page) {
  await page.reload();
  await page.getByRole("tablist").waitFor();
  return page.locator("html").getAttribute("data-release");
}

test("after one visit the app can be installed, and reloads and measures with no connection", async () => {
  const page = await visit();
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send("Page.getAppManifest");
  const { display, icons } = JSON.parse(data);
  assert.deepEqual([errors, display], [[], "standalone"]);
  for (const { src } of icons) assert.equal((await fetch(page.url() + src)).headers.get("content-type"), "image/png");

  site.isDown = true;
  await page.context().setOffline(true);
  assert.equal(await releaseAfterReload(page), "first");
  const files = PAGES.flatMap((folder) =>
    fs.readdirSync(new URL(`../dist/web/${folder}`, import.meta.url)).map((name) => `/${folder}/${name}`),
  );
  for (const file of files.filter((name) => !name.endsWith(".gz")))
    assert.ok(await page.evaluate(async (url) => (await fetch(url)).ok, file));
  await drawShape(page);
  assert.ok((await readFigure(page, "Area")) > 0);
});

test("a new version takes over at a reload, but not from under another tab", async () => {
  const page = await visit();
  site.release = "second";
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await eventually(async () =>
    assert.ok(await page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting)),
  );
  const other = await page.context().newPage();
  await other.goto(page.url());
  await other.getByRole("tablist").waitFor();
  assert.equal(await other.locator("html").getAttribute("data-release"), "first");
  assert.equal(await releaseAfterReload(page), "first");

  await other.close();
  await eventually(async () => assert.equal(await releaseAfterReload(page), "second"));
});
