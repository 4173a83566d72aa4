// What only a browser does to the app: a second tab, a reload, Back and Forward.
import assert from "node:assert/strict";
import { test } from "node:test";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { measurementRecords, sampleMeasurement } from "../test/sampleMeasurements.js";
import { download } from "./support/files.js";
import { drawShape, saveAs, SQUARE, storedUnder } from "./support/measure.js";
import { writeRecords } from "./support/storage.js";
import { control, eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();

test("two tabs see each other's measurements and settings, and neither writes over the other", async () => {
  const first = await suite.open({ records: { ...PREMIUM_RECORDS, ...measurementRecords([sampleMeasurement()]) } });
  const second = await first.context().newPage();
  await second.goto(first.url());
  await openTab(second, "Saved");
  await tapControl(second, "Actions for Field A");
  await tapControl(second, "Edit");

  await drawShape(first);
  await saveAs(first, "Field B");
  await writeRecords(first, { settings: { areaUnit: "acre" } });
  await seeText(second, /^2\.47\sac$/);
  await control(second, "Name", "textbox").fill("Field B");
  await tapControl(second, "Save");
  await seeText(second, "Saved “Field B (2)”");

  await openTab(first, "Saved");
  await seeText(first, "Field B (2)");
  await openTab(second, "Map");
  await tapControl(second, "Settings");
  const { measurements } = JSON.parse((await download(second, "Back up")).content);
  assert.deepEqual(
    measurements.map(({ name }) => name),
    ["Field B (2)", "Field B"],
  );
});

test("a reload keeps a premium user's drawing, and asks before it drops a free user's drawing", async () => {
  const premium = await suite.open({ records: PREMIUM_RECORDS });
  const questions = [];
  premium.on("dialog", (dialog) => (questions.push("premium"), dialog.accept()));
  await drawShape(premium);
  await eventually(async () => assert.equal((await storedUnder(premium, "draft"))[0]?.points.length, 4));
  // As another tab does when its own drawing is saved.
  await writeRecords(premium, { "draft:current": null });
  await premium.reload();
  await openTab(premium, "Measure");
  await seeText(premium, "4 corners");

  const free = await suite.open();
  free.on("dialog", (dialog) => (questions.push(dialog.type()), dialog.dismiss()));
  await drawShape(free, SQUARE);
  await free.evaluate(() => void setTimeout(() => location.reload()));
  await eventually(() => assert.deepEqual(questions, ["beforeunload"]));
  await seeText(free, "4 corners");
  assert.deepEqual(await storedUnder(free, "draft"), []);
});

test("Back closes a dialog, then each screen, and only then leaves; Forward reopens nothing", async () => {
  const page = await suite.open();
  const travel = (steps) => page.evaluate((count) => history.go(count), steps);
  const restsAt = (depth) => page.waitForFunction((wanted) => (history.state?.depth ?? 0) === wanted, depth);
  await tapControl(page, "Landmarks");
  await control(page, /^Sample street/).tap();
  await seeText(page, "2 free views left today");
  await travel(-1);
  await page.locator("iframe").waitFor({ state: "detached" });
  await travel(1);
  await tapControl(page, "Back");
  await restsAt(0);
  assert.equal(await page.locator("iframe").count(), 0);

  await tapControl(page, "Settings");
  await control(page, /^Language/).tap();
  await page.getByRole("dialog").waitFor();
  await travel(-1);
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await restsAt(1);
  await control(page, /^Language/).waitFor();
  await travel(-1);
  await control(page, "Landmarks").waitFor();
  await travel(-1);
  await page.waitForURL("about:blank");
});
