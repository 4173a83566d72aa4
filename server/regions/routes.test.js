import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { addSource } from "../sources/add.js";
import { removeSource } from "../sources/store.js";
import { encodeOsm } from "../testing/osmFile.js";
import { NO_ENGINE, openRegionBackend, writeExtract } from "../testing/regionBackend.js";
import { sampleElements, samplePoint, writeSampleRegion } from "../testing/sampleRegion.js";
import { scratchDir } from "../testing/scratch.js";
import { configWithStored } from "../testing/storedSources.js";

const { file, center } = writeSampleRegion(scratchDir());
const HOUSE = samplePoint(-220, 20);

test(
  "a running server takes up a region that is added, and drops one that is removed",
  { timeout: 120_000 },
  async (t) => {
    const backend = await openRegionBackend([]);
    t.after(backend.close);
    async function untilCovered(expected) {
      while ((await backend.get("/v1/coverage", center)).hasMapData !== expected) await delay(50);
      assert.equal((await backend.features(HOUSE, 18, "buildings")).length, Number(expected));
      assert.equal((await backend.nearby(center, { category: "hotel" })).length, Number(expected));
    }

    await untilCovered(false);
    const { name } = await addSource(backend.config, file);
    await untilCovered(true);
    assert.deepEqual(await backend.get("/v1/coverage", samplePoint(10_000, 0)), { hasMapData: false });
    removeSource(backend.config.dataDir, name);
    await untilCovered(false);
  },
);

test("overlapping regions give everything once, and the later one wins", async (t) => {
  const renamed = sampleElements().map((element) =>
    element.tags?.tourism === "hotel" ? { ...element, tags: { ...element.tags, name: "Newer Hotel" } } : element,
  );
  const backend = await openRegionBackend([file, writeExtract(encodeOsm(renamed))]);
  t.after(backend.close);
  const names = async (query) => (await backend.nearby(center, query)).map((place) => place.name);
  assert.deepEqual(await names({ category: "hotel" }), ["Newer Hotel"]);
  assert.deepEqual(await names({ text: "cedar street" }), ["Cedar Street"]);
  assert.equal((await backend.features(HOUSE, 18, "buildings")).length, 1);
});

test("a region that release 1.0 stored still opens", async (t) => {
  const config = configWithStored(new URL("stored-region-1.0.zip", import.meta.url));
  const backend = await openRegionBackend([], config);
  t.after(backend.close);
  assert.equal(await backend.address(HOUSE), "12 Main Street, 00000 Sample Town, France");
  assert.equal((await backend.nearby(center, { text: "eleph" }))[0].name, "Café Éléphant");
  assert.equal((await backend.nearby(center, { category: "park" }))[0].name, "Sample Park");
  assert.equal((await backend.features(HOUSE, 18, "buildings"))[0].properties.height, 7.5);
  if (!NO_ENGINE) assert.ok((await backend.routes(center, samplePoint(800, 0)))[0].distanceM > 790);
});
