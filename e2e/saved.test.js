import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { measurementRecords, SAMPLE_ORIGIN, sampleMeasurement, sampleTrack } from "../test/sampleMeasurements.js";
import { SCREENS } from "./support/browser.js";
import { readRows, writeRecords } from "./support/storage.js";
import { control, eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();
const field = sampleMeasurement();

async function openSaved(measurements, { records, ...options } = {}) {
  const camera = { camera: { ...SAMPLE_ORIGIN, zoom: 15 } };
  const page = await suite.open({ records: { camera, ...measurementRecords(measurements), ...records }, ...options });
  await openTab(page, "Saved");
  return page;
}

async function choose(page, action, name) {
  await tapControl(page, `Actions for ${name}`);
  await tapControl(page, action);
}

const dialog = (page) => page.getByRole("dialog").last();
const storedKeys = async (page) => Object.keys(await readRows(page)).filter((key) => key.includes("measurement:"));

async function reopenSaved(page) {
  await page.reload();
  await openTab(page, "Saved");
}

test("acceptance check 12: a deleted measurement leaves the list and the map", async () => {
  const page = await openSaved([field]);
  const pin = page.getByTestId("map").getByLabel("Field A");
  await tapControl(page, "Field A, 1.00 ha, 400.00 m");
  await pin.waitFor();

  await openTab(page, "Saved");
  await choose(page, "Delete", "Field A");
  await tapControl(dialog(page), "Delete");
  await seeText(page, "No saved items yet");
  assert.deepEqual(await storedKeys(page), []);

  await openTab(page, "Map");
  await pin.waitFor({ state: "detached" });
  await page.getByText("Field A").waitFor({ state: "detached" });
});

test("markup, quotes, emoji and right-to-left text stay text, also after a restart", async () => {
  const name = `<img src=x onerror=a()>"חלקה" 'حقل' 🌾 %{name} $&`;
  const notes = `</div><script>a()</script>\n=1+1 \\n &amp; %{count} 👩‍🌾`;
  const page = await openSaved([field]);
  await choose(page, "Edit", "Field A");
  await control(page, "Name", "textbox").fill(name);
  await control(page, "Notes", "textbox").fill(notes);
  await tapControl(page, "Save");
  await seeText(page, `Saved “${name}”`);

  await reopenSaved(page);
  await choose(page, "Details", name);
  assert.equal(await dialog(page).getByRole("heading").first().textContent(), name);
  assert.equal(await dialog(page).getByText("=1+1").textContent(), notes);
  await tapControl(page, "Close");
  await tapControl(page, "Delete");
  await seeText(page, `“${name}” will be deleted.`);
  assert.equal(await page.locator("#root script, img[src=x]").count(), 0);
});

test("with the browser's storage full, an edit says so and loses nothing", async () => {
  // Chromium trusts a quota for half a minute, so it is set before the page first writes.
  async function prepare(own) {
    const session = await own.context().newCDPSession(own);
    await session.send("Storage.overrideQuotaForOrigin", { origin: suite.backend.url, quotaSize: 2 ** 18 });
  }
  const page = await openSaved([field], { prepare });
  for (let size = 2 ** 17, count = 0; size >= 64; count++) {
    const filler = { [`filler${count}`]: randomBytes(size).toString("base64") };
    await writeRecords(page, filler).catch(() => (size /= 2));
  }
  await choose(page, "Edit", "Field A");
  await control(page, "Notes", "textbox").fill("Winter barley, sown in October");
  await tapControl(page, "Save");
  await seeText(page, /^Could not write to this device/);
  assert.equal(await control(page, "Notes", "textbox").inputValue(), "Winter barley, sown in October");
  await reopenSaved(page);
  await control(page, "Field A, 1.00 ha, 400.00 m").waitFor();
});

test("a track of 50,000 points is stored in parts, and its last edge can be copied", async () => {
  const hike = sampleMeasurement({ name: "Hike", kind: "distance", points: sampleTrack(50_000) });
  const page = await openSaved([hike], { permissions: ["clipboard-read", "clipboard-write"] });
  await choose(page, "Edit", "Hike");
  await control(page, "Name", "textbox").fill("Long hike");
  await tapControl(page, "Save");
  await seeText(page, "Saved “Long hike”");
  assert.equal((await storedKeys(page)).length, 6);

  await reopenSaved(page);
  await choose(page, "Details", "Long hike");
  await control(page, "Go to edge", "textbox").fill("49999");
  await page.getByRole("button", { name: /^49,999 – 50,000/ }).tap();
  await seeText(page, /^Copied/);
  assert.match(await page.evaluate(() => navigator.clipboard.readText()), /^0\.\d\d m \d+\.\d\d°$/);
});

test("a row at the bottom of a small screen unfolds into view", async () => {
  const fields = ["A", "B", "C", "D", "E"].map((name) => ({ ...field, id: name, name }));
  const page = await openSaved(fields, { viewport: SCREENS.small });
  await page
    .getByRole("button", { name: /^Actions for/ })
    .nth(3)
    .tap();
  const tabs = await page.getByRole("tablist").boundingBox();
  await eventually(async () => {
    const { y, height } = await control(page, "Delete").boundingBox();
    assert.ok(y + height <= tabs.y);
  });
});

test("a refused purchase leaves the user on the Paywall; a granted one outlasts a restart, then ends", async () => {
  const page = await suite.open({ records: { billing: { behaviour: "refuse" } } });
  await tapControl(page, "Settings");
  await tapControl(page, "See plans");
  await page.getByRole("radio", { name: /^Weekly/ }).tap();
  await tapControl(page, "Continue");
  await seeText(page, /^The purchase did not go through/);

  await writeRecords(page, { billing: null });
  await tapControl(page, "Continue");
  await seeText(page, "Premium · Weekly");

  await page.clock.install();
  await page.reload();
  await tapControl(page, "Settings");
  await seeText(page, "Premium · Weekly");
  await page.clock.fastForward(8 * 24 * 60 * 60 * 1000);
  await seeText(page, /^Premium ended on/);
});

test("a purchase is found again after the app's own cache is lost", async () => {
  const page = await suite.open({ records: { billing: PREMIUM_RECORDS.billing } });
  await tapControl(page, "Settings");
  await seeText(page, "Premium · Lifetime");
});
