import assert from "node:assert/strict";
import { test } from "node:test";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { measurementRecords, SAMPLE_ORIGIN, sampleMeasurement } from "../test/sampleMeasurements.js";
import { auditScreen } from "./support/audit.js";
import { openedAt } from "./support/map.js";
import { drawShape, pickTool, saveAs, storedUnder } from "./support/measure.js";
import { control, eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();

const audit = (page) => eventually(async () => assert.deepEqual(await auditScreen(page), []));

test("a farm is made, drawn in and given a gate by touch, and outlasts a restart and an undone deletion", async () => {
  const records = {
    ...PREMIUM_RECORDS,
    ...openedAt({ ...SAMPLE_ORIGIN, zoom: 16 }),
    ...measurementRecords([sampleMeasurement()]),
  };
  const page = await suite.open({ records });
  await openTab(page, "Saved");
  await tapControl(page, "Select");
  await tapControl(page, "Select all");
  await tapControl(page, "Move to a group");
  await control(page, "Group name", "textbox").fill("Home farm");
  await audit(page);
  await tapControl(page, "Move");
  await tapControl(page, "Home farm, 1.00 ha, 1 item");
  await tapControl(page, "Add shapes");

  const fingers = await drawShape(page);
  await seeText(page, /^Overlaps: 0\.\d\d\sha is counted twice$/);
  await saveAs(page, "Field B");
  await pickTool(page, "Mark a point");
  await seeText(page, /^Tap a gate/);
  await fingers.tap({ x: 260, y: 480 });
  await control(page, "Name", "textbox").fill("Gate");
  await tapControl(page.getByRole("dialog"), "Save");
  await page.getByTestId("measure-canvas").getByRole("img", { name: "Gate" }).waitFor();
  await audit(page);

  await page.reload();
  await openTab(page, "Saved");
  await control(page, /^Home farm, .* 3 items$/).tap();
  await audit(page);
  await tapControl(page, "Delete");
  await tapControl(page, "Delete its items too");
  await seeText(page, "No saved items yet");
  assert.deepEqual(await storedUnder(page, "measurement:"), []);
  await tapControl(page, "Undo");
  for (const name of [/^Field A/, /^Field B/, /^Gate/]) await control(page, name).waitFor();
});
