import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { scratchDir } from "../testing/scratch.js";
import { readPhotoTables } from "./photoTable.js";

function read(table, photos) {
  const folder = scratchDir();
  fs.writeFileSync(path.join(folder, "photos.csv"), table);
  return Object.fromEntries(readPhotoTables(folder, ["photos.csv"], photos));
}

test("reads a row of units, a pasted name, and a position with minutes", () => {
  const table = "file,lat,lng,heading\n,deg,deg,deg\nOld\u00a0Town.JPG,46°30′N,7°15′W,９０°";
  assert.deepEqual(read(table, ["old town.jpg"]), {
    "old town.jpg": { position: { lat: 46.5, lng: -7.25 }, heading: 90 },
  });
});

test("among photos that differ only in their extension, a row must say which it means", () => {
  const photos = ["a.jpg", "a.png"];
  assert.deepEqual(read("file,heading\nA.JPG,1\na.png,2", photos), {
    "a.jpg": { heading: 1 },
    "a.png": { heading: 2 },
  });
  assert.throws(() => read("file,heading\na,1", photos), /Row 2 names "a", which may be a.jpg or a.png/);
});

test("a position with no photo's name is not passed over", () => {
  assert.throws(() => read("file,lat,lng\n,46,7", ["a.jpg"]), /Row 2 names "", and there is no such photo/);
});
