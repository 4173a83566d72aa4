// A browser's rows: their move from where release 1.0 kept them, and room for a large estate.
import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { pointAt } from "../src/utils/geo/geodesic.js";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { SAMPLE_ORIGIN } from "../test/sampleMeasurements.js";
import { chooseFile, download, importFile } from "./support/files.js";
import { readRows } from "./support/storage.js";
import { control, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();
const RELEASED = JSON.parse(fs.readFileSync(new URL("../test/fixtures/device-1.0.json", import.meta.url)));
const FIELD = /^Field A, 2\.37/;

async function reloadWith(page, rows) {
  await page.evaluate((own) => Object.assign(localStorage, own), rows);
  await page.reload();
}

const localKeys = (page) => page.evaluate(() => Object.keys(localStorage).sort());

test("the rows of release 1.0 move once, whole, even after a move that was cut short", async () => {
  const page = await suite.open();
  await page.addInitScript(() => {
    if (!sessionStorage.isDying) return;
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (text, key) {
      const request = put.call(this, text, key);
      if (key === "measurement:fence") this.transaction.abort();
      return request;
    };
  });
  await page.evaluate(() => (sessionStorage.isDying = "yes"));
  await reloadWith(page, { ...RELEASED, otherApp: "stays" });
  await openTab(page, "Saved");
  await seeText(page, /^Your measurements could not be read/);
  assert.deepEqual(await localKeys(page), [...Object.keys(RELEASED), "otherApp"].sort());

  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  await openTab(page, "Saved");
  await control(page, /^Fence, 984/).waitFor();
  assert.deepEqual(await localKeys(page), ["draft:current", "otherApp"]);
  const unchanging = (rows) =>
    Object.entries(rows).filter(([key]) => !/entitlement|camera|draft:|measurement:|other/.test(key));
  assert.deepEqual(unchanging(await readRows(page)).sort(), unchanging(RELEASED).sort());
  for (const name of [FIELD, /^Sprinkler, 0\.08/]) await control(page, name).waitFor();

  await tapControl(page, "Actions for Fence");
  await tapControl(page, "Delete");
  await tapControl(page.getByRole("dialog"), "Delete");
  await control(page, /^Fence/).waitFor({ state: "detached" });
  // As after a crash, when the browser had not yet written their removal to disk.
  await reloadWith(page, RELEASED);
  await openTab(page, "Saved");
  await control(page, FIELD).waitFor();
  assert.equal(await control(page, /^Fence/).count(), 0);
});

test("the browser is asked to keep the data once there is work to keep, and not before", async () => {
  const countAsks = () => (navigator.storage.persist = async () => (window.askCount = (window.askCount ?? 0) + 1));
  const page = await suite.open({ records: PREMIUM_RECORDS, prepare: (own) => own.addInitScript(countAsks) });
  await importFile(page, "parcels.geojson", parcels(2));
  await control(page, /^Save 2/).waitFor();
  assert.equal(await page.evaluate(() => window.askCount), undefined);
  await tapControl(page, /^Save 2/);
  await control(page, "Actions for Parcel 1").waitFor();
  assert.equal(await page.evaluate(() => window.askCount), 1);
});

function parcels(count) {
  const ring = Array.from({ length: 100 }, (_, step) => pointAt(SAMPLE_ORIGIN, step * 3.6, 40 + (step % 3)));
  const features = Array.from({ length: count }, (_, number) => {
    const [east, north] = [(number % 100) / 700, Math.floor(number / 100) / 900];
    const corners = [...ring, ring[0]].map(({ lat, lng }) => [lng + east, lat + north].map((n) => +n.toFixed(6)));
    const geometry = { type: "Polygon", coordinates: [corners] };
    return { type: "Feature", properties: { name: `Parcel ${number + 1}` }, geometry };
  });
  return JSON.stringify({ type: "FeatureCollection", features });
}

async function backUp(page) {
  await openTab(page, "Map");
  await tapControl(page, "Settings");
  return (await download(page, "Back up")).content;
}

test("10,000 parcels of 100 corners save, reopen in order, back up and restore", async () => {
  const page = await suite.open({ records: PREMIUM_RECORDS });
  page.setDefaultTimeout(180_000);
  await importFile(page, "parcels.geojson", parcels(10_000));
  await control(page, /^Save 10,?000/).tap();
  await control(page, "Actions for Parcel 1").waitFor();
  await page.reload();
  const backup = await backUp(page);
  const { measurements } = JSON.parse(backup);
  assert.equal(measurements.length, 10_000);
  assert.ok(measurements.every(({ name, points }, index) => name === `Parcel ${index + 1}` && points.length === 100));

  const other = await suite.open({ records: PREMIUM_RECORDS });
  other.setDefaultTimeout(180_000);
  await tapControl(other, "Settings");
  await chooseFile(other, "Restore a backup", "backup.json", backup);
  await tapControl(other, "Restore backup");
  await seeText(other, /^Backup restored: 10,?000/);
  await other.reload();
  assert.ok(JSON.stringify(JSON.parse(await backUp(other)).measurements) === JSON.stringify(measurements));
});
