import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { test } from "node:test";
import { realData } from "../server/testing/scratch.js";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { auditScreen } from "./support/audit.js";
import { chooseFile, download, importFile } from "./support/files.js";
import { control, eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();
const fields = realData("shapefiles/fr-lambert93-nested.zip");
const skip = fields.skip || (Boolean(spawnSync("pdftotext", ["-v"]).error) && "pdftotext is not installed");
const CROP = "Winter barley";

async function openCrop(page) {
  await openTab(page, "Saved");
  await tapControl(page, new RegExp(`^${CROP}, `));
}

/** The text of the open group's plan, without its date. */
async function printedText(page) {
  await tapControl(page, "Share");
  await tapControl(page, /^Plan to print/);
  await eventually(async () => assert.deepEqual(await auditScreen(page), []));
  const { name, content } = await download(page, "Share plan");
  assert.equal(name, `${CROP}.pdf`);
  const { stdout } = spawnSync("pdftotext", ["-layout", "-", "-"], { input: content, encoding: "utf8" });
  return stdout.replace(/\d+ \w+ 20\d\d|\w+ \d+, 20\d\d/g, "");
}

test(
  "job: group a real Shapefile by crop, price it and print it, also after a restart and a restore",
  { skip },
  async () => {
    const page = await suite.open({ records: PREMIUM_RECORDS });
    await importFile(page, "fields.zip", fs.readFileSync(fields.file));
    await tapControl(page, /^Group by/);
    await tapControl(page, /^EC_trans_n/, "radio");
    await tapControl(page, "Save 101 measurements");
    await seeText(page, "Saved 101 measurements");

    await openCrop(page);
    await tapControl(page, "Quantities");
    await tapControl(page, "Rates");
    await control(page, "Price per ha", "textbox").fill("1000");
    await control(page, "Currency", "textbox").fill("EUR");
    await tapControl(page.getByRole("dialog"), "Save");
    await control(page, /^Price, /).waitFor();
    await tapControl(page, "Close");

    const printed = await printedText(page);
    const figureOf = (pattern) => Number(pattern.exec(printed)[1].replaceAll(",", ""));
    assert.ok(Math.abs(figureOf(/Price +€([\d,.]+)/) - 1000 * figureOf(/Area +([\d,.]+)\sha/)) <= 5, printed);
    assert.equal(printed.match(/Price: €/g).length, printed.match(/ha +[\d,.]+\sm/g).length);

    await page.reload();
    await openCrop(page);
    assert.equal(await printedText(page), printed);

    await openTab(page, "Map");
    await tapControl(page, "Settings");
    const backup = (await download(page, "Back up")).content;
    const other = await suite.open({ records: PREMIUM_RECORDS });
    await tapControl(other, "Settings");
    await chooseFile(other, "Restore a backup", "backup.json", backup);
    await tapControl(other, "Restore backup");
    await seeText(other, /^Backup restored/);
    await other.goto(suite.backend.url);
    await openCrop(other);
    assert.equal(await printedText(other), printed);
  },
);
