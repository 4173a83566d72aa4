import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import fc from "fast-check";
import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { LANGUAGES } from "../../src/utils/languages.js";
import { encodeOsm } from "../testing/osmFile.js";
import { openRegionBackend, writeExtract } from "../testing/regionBackend.js";
import { samplePoint, sketchRegion, writeSampleRegion } from "../testing/sampleRegion.js";
import { scratchDir } from "../testing/scratch.js";

const { file, center } = writeSampleRegion(scratchDir());
const backend = await openRegionBackend([file]);
after(backend.close);

const OCEAN = { lat: 0, lng: -25 };
const names = async (query, origin = center) => (await backend.nearby(origin, query)).map((place) => place.name);

test("each category lists its places nearest first, outlines included", async () => {
  assert.deepEqual(await names({ category: "restaurant" }), ["Café Éléphant", "Sample Snacks"]);
  assert.deepEqual(await names({ category: "restaurant" }, samplePoint(-600, 0)), ["Sample Snacks", "Café Éléphant"]);
  assert.deepEqual(await names({ category: "attraction" }), ["Sample Museum"]);
  assert.deepEqual(await names({ category: "park" }), ["Sample Park"]);
  assert.deepEqual(await names({ category: "gas_station" }), ["Sixth Avenue"]);
  assert.deepEqual(await names({ category: "hotel" }, OCEAN), []);

  const [{ placeId, lat, lng, distanceM, ...hotel }] = await backend.nearby(center, { category: "hotel" });
  const address = "Main Street, Sample Town, France";
  assert.deepEqual(hotel, { name: "Sample Hotel", kind: "hotel", address, countryCode: "FR", rating: null });
  assert.match(placeId, /^osm:w\d+$/);
  assert.ok(metersBetween({ lat, lng }, samplePoint(115, -30)) < 0.5 && Math.abs(distanceM - 118.8) < 0.5);
});

test("text finds names, other languages, streets, addresses and kinds, whatever the case and accents", async () => {
  const firstFor = {
    "CAFE eleph": "Café Éléphant",
    "grosse backerei": "Große Bäckerei",
    博物館: "Sample Museum",
    musterdorf: "Sample Town",
    "gorse street": "Gorse Street",
    "Gorse Street, Sample Town": "Gorse Street",
    "12 main st": "12 Main Street",
    "main street 12": "12 Main Street",
    "gas station": "Sixth Avenue",
  };
  for (const [text, name] of Object.entries(firstFor)) assert.equal((await names({ text }))[0], name, text);
  assert.deepEqual(await names({ text: "xqzzy" }), []);
});

test("world cities and rare names are found from anywhere, and the nearest namesake is too", async () => {
  const found = await backend.nearby(OCEAN, { text: "tokyo" });
  assert.ok(found.some(({ name, kind, address }) => name === "Tokyo" && kind === "town" && address === "Japan"));
  assert.deepEqual(await names({ text: "sample museum" }, OCEAN), ["Sample Museum"]);
  const [nearest] = await backend.nearby({ lat: 43.3, lng: -72.48 }, { text: "springfield" });
  assert.equal(nearest.address, "VT, United States");
});

test("among many namesakes the nearest come first, twins come once, and the city is not crowded out", async (t) => {
  const { elements, node, box } = sketchRegion();
  const positions = Array.from({ length: 900 }, (_, index) => [(index % 30) * 300, Math.floor(index / 30) * 300]);
  for (const position of positions) node(position, { amenity: "restaurant", name: "Paris Grill" });
  box([2995, 2995, 10, 10], { amenity: "restaurant", name: "Paris Grill" });
  const crowded = await openRegionBackend([writeExtract(encodeOsm(elements))]);
  t.after(crowded.close);

  for (const origin of [samplePoint(2900, 3040), samplePoint(-9000, 20_000)]) {
    const expected = positions.map((position) => metersBetween(origin, samplePoint(...position))).sort((a, b) => a - b);
    for (const query of [{ text: "paris grill" }, { category: "restaurant" }]) {
      const found = await crowded.nearby(origin, query);
      assert.equal(found.length, 30);
      found.forEach(({ distanceM }, index) =>
        assert.ok(Math.abs(distanceM - expected[index]) < 2, `${distanceM} m, not ${expected[index]}`),
      );
    }
  }
  const found = await crowded.nearby(center, { text: "paris" });
  assert.ok(found.some(({ name, countryCode }) => name === "Paris" && countryCode === "FR"));
});

test("a chip's own words, in each language, find what the chip finds", async () => {
  for (const lang of Object.keys(LANGUAGES)) {
    const { places } = JSON.parse(fs.readFileSync(new URL(`../../src/locales/${lang}.json`, import.meta.url)));
    for (const [category, text] of Object.entries(places.category))
      assert.deepEqual(await names({ text, lang }), await names({ category }), `${lang} ${text}`);
  }
  assert.deepEqual(await names({ text: "parks" }, OCEAN), []);
});

