import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { openRegionBackend } from "../testing/regionBackend.js";
import { configWithStored } from "../testing/storedSources.js";

test("photos that release 1.0 stored still open", async (t) => {
  const { get, request, close } = await openRegionBackend(
    [],
    configWithStored(new URL("stored-photos-1.0.zip", import.meta.url)),
  );
  t.after(close);
  const { panoId } = await get("/v1/pano", { lat: 46.62, lng: 2.52 });
  const { heading, credit, tiles, neighbours } = await get(`/v1/panos/${panoId}`);
  assert.deepEqual([heading, credit, tiles.length, neighbours.length], [90, "Test photo", 32, 1]);
  const { dominant } = await sharp((await request(tiles.at(-1))).rawPayload).stats();
  assert.equal(dominant.r, 200);
});
