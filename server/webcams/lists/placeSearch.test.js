import assert from "node:assert/strict";
import { test } from "node:test";
import { addSource } from "../../sources/add.js";
import { configWithCameras, openApi } from "../../testing/cameraCatalogue.js";
import { samplePoint, writeSampleRegion } from "../../testing/sampleRegion.js";
import { scratchDir } from "../../testing/scratch.js";

const RECORDS = [
  ["Nordkette", 47.31, 11.38],
  ["Old town", 47.268, 11.393],
  ["Isar", 48.13, 11.59],
  ["Seine", 48.85, 2.3],
  ["Courthouse", 33.66, -95.55],
  ["Paris Road", 38.2, -85.7],
  ["Ukiah", 39.15, -123.2],
  ["Thames", 51.5, -0.12],
  ["", 46.02, 7.75],
  ["", 46.02, 7.75],
].map(([title, lat, lng], index) => ({ title, lat, lng, url: `https://cams.example/${index}.jpg` }));

test("a place gives the cameras around it, then its namesakes' and those named so", async (t) => {
  const { get } = await openApi(t, await configWithCameras(RECORDS, { CHECKER: "0" }));
  const search = (text, more = "") => get(`?text=${encodeURIComponent(text)}${more}`);
  const titles = async (...query) => (await search(...query)).map(({ title }) => title).join("|");
  const expected = {
    "Innsbruck, Austria": "Old town|Nordkette",
    München: "Isar",
    Paris: "Seine|Courthouse|Paris Road",
    "Paris, Texas": "Courthouse",
    "Tour Eiffel": "Seine",
    UK: "Thames",
    USA: "Courthouse|Paris Road|Ukiah",
    Österreich: "Nordkette|Old town",
    Dublin: "Thames",
    Zermatt: "Zermatt (1)|Zermatt (2)",
    nordk: "Nordkette",
  };
  for (const [text, list] of Object.entries(expected)) assert.equal(await titles(text), list, text);
  assert.equal(await titles("Paris", "&offset=1&limit=1"), "Courthouse");
  assert.equal(await titles("Dublin", "&country=AT"), "");

  assert.deepEqual(
    (await search("Innsbruck")).map(({ distanceM }) => Math.round(distanceM / 1000)),
    [1, 5],
  );
  assert.deepEqual(
    (await search("Paris")).map(({ distanceM }) => distanceM !== undefined),
    [true, false, false],
  );
  const { place } = await get("/place?text=Londres");
  assert.deepEqual([place.kind, place.name, place.countryCode], ["town", "London", "GB"]);
  assert.deepEqual(await get("/place?text=nordk"), { place: null });

  assert.equal((await get("?spots=460200,77500;515000,-1200;1,1")).length, 2);
});

test("an area gives the cameras in and around it, and its size", async (t) => {
  const records = [
    ["Harbour", 57.48, -4.22],
    ["Tweed", 55.6, -2.43],
    ["Tyne", 54.97, -1.61],
    ["Pier", 46.78, -92.09],
    ["Inland", 45, -93.2],
  ].map(([title, lat, lng], index) => ({ title, lat, lng, url: `https://cams.example/${index}.jpg` }));
  const { get } = await openApi(t, await configWithCameras(records, { CHECKER: "0" }));
  const titles = async (text) => (await get(`?text=${text}`)).map(({ title }) => title).join("|");
  assert.equal(await titles("Scotland"), "Harbour|Tweed");
  assert.equal(await titles("Lake Superior"), "Pier");
  assert.equal(await titles("Isle of Skye"), "Harbour");
  const { place } = await get("/place?text=Lake Superior");
  assert.deepEqual([place.kind, place.countryCode, Math.round(place.radiusM / 100_000)], ["lake", null, 4]);
});

test("far cameras do not hide those that a namesake has", async (t) => {
  const records = [
    ["Turia", 39.47, -0.37],
    ["Tay", 56.39, -3.43],
    ["Aruba", 12.52, -70.03],
    ...Array.from({ length: 9 }, (_, index) => [`Outback ${index}`, -31, 125 + index / 10]),
  ].map(([title, lat, lng], index) => ({ title, lat, lng, url: `https://cams.example/${index}.jpg` }));
  const { get } = await openApi(t, await configWithCameras(records, { CHECKER: "0" }));
  const titles = async (text) => (await get(`?text=${text}`)).map(({ title }) => title).join("|");
  assert.equal(await titles("Valencia"), "Turia");
  assert.equal((await get("/place?text=Valencia")).place.countryCode, "ES");
  assert.equal(await titles("Valencia, Venezuela"), "Aruba");
  assert.equal(await titles("Perth"), "Outback 0|Outback 1|Outback 2|Outback 3|Tay");
});

test("a country has its size, across the antimeridian too, and a town in the US its state", async (t) => {
  const { get } = await openApi(t, await configWithCameras(RECORDS, { CHECKER: "0" }));
  const placeOf = async (text) => (await get(`/place?text=${text}`)).place;
  assert.equal(Math.round((await placeOf("Switzerland")).radiusM / 100_000), 2);
  assert.equal(Math.round((await placeOf("Fiji")).radiusM / 100_000), 6);
  assert.equal((await placeOf("Paris, Texas")).state, "TX");
});

test("a sight of an added region is found where nothing else has the name", async (t) => {
  const config = await configWithCameras(
    [{ title: "Square", ...samplePoint(0, 0), url: "https://cams.example/a.jpg" }],
    { CHECKER: "0" },
  );
  await addSource(config, writeSampleRegion(scratchDir()).file);
  const { get } = await openApi(t, config);
  for (const text of ["sample museum", "見本博物館"])
    assert.equal((await get(`/place?text=${encodeURIComponent(text)}`)).place.name, "Sample Museum", text);
  assert.ok((await get("?text=Sample Museum"))[0].distanceM < 1000);
  assert.deepEqual(await get("/place?text=Sample Snacks"), { place: null });
});
