import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { runCommand } from "../../server/testing/commandLine.js";
import { scratchDir } from "../../server/testing/scratch.js";
import { FORMATS } from "../../src/utils/files/write/formats.js";
import { boxAt, roundedAreas } from "../../test/sampleFields.js";
import { sampleMeasurement } from "../../test/sampleMeasurements.js";

const file = path.join(scratchDir(), "farm.geojson");
const shapes = [
  { name: "North", notes: "Wheat", declaredAreaM2: 30_000, ...boxAt(0, 0, 300, 100) },
  { name: "Bed", ...boxAt(0, -20, 6, 3) },
  { name: "Fence", ...boxAt(0, 0, 50, 50), kind: "distance" },
];
fs.writeFileSync(file, FORMATS.geojson.write(shapes.map(sampleMeasurement)));

const measure = async (...options) => JSON.parse((await runCommand(["measure", file, "--json", ...options])).stdout);

test("--split gives each area's equal shares, parallel to its longest edge", async () => {
  const { measurements, skipped } = await measure("--split", "2");
  assert.deepEqual(
    measurements.map(({ name, share, lengthM }) => [name, share, Math.round(lengthM)]),
    [
      ["North 1", 1, 700],
      ["North 2", 2, 700],
      ["Bed 1", 1, 15],
      ["Bed 2", 2, 15],
    ],
  );
  assert.deepEqual(roundedAreas(measurements).map(Math.round), [15_000, 15_000, 9, 9]);
  assert.deepEqual([measurements[0].notes, measurements[0].declaredAreaM2], ["Wheat", undefined]);
  assert.match(skipped[0].reason, /a line has no area/);
});

test("--inset gives what remains, and names a shape that has nothing left", async () => {
  const { measurements, skipped } = await measure("--inset", "2,5");
  assert.deepEqual(roundedAreas(measurements).map(Math.round), [295 * 95]);
  assert.deepEqual(skipped[0], { name: "Bed", reason: "no part of it lies that far from its edges" });
});

for (const [options, cause] of [
  [["--split", "2.5"], /whole number from 1 to 500/],
  [["--inset", "-3"], /meters above 0/],
  [["--inset", "60"], /no part of it lies that far/],
  [["--inset", "1", "--split", "2"], /cannot be used with/],
]) {
  test(`${options.join(" ")} is refused`, async () => {
    const { code, stderr } = await runCommand(["measure", file, ...options]);
    assert.equal(code, 1);
    assert.match(stderr, cause);
  });
}
