import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { scratchDir } from "../../testing/scratch.js";
import { runAtOnce, runInSlices, sorted } from "./slices.js";
import { readCameras, writeCameras } from "./sourceFile.js";

test("sorting in slices gives what a plain sort does", () => {
  const ascending = (a, b) => a - b;
  fc.assert(
    fc.property(fc.array(fc.integer(), { maxLength: 3000, size: "max" }), (numbers) =>
      assert.deepEqual(runAtOnce(sorted(numbers, ascending)), numbers.toSorted(ascending)),
    ),
    { seed: 1, numRuns: 20 },
  );
});

test("a long list is read whole, in several steps, whatever its texts hold", async () => {
  const cameras = Array.from({ length: 20_000 }, (_, id) => ({ id: `${id}`, title: 'Zürich },{"id":"7"}]} 東京' }));
  const directory = scratchDir();
  writeCameras(directory, cameras);
  assert.ok([...readCameras({ directory })].length > 2);
  assert.deepEqual(await runInSlices(readCameras({ directory })), cameras);
});
