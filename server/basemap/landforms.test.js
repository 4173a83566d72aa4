import assert from "node:assert/strict";
import { after, test } from "node:test";
import { encodeOsm } from "../testing/osmFile.js";
import { openRegionBackend, writeExtract } from "../testing/regionBackend.js";
import { samplePoint, sketchRegion } from "../testing/sampleRegion.js";

const { elements, node, box } = sketchRegion();
box([0, 0, 300, 300], { highway: "secondary", name: "Ring Road" });
for (let at = 0; at < 45; at++) node([10 * at, 50], { natural: "peak", name: `Top ${at}`, ele: String(1000 + at) });
const backend = await openRegionBackend([writeExtract(encodeOsm(elements))]);
after(backend.close);

const namesAt = async (point, zoom, kind) =>
  (await backend.features(point, zoom, "landforms"))
    .filter(({ properties }) => properties.kind === kind)
    .map(({ properties }) => properties.name);

test("a region's highest peaks come before the zoom that names them all", async () => {
  const names = await namesAt(samplePoint(0, 0), 10, "peak");
  assert.deepEqual([names.length, names[0], names.at(-1)], [40, "Top 44", "Top 5"]);
  assert.deepEqual(await namesAt(samplePoint(0, 0), 12, "peak"), []);
});

test("elsewhere the world's known summits and lakes are named", async () => {
  assert.ok((await namesAt({ lat: 45.98, lng: 7.66 }, 10, "peak")).includes("Matterhorn"));
  assert.match((await namesAt({ lat: 45.65, lng: 10.68 }, 8, "lake")).join(), /Garda/);
});
