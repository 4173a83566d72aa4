import assert from "node:assert/strict";
import { after, test } from "node:test";
import polylines from "@googlemaps/polyline-codec";
import { measureOutline, metersBetween } from "../../src/utils/geo/geodesic.js";
import { LANGUAGES } from "../../src/utils/languages.js";
import { encodeOsm } from "../testing/osmFile.js";
import { NO_ENGINE, openRegionBackend, writeExtract } from "../testing/regionBackend.js";
import { samplePoint, sketchRegion, writeSampleRegion } from "../testing/sampleRegion.js";
import { scratchDir } from "../testing/scratch.js";

const { file, center } = writeSampleRegion(scratchDir());
const backend = await openRegionBackend([file]);
after(backend.close);

const withEngine = { skip: NO_ENGINE };
const CORNER = samplePoint(400, 400);

test("a route's line, length and steps agree", withEngine, async () => {
  const [origin, dest] = [samplePoint(-1000, 0), samplePoint(0, 1000)];
  const routes = await backend.routes(origin, dest, { mode: "drive" });
  assert.ok(routes.length <= 3 && new Set(routes.map((route) => route.id)).size === routes.length);
  assert.deepEqual(
    routes[0].steps.map((step) => step.maneuver),
    ["depart", "left", "arrive"],
  );
  assert.equal(routes[0].steps[1].instruction, "Turn left onto Market Avenue.");

  for (const { polyline, distanceM, durationS, steps, mode } of routes) {
    const points = polylines.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
    const total = (key) => steps.reduce((sum, step) => sum + step[key], 0);
    assert.equal(mode, "drive");
    assert.ok(metersBetween(points[0], origin) < 2 && metersBetween(points.at(-1), dest) < 2);
    assert.ok(Math.abs(measureOutline(points, false).lengthM / distanceM - 1) < 0.01);
    assert.ok(Math.abs(total("distanceM") - distanceM) <= steps.length);
    assert.ok(Math.abs(total("durationS") - durationS) <= steps.length);
    assert.ok(steps.every((step) => step.spoken && metersBetween(step, points[step.pointIndex]) < 1));
  }
});

test("walkers take the footpath, and drivers go round", withEngine, async () => {
  const [[walk], [drive]] = await Promise.all(
    ["walk", "drive"].map((mode) => backend.routes(center, CORNER, { mode })),
  );
  assert.ok(Math.abs(walk.distanceM - 566) < 5 && Math.abs(drive.distanceM - 800) < 5);
  assert.ok(walk.durationS > drive.durationS);
});

test("instructions come in each of the app's languages", withEngine, async () => {
  const answers = await Promise.all(Object.keys(LANGUAGES).map((lang) => backend.routes(center, CORNER, { lang })));
  assert.equal(new Set(answers.map(([route]) => route.steps[1].instruction)).size, 15);
});

test("a driver's route starts the way that the car is going, and a walker's need not", withEngine, async () => {
  const lengthOf = async (query) => (await backend.routes(samplePoint(200, 0), center, query))[0].distanceM;
  assert.ok((await lengthOf({ heading: 270 })) < 210 && (await lengthOf({ heading: 90, mode: "walk" })) < 210);
  assert.ok((await lengthOf({ heading: 90.4 })) > 590);
});

test("imperial units change what is spoken, and no distance", withEngine, async () => {
  const [[metric], [imperial]] = await Promise.all(
    ["metric", "imperial"].map((units) => backend.routes(center, samplePoint(1200, 0), { units })),
  );
  assert.ok(Math.abs(metric.distanceM - imperial.distanceM) <= 2);
  assert.doesNotMatch(imperial.steps.map(({ spoken }) => spoken).join(), /meter/);
});

test("there is no route to a place away from the region's roads", async () => {
  for (const dest of [samplePoint(2600, 0), samplePoint(20_000, 0), { lat: 0, lng: -25 }]) {
    assert.deepEqual(await backend.routes(center, dest), []);
    assert.deepEqual(await backend.routes(dest, center, { mode: "walk" }), []);
  }
});

test("a drive to a mapped place far from the road goes as near as it can", withEngine, async (t) => {
  const { elements, node, way } = sketchRegion();
  way(
    [
      [0, 0],
      [600, 0],
      [1200, 0],
    ],
    { highway: "residential" },
  );
  node([4000, 0], { natural: "peak", name: "Far Peak" });
  const hills = await openRegionBackend([writeExtract(encodeOsm(elements))]);
  t.after(hills.close);
  const [{ steps }] = await hills.routes(center, samplePoint(4000, 0));
  assert.ok(metersBetween(steps.at(-1), samplePoint(1200, 0)) < 5);
});

test("a bad request names its parameter", async () => {
  const good = { origin: "46.62,2.52", dest: "46.621,2.521" };
  const bad = [
    ["origin", "46.62"],
    ["origin", "46.62,"],
    ["dest", "91,0"],
    ["dest", "a,b"],
    ["mode", "fly"],
    ["lang", "xx"],
    ["heading", "361"],
    ["units", "furlongs"],
  ];
  for (const [name, value] of bad) {
    const { statusCode, message } = await backend.get("/v1/routes", { ...good, [name]: value });
    assert.equal(statusCode, 400, value);
    assert.ok(message.includes(`"${name}"`), message);
  }
});
