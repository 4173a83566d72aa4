import assert from "node:assert/strict";
import { test } from "node:test";
import { readTable } from "../../tables/readTable.js";
import { elevationOf } from "./elevation.js";
import { FIELDS } from "./fields.js";

test("a height is read with any thousands mark, by the decimal mark of its row", () => {
  const cases = [
    ["45.98", ["3135", "3,135", "3 135", "3'135 m", "3,135.0"], 3135],
    ["45,98", ["3.135", "3\u202f135", "3.135,0 m"], 3135],
    ["45.98", ["3.135"], 3.135],
    ["45,98", ["3,135"], 3.135],
    ["45.98", ["", "high"], NaN],
  ];
  for (const [lat, texts, meters] of cases)
    for (const elevation of texts) assert.equal(elevationOf({ lat, elevation }), meters, elevation);
});

test("feet are not taken for metres, in a cell or in a column's name", () => {
  for (const table of ["elevation\n2500 ft", "elevation\n2500'", "Elevation (ft)\n2500", "altitude_feet\n2500"]) {
    const [row] = readTable(table, FIELDS, []);
    assert.equal(elevationOf(row), 762, table);
  }
});
