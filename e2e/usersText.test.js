// Markup, quotes, emoji and right-to-left text, followed to every place where a name, a note or a title shows.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startCameraServer, writeCameraList } from "../server/testing/cameraServer.js";
import { measurementRecords, SAMPLE_ORIGIN, sampleMeasurement } from "../test/sampleMeasurements.js";
import { download, importFile, openShare } from "./support/files.js";
import { tapGlobeAt } from "./support/globe.js";
import { openedAt } from "./support/map.js";
import { control, eventually, openTab, seeText, setUpSuite, tapControl } from "./support/suite.js";
import { cameraRecord } from "./support/webcams.js";

const NAME = `חלקה 7 <img src=x onerror=ran()>"'\`]]> 🌾 %{name} $& حقل`;
const NOTES = `</script><script>ran()</script>\n=1+1, "a";\\n &amp; 👩🏽‍🌾 مرحبا`;
const TITLE = `شاطئ 3 "Pier" & 'Q' \`\${ran()}\` \\ 🏖️ %{credit} 1 < 2`;
const FILE_STEM = "חלקה 7 -img src=x onerror=ran()-'- 🌾 -name- $& حقل";

const cameras = await startCameraServer();
after(() => cameras.close());
const CAMERA = cameraRecord(TITLE, cameras.streamUrl("odd"));
const suite = setUpSuite({ add: [writeCameraList([CAMERA])] });

async function open() {
  const records = {
    ...openedAt({ ...SAMPLE_ORIGIN, zoom: 16 }),
    ...measurementRecords([sampleMeasurement({ name: NAME, notes: NOTES })]),
  };
  // Text that became markup would call this in some frame, or ask for its picture.
  async function prepare(page) {
    await page.exposeFunction("ran", () => page.errors.push(new Error("Text ran as code")));
    page.on("request", (request) => request.url().endsWith("/x") && page.errors.push(new Error("Text became markup")));
  }
  return suite.open({ records, prepare });
}

test("a name and notes stay text on the pin, its sheet, Measure and the picture", async () => {
  const page = await open();
  await page.getByTestId("map").getByLabel(NAME).tap();
  await seeText(page.getByTestId("measurement-sheet"), NAME);
  await seeText(page.getByTestId("measurement-sheet"), NOTES);
  await tapControl(page, "Edit shape");
  await page.getByText(NAME).filter({ visible: true }).filter({ hasText: "4 corners" }).waitFor();
  await openShare(page, NAME);
  await control(page, /^Picture/).tap();
  await seeText(page.getByTestId("picture"), NAME);
  assert.equal((await download(page, "Share picture")).name, `${FILE_STEM}.jpg`);
});

test("they come back the same from every file format", async () => {
  const page = await open();
  await openShare(page, NAME);
  const summary = String((await download(page, "Text summary")).content);
  assert.ok(summary.startsWith(`${NAME}\n`) && summary.endsWith(`${NOTES}\n`));
  for (const format of ["KML", "GeoJSON", "GPX", "CSV"]) {
    await tapControl(page, "Share");
    const { name, content } = await download(page, format);
    assert.equal(name, `${FILE_STEM}.${format.toLowerCase()}`);
    await importFile(page, name, content);
    await control(page, `${NAME}, 1.00 ha · 400.00 m Already saved`).tap();
    await seeText(page.getByRole("dialog"), NAME);
    await seeText(page.getByRole("dialog"), NOTES);
    await tapControl(page, "Close");
    await tapControl(page, "Back");
  }
});

test("a camera's title stays text on the globe, in the player, on the map and as a favorite", async () => {
  const page = await open();
  await openTab(page, "Webcams");
  await eventually(async () => {
    await tapGlobeAt(page, CAMERA);
    await control(page, "Watch").waitFor({ timeout: 5000 });
  }, 90_000);
  await seeText(page, TITLE);
  await tapControl(page, "Watch");
  await control(page, "Show on map").waitFor();
  await seeText(page, TITLE);
  await tapControl(page, "Show on map");
  await seeText(page.getByTestId("place-sheet"), TITLE);
  await tapControl(page, "Favorite", "checkbox");
  await openTab(page, "Saved");
  await tapControl(page, "Favorites", "radio");
  await seeText(page, TITLE);
});
