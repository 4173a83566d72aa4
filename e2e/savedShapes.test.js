// Measure together with shapes that are already saved.
import assert from "node:assert/strict";
import { test } from "node:test";
import { metersBetween, pointAt } from "../src/utils/geo/geodesic.js";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { measurementRecords, SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../test/sampleMeasurements.js";
import { download } from "./support/files.js";
import { openedAt, storedViewpoint } from "./support/map.js";
import { assertNear, drawShape, readFigure, saveAs, storedUnder, viewportOn } from "./support/measure.js";
import { control, eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";
import { fingersOn } from "./support/touch.js";

const suite = setUpSuite();
const VIEWPOINT = { ...SAMPLE_ORIGIN, zoom: 17 };
const FIELD = sampleMeasurement({ notes: "Oats", holes: [squareAt(pointAt(SAMPLE_ORIGIN, 45, 30), 20)] });
const FENCE = sampleMeasurement({
  id: "fence",
  name: "Fence",
  kind: "distance",
  points: squareAt({ lat: 43, lng: 2 }, 50),
});

const open = (records) =>
  suite.open({ records: { ...openedAt(VIEWPOINT), ...measurementRecords([FIELD, FENCE]), ...records } });

test("a dragged corner snaps onto a saved field's edge, unless the switch is off", async () => {
  const page = await open(PREMIUM_RECORDS);
  const spots = [
    { x: 60, y: 300 },
    { x: 60, y: 450 },
    { x: 130, y: 380 },
  ];
  async function gapAfterDrag(name) {
    const fingers = await drawShape(page, spots);
    const border = (await viewportOn(page, VIEWPOINT)).project(pointAt(SAMPLE_ORIGIN, 0, 50));
    await fingers.drag(spots[2], { x: border.x - 5, y: border.y });
    const corner = (await saveAs(page, name)).points[2];
    return metersBetween(corner, { ...corner, lng: SAMPLE_ORIGIN.lng });
  }
  assertNear(await gapAfterDrag("Snapped"), 0, 0.001);
  await tapControl(page, "More tools");
  await tapControl(page, "Snap to saved shapes", "switch");
  await tapControl(page, "More tools");
  assertNear(await gapAfterDrag("Free"), 4.4, 1);
});

test("Edit shape changes that measurement in place, and keeps its pond, notes and date", async () => {
  const page = await open();
  await openTab(page, "Saved");
  await tapControl(page, "Actions for Field A");
  await tapControl(page, "Edit shape");
  await seeText(page, /Field A$/);
  const fingers = await fingersOn(page);
  const camera = await eventually(async () => {
    const stored = await storedViewpoint(page);
    assert.notDeepEqual(stored, VIEWPOINT);
    return stored;
  });
  const { project } = await viewportOn(page, camera);
  const goal = project(pointAt(FIELD.points[2], 270, 40));
  await fingers.drag(project(FIELD.points[2]), goal);
  await eventually(async () => assertNear(await readFigure(page, "net"), 0.76, 0.015));
  await tapControl(page, "Save");
  await tapControl(page.getByRole("dialog"), "Save");
  await seeText(page, "Saved “Field A”");

  const stored = await storedUnder(page, "measurement:");
  const edited = stored.find(({ id }) => id === FIELD.id);
  const kept = ({ name, notes, holes, createdAt }) => ({ name, notes, holes, createdAt });
  assert.equal(stored.length, 2);
  assert.deepEqual(kept(edited), kept(FIELD));
  assertNear(edited.areaM2, 7600, 150);
});

test("Saved shares one row, or a selection, and nothing else", async () => {
  const page = await open();
  async function sharedNames() {
    await tapControl(page, "Share");
    const { name, content } = await download(page, "GeoJSON");
    return [
      name,
      ...JSON.parse(content)
        .features.map(({ properties }) => properties.name)
        .sort(),
    ];
  }
  await openTab(page, "Saved");
  await tapControl(page, "Actions for Fence");
  assert.deepEqual(await sharedNames(), ["Fence.geojson", "Fence"]);
  await tapControl(page, "Select");
  await control(page, /^Select all/).tap();
  assert.deepEqual(await sharedNames(), ["2 measurements.geojson", "Fence", "Field A"]);
});
