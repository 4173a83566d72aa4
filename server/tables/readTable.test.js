import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import Papa from "papaparse";
import { readTable } from "./readTable.js";

const COLUMNS = { name: ["name", "title"], lat: ["lat", "latitude"] };
const read = (text) => readTable(text, COLUMNS, ["name"]);

test("reads a table with a title, semicolons, loose column names and empty rows", () => {
  const text = 'sep=;\r\nOur cameras, 2026;\r\n\r\n TITLE ;Latitude (°)\r\n"Pier; west";46,5\r\n;\r\nHut;\r\n';
  assert.deepEqual(read(text), [
    { row: 5, name: "Pier; west", lat: "46,5" },
    { row: 7, name: "Hut", lat: "" },
  ]);
});

test("names the cause where a table cannot be read safely", () => {
  assert.throws(() => read("Pier,46.5\n"), /no column named "name"/);
  assert.throws(() => read("name,lat\nPier,46,5\n"), /Row 2 has more cells/);
  assert.throws(() => read('name,lat\n"Pier,46.5\nHut,47\n'), /Row 2 has a quotation mark/);
  assert.throws(() => read("name,lat,Lat\nPier,1,2\n"), /two columns named "lat"/);
});

test("reads back any cells under any separator", () => {
  const cell = fc.string({ unit: fc.constantFrom(...'ab é,;|"\n\t') }).map((text) => `x${text}x`);
  fc.assert(
    fc.property(
      fc.array(fc.record({ name: cell, lat: cell }), { minLength: 1 }),
      fc.constantFrom(...",;\t|"),
      (rows, delimiter) => {
        const found = read(Papa.unparse(rows, { delimiter })).map(({ name, lat }) => [name, lat]);
        assert.deepEqual(
          found,
          rows.map(({ name, lat }) => [name, lat]),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test("a column named for west or south counts that way, and is refused where its signs are mixed", () => {
  const read = (text) => readTable(text, { lat: ["latitude"], lng: ["longitude"] }, ["lat"]);
  const south = [{ row: 2, lat: "-33.45", lng: "-70.67" }];
  assert.deepEqual(read("Latitude (°S);Longitude [deg W]\n33,45;70,67"), south);
  assert.deepEqual(read("Latitude (South),Longitude (W)\n-33.45,-70.67"), south);
  assert.deepEqual(read("Latitude (N/S),Longitude (degrees)\n33.45,70.67"), [{ row: 2, lat: "33.45", lng: "70.67" }]);
  assert.throws(() => read("Latitude,Longitude (W)\n51.5,0.12\n48.85,-2.35"), /"Longitude \(W\)" holds both signs/);
});
