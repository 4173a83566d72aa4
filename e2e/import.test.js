import assert from "node:assert/strict";
import { test } from "node:test";
import { measureShape } from "../src/utils/geo/shape.js";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { gpxDocument, SAMPLE_REGISTRY_KML } from "../test/sampleFiles.js";
import { sampleTrack } from "../test/sampleMeasurements.js";
import { download, importFile, openShare } from "./support/files.js";
import { openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();

test("job: check a parcel against the land registry's file", async () => {
  const page = await suite.open();
  await importFile(page, "registry.kml", SAMPLE_REGISTRY_KML);
  await seeText(page, "Boundary stone");
  await tapControl(page, /^Parcel 12\/3, 3\.75\sha · 799\.99\sm · 1 cut-out\sDeclared 3\.75/);
  await seeText(page, "37480");
  await seeText(page, /^37,49\d\.\d\d\sm²$/);
  await tapControl(page, "Close");

  await tapControl(page, "Save 2 measurements");
  await tapControl(page, "Continue");
  await tapControl(page, "Save 2 measurements");
  await seeText(page, "Saved 2 measurements");

  await page.reload();
  await openShare(page, "Parcel 12/4");
  const { features } = JSON.parse((await download(page, "GeoJSON")).content);
  assert.equal(features[0].geometry.coordinates[0].length, 241);
});

test("job: measure a long hike", async () => {
  const points = sampleTrack(20_000).map(({ lat, lng }) => ({ lat: +lat.toFixed(7), lng: +lng.toFixed(7) }));
  const length = `${(measureShape({ kind: "distance", points }).lengthM / 1000).toFixed(2)} km`;
  const page = await suite.open({ records: { ...PREMIUM_RECORDS, settings: { lengthUnit: "km" } } });
  await importFile(page, "activity.gpx", gpxDocument([{ name: "Ridge walk", points }]));
  await seeText(page, length);
  await tapControl(page, "Save 1 measurement");
  await seeText(page, "Saved 1 measurement");

  await page.reload();
  await openTab(page, "Saved");
  await page.getByRole("button", { name: /^Ridge walk/ }).tap();
  await page.getByRole("tab", { name: "Map", selected: true }).waitFor();
  await seeText(page, length);
});

test("a file near the limit shows its progress, and the importer loads only when used", async () => {
  const scripts = [];
  const page = await suite.open({ prepare: (fresh) => fresh.on("request", (request) => scripts.push(request.url())) });
  assert.deepEqual(
    scripts.filter((url) => url.includes("/codecs-")),
    [],
  );
  await page.evaluate(() => {
    window.percents = new Set();
    const note = (changes) => changes.forEach(({ target }) => window.percents.add(target.ariaValueNow));
    new MutationObserver(note).observe(document.body, { subtree: true, attributeFilter: ["aria-valuenow"] });
  });
  const points = sampleTrack(45_000);
  await importFile(page, "year.gpx", gpxDocument([1, 2, 3, 4].map((day) => ({ name: `Day ${day}`, points }))));
  await seeText(page, "Save 4 measurements");
  assert.ok(scripts.some((url) => url.includes("/codecs-")));
  assert.ok((await page.evaluate(() => window.percents.size)) >= 2);
});
