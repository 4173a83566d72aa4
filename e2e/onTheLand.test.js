// From a first launch to standing at a corner.
import { test } from "node:test";
import { pointAt } from "../src/utils/geo/geodesic.js";
import { measurementRecords, SAMPLE_ORIGIN, sampleMeasurement } from "../test/sampleMeasurements.js";
import { openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();

test("a newcomer follows a map link to their land, and is told why the map is bare", async () => {
  const page = await suite.open();
  await openTab(page, "Measure");
  await tapControl(page, "Search");
  await page.getByRole("textbox").fill("https://www.google.com/maps/@48.858222,2.2945,17z");
  await page.keyboard.press("Enter");
  await seeText(page, "Tap the first corner, or hold to aim");
  await page.getByTestId("measure-map").getByRole("img", { name: "48.858222, 2.294500" }).waitFor();
  await tapControl(page, "Map layers");
  await tapControl(page, "Standard", "radio");
  await seeText(page, "The server has no streets for this area");
});

test("the way to a saved field's corners is shown, down to the accuracy", async () => {
  const field = sampleMeasurement();
  const page = await suite.open({ records: measurementRecords([field]), position: pointAt(SAMPLE_ORIGIN, 225, 30) });
  await openTab(page, "Saved");
  await page.getByRole("button", { name: /^Field A/ }).tap();
  await tapControl(page, "Walk to a corner");
  await seeText(page, "Corner 1 of 4 · 45°");
  await seeText(page, "30 m");
  const { lat, lng } = pointAt(SAMPLE_ORIGIN, 225, 1.5);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 4 });
  await seeText(page, "Within 6 m");
  await tapControl(page, "Next corner");
  await seeText(page, "101 m");
});
