import assert from "node:assert/strict";
import { test } from "node:test";
import { realData } from "../server/testing/scratch.js";
import { createLocalBackend } from "../src/services/backend/local/index.js";
import { pointAt } from "../src/utils/geo/geodesic.js";
import { createRouteLine, locateOnRoute } from "../src/utils/guidance/routeLine.js";
import { openedAt } from "./support/map.js";
import { control, eventually, seeText, setUpSuite, tapControl } from "./support/suite.js";

const ORDINO = { lat: 42.55615, lng: 1.5334945 };
const EL_TARTER = "42.5803334, 1.6496963";

const andorra = realData("osm/andorra-2025.osm.pbf");
if (andorra.skip) console.log(`Routes come from the local version: ${andorra.skip}`);
const suite = setUpSuite({ add: andorra.skip ? [] : [andorra.file] });

async function askDirections() {
  const local = createLocalBackend();
  const answerLocally = async (route) =>
    route.fulfill({ json: await (await local.fetch(route.request().url())).json() });
  const page = await suite.open({ position: ORDINO, records: openedAt({ ...ORDINO, zoom: 14 }) });
  if (andorra.skip) await page.route("**/v1/routes?*", answerLocally);
  await tapControl(page, "Search places or coordinates");
  await page.getByRole("textbox").fill(EL_TARTER);
  await control(page, /Go to these coordinates/).tap();
  const answer = page.waitForResponse(/\/v1\/routes/);
  await tapControl(page, "Directions");
  return { page, routes: await (await answer).json() };
}

test("acceptance check 8: three drives to a town 20 km away, each with its duration and arrival time", async () => {
  const { page } = await askDirections();
  const choices = control(page, /^\d+ min, [\d.]+ km, Arrive \d+:\d\d/, "radio");
  await eventually(async () => assert.equal(await choices.count(), 3));
});

test("acceptance check 9: three fixes 80 m off the route bring a new route", async () => {
  const { page, routes } = await askDirections();
  const line = createRouteLine(routes[0]);
  const around = Array.from({ length: 36 }, (_, step) => pointAt(ORDINO, step * 10, 80));
  const astray = around.find((point) => locateOnRoute(line, point, 0, 0) === null);
  await tapControl(page, "Start");
  await control(page, "End").waitFor();

  const held = [];
  await page.route("**/v1/routes?*", (route) => held.push(route));
  let accuracy = 5;
  await eventually(async () => {
    await page.context().setGeolocation({ latitude: astray.lat, longitude: astray.lng, accuracy: (accuracy += 0.01) });
    assert.equal(held.length, 1);
  });
  await seeText(page, "Finding a new route…");
  const answer = page.waitForResponse(/\/v1\/routes/);
  await held[0].fallback();
  assert.notEqual((await (await answer).json())[0].polyline, routes[0].polyline);
  await page.getByText("Finding a new route…").waitFor({ state: "detached" });
  assert.equal(await page.getByText("No new route yet").count(), 0);
  await tapControl(page, "End");
  await control(page, "Map", "tab").waitFor();
});

test("the browser's Back asks before it ends a trip, each time", async () => {
  const { page } = await askDirections();
  await tapControl(page, "Start");
  await control(page, "End").waitFor();
  for (const answer of ["Cancel", "End"]) {
    await page.evaluate(() => history.back());
    await seeText(page, "End this trip?");
    await control(page.locator("[aria-modal]"), answer).tap();
    await page.getByText("End this trip?").waitFor({ state: "detached" });
  }
  await control(page, "Start").waitFor();
});
