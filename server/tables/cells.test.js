import assert from "node:assert/strict";
import { test } from "node:test";
import { parseDecimal, parsePosition } from "./cells.js";

test("reads numbers with a decimal point or comma, and nothing else", () => {
  assert.deepEqual(
    ["46.5", " 46,5 ", "−3", "'-1,5", "1E-2", "(2,5)", "2.5-", "４７．５", "90 °"].map(parseDecimal),
    [46.5, 46.5, -3, -1.5, 0.01, -2.5, -2.5, 47.5, 90],
  );
  for (const text of ["", "1.234,5", "0x10", "12 m", undefined]) assert.equal(parseDecimal(text), NaN);
});

test("reads a position from two cells or one, in decimals or with minutes", () => {
  const rows = [{ lat: "46,5", lng: "-7,25" }, { lat: "46°30′N", lng: "7°15′W" }, { position: "46.5, -7.25" }];
  for (const row of rows) assert.deepEqual(parsePosition(row), { lat: 46.5, lng: -7.25 });
  for (const row of [{}, { lat: "46.5" }, { lat: "95", lng: "2" }, { lat: "n/a", lng: "2" }])
    assert.equal(parsePosition(row), null);
});
