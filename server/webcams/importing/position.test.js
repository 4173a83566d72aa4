import assert from "node:assert/strict";
import { test } from "node:test";
import { importedFrom } from "../../testing/cameraCatalogue.js";

const addressAt = (index) => `https://cams.example/${index}.jpg`;
const json = (...rows) => ["a.json", rows.map((row, index) => ({ ...row, title: `${index}`, url: addressAt(index) }))];
const csv = (header, ...rows) => [
  "a.csv",
  [`name,url,${header}`, ...rows.map((row, index) => `${index},${addressAt(index)},${row}`)].join("\n"),
];

const [MONACO, AMSTERDAM, MUNICH] = ["43.7353,7.4246", "52.3702,4.8952", "48.1374,11.5755"];
const [SEATTLE, SANTIAGO, SYDNEY] = ["47.6,-122.33", "-33.45,-70.66", "-33.89,151.27"];

const LISTS = {
  "pairs in GeoJSON's order": [
    json({ coordinates: [7.4246, 43.7353] }, { coordinates: [4.8952, 52.3702] }),
    MONACO,
    AMSTERDAM,
  ],
  "pairs with the latitude first": [json({ coordinates: [43.7353, 7.4246] }), MONACO],
  "a nested position": [json({ location: { latitude: 47.6, longitude: -122.33 } }), SEATTLE],
  "swapped columns with a country": [csv("lat,lng,country", "11.5755,48.1374,Germany"), MUNICH],
  "swapped columns without one": [csv("lat,lng", "11.5755,48.1374", "4.8952,52.3702"), MUNICH, AMSTERDAM],
  "a longitude in the latitude's column": [csv("lat,lng", "151.27,-33.89", MONACO), SYDNEY, MONACO],
  "hemisphere columns": [csv("lat,N/S,lng,E/W", "47.6,N,122.33,W", "33.45,s,70.66,West"), SEATTLE, SANTIAGO],
  "hemisphere fields": [json({ lat: 33.89, lat_ref: "S", lon: 151.27, lon_dir: "E" }), SYDNEY],
  "one hemisphere column": [csv("lat,lng,hemisphere", "33.45,70.66,SW"), SANTIAGO],
  "signs left out, with a country": [csv("lat,lng,country", "47.6,122.33,US", "33.45,70.66,Chile"), SEATTLE, SANTIAGO],
  "cameras far from any town": [csv("lat,lng", "-70.67,-8.27", "32.5,-75.3"), "-70.67,-8.27", "32.5,-75.3"],
  "a country column that fits few rows": [
    csv("lat,lng,country", `${MUNICH},US`, `${MONACO},US`, "40,100,US"),
    MUNICH,
    MONACO,
    "40,100",
  ],
  "a camera just across its border": [csv("lat,lng,country", "50.95,1.85,GB"), "50.95,1.85"],
};

for (const [name, [file, ...expected]] of Object.entries(LISTS)) {
  test(`reads ${name}`, async () => {
    const { records } = await importedFrom(...file);
    assert.deepEqual(
      records.map(({ lat, lng }) => `${lat},${lng}`),
      expected,
    );
  });
}

test("says what it swapped, and skips what it cannot settle", async () => {
  const rows = ["11.5755,48.1374,,DE", "48.1,11.6,O,DE", "48.1,-11.6,E,DE", "48.1,11.6,,Japan"];
  const { notes, skipped } = await importedFrom(...csv("lat,lng,E/W,country", ...rows));
  assert.match(Object.keys(notes).join("\n"), /swapped.*\n.*not in the country/);
  assert.deepEqual(skipped, { "rows whose hemisphere is not N, S, E or W, or goes against the sign": 2 });
});
