import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { SHAPE_COLORS } from "../src/theme/tokens.js";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { measurementRecords, sampleMeasurement } from "../test/sampleMeasurements.js";
import { chooseFile, download, importFile, openShare } from "./support/files.js";
import { openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();
const FIELD = sampleMeasurement({ name: "Große <Wiese>", notes: "=Oats" });
const records = measurementRecords([FIELD]);

/** How many pixels of a picture are close to the colour [red, green, blue]. */
async function countPixels(picture, color) {
  const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    if (color.every((value, channel) => Math.abs(pixels[at + channel] - value) < 30)) count++;
  }
  return count;
}

test("the picture shows the shape, its labels and its caption", async () => {
  const page = await suite.open({ records });
  await openShare(page, FIELD.name);
  await page.getByRole("button", { name: /^Picture/ }).tap();
  await seeText(page, "100.00 m");
  const { name, content } = await download(page, "Share picture");
  assert.equal(name, "Große -Wiese.jpg");

  const { width, height } = await sharp(content).metadata();
  const map = await sharp(content).extract({ left: 0, top: 0, width, height: width }).toBuffer();
  const caption = await sharp(content)
    .extract({ left: 0, top: width, width, height: height - width })
    .toBuffer();
  const lines = await Promise.all(SHAPE_COLORS.area.map((hex) => countPixels(map, Buffer.from(hex.slice(1), "hex"))));
  assert.ok(Math.max(...lines) > 1000, "the outline");
  assert.ok((await countPixels(map, [54, 54, 52])) > 2000, "the labels");
  assert.ok((await countPixels(caption, [28, 28, 30])) > 200, "the caption");
});

test("a free user shares a summary, and a file that imports again", async () => {
  const page = await suite.open({ records });
  await openShare(page, FIELD.name);
  assert.match((await download(page, "Text summary")).content.toString(), /^Große <Wiese>\nArea: 1\.00\sha\n/);
  await tapControl(page, "Share");
  const { name, content } = await download(page, "KML");
  await importFile(page, name, content);
  await tapControl(page, "Große <Wiese>, 1.00 ha · 400.00 m Already saved");
  await seeText(page, "=Oats");
});

test("a backup moves measurements and settings to another device", async () => {
  const old = await suite.open({ records: { ...records, settings: { areaUnit: "acre" } } });
  await tapControl(old, "Settings");
  const { name, content } = await download(old, "Back up");

  const page = await suite.open({ records: PREMIUM_RECORDS });
  await tapControl(page, "Settings");
  await chooseFile(page, "Restore a backup", name, content);
  await tapControl(page, "Restore backup");
  await seeText(page, "Backup restored: 1 item added or updated");
  await page.reload();
  await openTab(page, "Saved");
  await seeText(page, FIELD.name);
  await seeText(page, /2\.47\sac/);
});
