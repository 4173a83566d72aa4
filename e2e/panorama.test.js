import assert from "node:assert/strict";
import { test } from "node:test";
import { control, eventually, seeText, setUpSuite, tapControl } from "./support/suite.js";
import { fingersOn } from "./support/touch.js";

const suite = setUpSuite();
const arrow = (page, direction) => control(page.frameLocator("iframe"), `Move ${direction}`);

async function openSample(page) {
  await control(page, /^Sample street/).tap();
  await arrow(page, "N").waitFor();
}

test("acceptance check 6: after three views, the fourth opens the Paywall", async () => {
  const page = await suite.open();
  await tapControl(page, "Landmarks");
  for (const left of ["2 free views", "1 free view", "0 free views"]) {
    await openSample(page);
    await seeText(page, `${left} left today`);
    await tapControl(page, "Back");
  }
  await control(page, /^Sample street/).tap();
  await control(page, /Restore/).waitFor();
  assert.equal(await page.locator("iframe").count(), 0);
});

test("arrows walk along the street as one view, and turn with a drag", async () => {
  const page = await suite.open();
  await tapControl(page, "Landmarks");
  await openSample(page);
  await arrow(page, "N").tap();
  await arrow(page, "S").waitFor();
  await seeText(page, "2 free views left today");

  const before = await arrow(page, "N").boundingBox();
  await (await fingersOn(page)).drag({ x: 340, y: 300 }, { x: 60, y: 300 });
  await eventually(async () => assert.ok((await arrow(page, "N").boundingBox()).x < before.x - 20));
});

test("sharp tiles that fail are fetched again by themselves", async () => {
  const page = await suite.open();
  const asked = new Set();
  await page.route(/\/v1\/panos\/.+\/[1-9]\d*\.jpg/, (route) => {
    const url = route.request().url();
    return asked.has(url) ? route.continue() : asked.add(url) && route.abort();
  });
  await tapControl(page, "Landmarks");
  const answered = page.waitForResponse(/\/v1\/panos\/.+\/1\.jpg/);
  await openSample(page);
  assert.equal((await answered).status(), 200);
});
