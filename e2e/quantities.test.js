import assert from "node:assert/strict";
import { test } from "node:test";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { measurementRecords, sampleMeasurement } from "../test/sampleMeasurements.js";
import { auditScreen } from "./support/audit.js";
import { SCREENS } from "./support/browser.js";
import { chooseFile, download } from "./support/files.js";
import { openedAt } from "./support/map.js";
import { drawShape, pickTool, saveAs } from "./support/measure.js";
import { control, eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();
const PUNE = { lat: 18.6, lng: 73.9, zoom: 16 };

const audit = (page) => eventually(async () => assert.deepEqual(await auditScreen(page), []));
const fill = (page, label, text) => control(page, label, "textbox").fill(text);
const tapInDialog = (page, name, role) => tapControl(page.getByRole("dialog"), name, role);

async function closeDialog(page) {
  await tapInDialog(page, "Close");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

test("a drawing is read in local units, priced and held against its deed, and keeps all that once saved", async () => {
  const page = await suite.open({ records: { ...PREMIUM_RECORDS, ...openedAt(PUNE) } });
  await drawShape(page);
  await tapControl(page, /Area unit$/);
  await audit(page);
  await tapControl(page, /^Acres \+ Guntha/, "radio");
  await seeText(page, /^\d+\sac [\d.]+\sguntha$/);

  await pickTool(page, "Details");
  await tapControl(page, "Quantities");
  await tapInDialog(page, "Save");
  await seeText(page, /^Type a number/);
  await fill(page, "Price per ac", "1000");
  await fill(page, "Currency", "usd");
  await audit(page);
  await tapInDialog(page, "Save");
  await seeText(page, /^[\d.]+\sac × (US)?\$1,000\.00 [=≈] (US)?\$[\d,.]+$/);

  await tapControl(page, "Declared area");
  await fill(page, /^Area in the deed/, "2 bigha");
  await tapInDialog(page, "Save");
  await seeText(page, /differs by region/);
  await audit(page);
  await fill(page, /^Area in the deed/, "7 ac 14 guntha");
  await tapInDialog(page, "Save");
  await seeText(page, /^Boundary moved by 1\sm$/);
  await audit(page);
  await closeDialog(page);

  const { rateIds, declaredAreaM2 } = await saveAs(page, "Field B");
  assert.deepEqual([rateIds.length, Math.round(declaredAreaM2)], [1, 29_744]);
});

test("a group's rate in the user's own unit outlasts a restart and a backup", async () => {
  const farm = { id: "farm", name: "Home farm", createdAt: "2026-01-01T00:00:00.000Z" };
  const field = sampleMeasurement({ groupId: "farm", declaredAreaM2: 10_900 });
  const page = await suite.open({
    viewport: SCREENS.small,
    records: { ...PREMIUM_RECORDS, "group:farm": farm, ...measurementRecords([field]) },
  });
  async function openQuantities(own) {
    await openTab(own, "Saved");
    await tapControl(own, /^Home farm/);
    await tapControl(own, "Quantities");
  }
  const working = /^(4|3\.999\d*)\sMorgen × 45 kg\/Morgen = (180|179\.9\d*)\skg$/;

  await openQuantities(page);
  await tapControl(page, "Rates");
  await tapControl(page, "Seed or spray", "radio");
  await tapControl(page, "More units");
  await tapControl(page, "More units");
  await tapControl(page, "Add your own unit");
  await fill(page, "Name", "Morgen");
  await fill(page, /^Size of one/, "25 a");
  await audit(page);
  await tapInDialog(page, "Save");
  await fill(page, "Amount per Morgen", "45");
  await audit(page);
  await tapInDialog(page, "Save");
  await seeText(page, working);
  await audit(page);

  await tapControl(page, "Rates");
  await tapControl(page, "Edit, Seed or spray");
  await tapInDialog(page, "Delete");
  await tapInDialog(page, "Undo");
  await page.getByRole("checkbox", { name: /^Seed or spray/, checked: true }).waitFor();
  await audit(page);

  await page.reload();
  await tapControl(page, "Settings");
  const { name, content } = await download(page, "Back up");
  assert.equal(JSON.parse(content).ownUnits[0].size, 2500);
  const other = await suite.open({ records: PREMIUM_RECORDS });
  await tapControl(other, "Settings");
  await chooseFile(other, "Restore a backup", name, content);
  await tapControl(other, "Restore backup");
  await seeText(other, /^Backup restored: 4 items/);
  await other.goto(suite.backend.url);
  await openQuantities(other);
  await seeText(other, working);
});