test("everyday kinds are found by their word, and a name however it is spaced", async (t) => {
  const { elements, node, way } = sketchRegion();
  way(
    [
      [0, 0],
      [900, 0],
    ],
    { highway: "residential", name: "Main Street" },
  );
  node([10, 10], { amenity: "pharmacy", name: "Green Cross" });
  node([20, 10], { shop: "supermarket", brand: "Sample Foods" });
  node([30, 10], { amenity: "parking" });
  node([40, 10], { amenity: "police", name: "Blue House" });
  node([50, 10], { tourism: "museum", name: "Old Mill" });
  node([60, 10], { tourism: "camp_site", name: "Meadow" });
  node([200, 10], { amenity: "parking", access: "private" });
  for (const [index, name] of ["McDonald's", "McDonalds Drive", "Burger King", "H&M", "L'Olivier"].entries())
    node([100 * index, 50], { shop: "yes", name });
  const town = await openRegionBackend([writeExtract(encodeOsm(elements))]);
  t.after(town.close);
  const cases = [
    ["pharmacy", "Green Cross"],
    ["Apotheke", "Green Cross", "de"],
    ["супермаркеты", "Sample Foods", "ru"],
    ["parking", "Main Street"],
    ["police", "Blue House"],
    ["Museen", "Old Mill", "de"],
    ["campsites near me", "Meadow"],
    ["近くの薬局", "Green Cross", "ja"],
    ["McDonalds", "McDonald's,McDonalds Drive"],
    ["McDonald’s", "McDonald's,McDonalds Drive"],
    ["mc donalds", "McDonald's,McDonalds Drive"],
    ["burgerking", "Burger King"],
    ["hm", "H&M"],
    ["lolivier", "L'Olivier"],
  ];
  for (const [text, expected, lang = "en"] of cases) {
    const found = (await town.nearby(center, { text, lang })).filter(({ kind }) => kind !== "town");
    assert.equal(found.map(({ name }) => name).join(), expected, text);
  }
  assert.equal(
    (await town.nearby(center, { text: "main street" })).filter(({ distanceM }) => distanceM < 1e4).length,
    1,
  );
});

test("the place most likely meant is marked, by any of its names", async () => {
  const bestFor = {
    "New York": "New York City US",
    "new yo": "New York City US",
    Londres: "London GB",
    Москва: "Moscow RU",
    Моск: "Moscow RU",
    "Eiffel Tower": "Eiffel Tower FR",
    eiffel: "Eiffel Tower FR",
    Washington: "Washington, D.C. US",
    "sample town": "Sample Town FR",
    cedar: "Cedar Street FR",
  };
  for (const [text, expected] of Object.entries(bestFor)) {
    const best = (await backend.nearby(samplePoint(100, -100), { text })).filter(({ isBest }) => isBest);
    assert.equal(best.map(({ name, countryCode }) => `${name} ${countryCode}`).join(), expected, text);
  }
});

test("countries are in the language asked for", async () => {
  const addressAt = async (point) => (await backend.get("/v1/address", { ...point, lang: "de" })).address;
  assert.equal(await addressAt(samplePoint(-212, 24)), "12 Main Street, 00000 Sample Town, Frankreich");
  assert.match(await addressAt({ lat: 41.88, lng: -87.63 }), /, Vereinigte Staaten$/);
  assert.match((await backend.nearby(center, { category: "hotel", lang: "ru" }))[0].address, /, Франция$/);
  assert.ok(
    (await backend.nearby(center, { text: "londres", lang: "es" })).some(({ address }) => address === "Reino Unido"),
  );
});

test("any text is only text to the index", async () => {
  const pieces = fc.constantFrom(
    '"',
    "*",
    "NEAR(",
    " OR ",
    "name:",
    "-",
    "^",
    "'",
    "\0",
    "1",
    "main",
    "😀",
    "\u0301",
    "½",
  );
  const texts = fc.oneof(fc.string({ unit: "grapheme", minLength: 1 }), fc.string({ unit: pieces, minLength: 1 }));
  const property = fc.asyncProperty(texts, async (text) => Array.isArray(await backend.nearby(center, { text })));
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test("an address is the house, or else the nearest street, or else the nearest town", async () => {
  assert.equal(await backend.address(samplePoint(-212, 24)), "12 Main Street, 00000 Sample Town, France");
  assert.equal(await backend.address(samplePoint(-600, 830)), "Fir Street, Sample Town, France");
  assert.equal(await backend.address(samplePoint(-1900, 0)), "Sample Town, France");
  assert.equal(await backend.address({ lat: 48.858, lng: 2.294 }), "Paris, France");
  assert.equal(await backend.address(OCEAN), null);
});

test("a bad request names its parameter", async () => {
  const cases = {
    "nearby?lng=2&category=park": "lat",
    "nearby?lat=1&lng=181&category=park": "lng",
    "nearby?lat=1&lng=2&category=zoo": "category",
    "nearby?lat=1&lng=2": "category",
    "nearby?lat=1&lng=2&category=park&text=a": "text",
    [`nearby?lat=1&lng=2&text=${"a".repeat(201)}`]: "text",
    "address?lat=north&lng=2": "lat",
    "address?lat=&lng=2": "lat",
    "coverage?lat=1": "lng",
  };
  for (const [route, name] of Object.entries(cases)) {
    const { statusCode, message } = await backend.get(`/v1/${route}`);
    assert.equal(statusCode, 400, route);
    assert.ok(message.includes(`"${name}"`), message);
  }
});
