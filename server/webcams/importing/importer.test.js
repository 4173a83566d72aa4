import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { addSource } from "../../sources/add.js";
import { removeSource } from "../../sources/store.js";
import { addList, catalogueIn, importedFrom } from "../../testing/cameraCatalogue.js";
import { realData, scratchConfig } from "../../testing/scratch.js";

const URL_A = "https://cams.example/bondi/live.m3u8";
const BONDI = { title: "Bondi Beach", lat: -33.89, lng: 151.27, streamUrl: URL_A };

const add = (config, name, content) => addList(config, name, content, { name });
const recordsIn = (config) => catalogueIn(config).cameras.map(({ record }) => record);
const imported = async (name, content) => (await importedFrom(name, content)).records;

const FORMATS = {
  "records.json": [{ ...BONDI, id: "w1", countryCode: "AU", category: "beach", status: "live" }],
  "sheet.csv": `\ufeffOur cameras;;;\r\nName;Latitude;Longitude;Stream URL\r\n;;;\r\nBondi Beach;-33,89;151,27;${URL_A}\r\n`,
  "typed.csv": `name,coordinates,url\nBondi Beach, "33.89°S, 151.27°E", ${URL_A}\n`,
  "streams.geojson": {
    type: "FeatureCollection",
    features: [
      {
        type: "Feature",
        geometry: { type: "Point", coordinates: [151.27, -33.89] },
        properties: { name: "au_1", display_name: "Bondi Beach", url: URL_A, environment: "coastal", url_type: "hls" },
      },
    ],
  },
  "list.m3u": `#EXTM3U\n#EXTINF:-1 lat="-33.89" lng="151.27",[COLOR red]Bondi Beach[/COLOR] (720p)\n#EXTVLCOPT:x=y\n${URL_A}\n`,
  "overpass.json": {
    elements: [
      { type: "way", center: { lat: -33.89, lon: 151.27 }, tags: { name: "Bondi Beach", "contact:webcam": URL_A } },
    ],
  },
};

for (const [name, content] of Object.entries(FORMATS)) {
  test(`reads ${name}`, async () => {
    const [{ title, url, lat, lng, media, countryCode, category, timeZone }] = await imported(name, content);
    assert.deepEqual(
      [title, url, lat, lng, media, countryCode, category, timeZone],
      ["Bondi Beach", URL_A, -33.89, 151.27, "video", "AU", "beach", "Australia/Sydney"],
    );
  });
}

test("fills in what a row lacks from its position, and tags roads", async () => {
  const at = (lat, lng, name, more) => ({ lat, lng, url: `https://cams.example/${name}.jpg`, ...more });
  const records = await imported("bare.json", [
    at(45.9837, 7.7848, "a", { elevation: 3100 }),
    at(46.948, 7.4474, "b"),
    at(33.7, -117.99, "c", { title: "I-405 at Beach Blvd" }),
  ]);
  assert.deepEqual(
    records.map(({ title, category, tags }) => [title, category, ...tags]),
    [
      ["Bern", "city"],
      ["Zermatt, 5 km SE", "mountain"],
      ["I-405 at Beach Blvd", "city", "road"],
    ],
  );
  assert.deepEqual([records[1].place, records[1].countryCode, records[1].timeZone], ["Zermatt", "CH", "Europe/Zurich"]);
});

test("counts what it skips by reason", async () => {
  const rows = [
    BONDI,
    BONDI,
    { ...BONDI, lat: null, lng: "" },
    { ...BONDI, lat: 151.27 },
    { ...BONDI, streamUrl: "https://cams.example/" },
    null,
  ];
  const { kept, skipped } = await add(scratchConfig(), "mixed.json", rows);
  assert.deepEqual(kept, { "video cameras": 1, "still cameras": 0, links: 1 });
  assert.deepEqual(skipped, {
    "duplicates, merged": 1,
    "rows with no position": 1,
    "rows whose position is not a latitude and longitude": 1,
    "rows with no address": 1,
  });
});

test("one camera in two sources has the better record and both credits, and outlives either", async () => {
  const config = scratchConfig();
  await add(config, "named.json", [{ ...BONDI, credit: "Surf Club" }]);
  await add(config, "bare.json", [{ ...BONDI, title: "", credit: "Council" }]);
  const [merged, ...others] = recordsIn(config);
  assert.deepEqual([merged.title, merged.credit, others], ["Bondi Beach", "Surf Club · Council", []]);
  await removeSource(config.dataDir, "named.json");
  assert.deepEqual(
    recordsIn(config).map(({ id, credit }) => [id, credit]),
    [[merged.id, "Council"]],
  );
});

test("a broken or useless file names its cause and changes nothing", async () => {
  const config = scratchConfig();
  await add(config, "list.json", [BONDI]);
  const before = recordsIn(config);
  const refusals = [
    ["list.json", JSON.stringify([BONDI]).slice(0, -9), /not valid JSON/],
    ["list.json", " ", /is empty/],
    ["list.json", [], /no camera address/],
    ["list.json", { version: 3 }, /not a camera list/],
    ["list.json", [{ streamUrl: URL_A }], /no usable camera \(1 rows with no position\)/],
    ["list.json", "<!doctype html>", /web page/],
    ["list.csv", Buffer.from([0, 0, 0, 7, 0, 200, 0, 0, 0]), /not UTF-8/],
    ["list.xlsx", "PK", /CSV UTF-8/],
    ["field.kml", "<kml/>", /map-explorer measure/],
    ["live.m3u8", "#EXTM3U\n#EXT-X-TARGETDURATION:2\n", /one camera's HLS stream/],
  ];
  for (const [name, content, cause] of refusals) await assert.rejects(add(config, name, content), cause);
  assert.deepEqual(recordsIn(config), before);
});

const real = realData("webcams");
test("the open lists import", { skip: real.skip }, async () => {
  const config = scratchConfig();
  for (const name of fs.readdirSync(real.file).filter((file) => /\.(json|m3u)$/.test(file))) {
    await addSource(config, path.join(real.file, name));
  }
  const records = recordsIn(config);
  assert.ok(records.length > 8000);
  assert.ok(new Set(records.map((record) => record.countryCode)).size > 20);
  for (const { title, url, media, credit, timeZone } of records) {
    assert.ok(title && timeZone && /OpenStreetMap|OpenTrafficCamMap/.test(credit), url);
    assert.ok(media !== "video" || url.startsWith("https:"), url);
  }
});
