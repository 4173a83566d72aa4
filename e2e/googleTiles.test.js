import assert from "node:assert/strict";
import { after, test } from "node:test";
import { PREMIUM_RECORDS } from "../test/premiumRecords.js";
import { startGoogleTiles, TILE_COLORS } from "./support/googleTilesServer.js";
import { colorAt } from "./support/map.js";
import { eventually, seeText, setUpSuite, tapControl } from "./support/suite.js";

const suite = setUpSuite();
const google = await startGoogleTiles("good-key");
after(google.close);

const SPOT = { x: 200, y: 170 };

// The key and the tile server's address are fixed at build time, so they are written into the bundle as it loads.
const openWithKey = (googleMapsKey, records) =>
  suite.open({
    records,
    prepare: (page) =>
      page.route("**/js/web/index-*.js", async (route) => {
        const bundle = await (await route.fetch()).text();
        const extra = JSON.stringify({ extra: { googleMapsKey, googleTilesUrl: google.url } }).slice(1, -1);
        const body = bundle.replace(/\\"extra\\":\{[^}]*\}/, extra.replaceAll('"', '\\"'));
        await route.fulfill({ contentType: "text/javascript", body });
      }),
  });

test("with a key, the map draws Google's tiles for the chosen layers, with Google's credit", async () => {
  const page = await openWithKey("good-key", PREMIUM_RECORDS);
  await seeText(page, "Google Maps · Sample roadmap credit");
  await eventually(async () => assert.deepEqual(await colorAt(page, SPOT), TILE_COLORS.roadmap));

  await tapControl(page, "Map layers");
  await tapControl(page, "Hybrid", "radio");
  await tapControl(page, "Traffic", "switch");
  await tapControl(page, "Close");
  await seeText(page, "Google Maps · Sample satellite credit");
  await eventually(async () => assert.deepEqual(await colorAt(page, SPOT), TILE_COLORS.satellite));
  await eventually(() => assert.deepEqual(google.sessions.at(-1).layerTypes, ["layerRoadmap", "layerTraffic"]));
});

test("a refused key says so, and the backend's map stands in with its own credit", async () => {
  const page = await openWithKey("bad-key");
  await seeText(page, /Google Maps did not answer/);
  await seeText(page, /© OpenStreetMap/);
});

test("without a key, satellite says that it needs one", async () => {
  const page = await openWithKey("", { ...PREMIUM_RECORDS, settings: { mapType: "satellite" } });
  await seeText(page, "Satellite imagery needs a Google Maps key");
  await seeText(page, /© OpenStreetMap.*NASA/);
});
