import assert from "node:assert/strict";
import { test } from "node:test";
import { importedFrom } from "../../testing/cameraCatalogue.js";

const SIGHTS = [
  "Junction Bar terrace",
  "St Andrews beach, NB",
  "Fredericton NB",
  "Grand Junction downtown",
  "Pacific Coast Highway surf",
  "Air traffic control tower",
  "The Roundabout Cafe",
  "Exit 9 Brewery",
  "Roundabout Theatre",
  "Interstate Park falls",
];
const ROADS = [
  "I-405 at Beach Blvd",
  "Route 9 NB",
  "Main St SB at 5th",
  "M6 Junction 15",
  "Hwy 17 at Beach Rd",
  "Hwy 2 at Deception Falls",
];

test("only cameras that watch a road are hidden as such, and `add` counts them", async () => {
  const rows = [...SIGHTS, ...ROADS].map((title, n) => ({
    title,
    lat: 46,
    lng: 7,
    url: `https://cams.example/${n}.jpg`,
  }));
  const { records, notes } = await importedFrom("a.json", rows);
  const hidden = records.filter(({ tags }) => tags.includes("road")).map(({ title }) => title);
  assert.deepEqual(hidden.sort(), ROADS.toSorted());
  assert.deepEqual(Object.values(notes), [ROADS.length]);
});
