import assert from "node:assert/strict";
import { after, test } from "node:test";
import { measureOutline, metersBetween } from "../../src/utils/geo/geodesic.js";
import { ringContains } from "../regions/geometry.js";
import { openRegionBackend } from "../testing/regionBackend.js";
import { samplePoint, writeSampleRegion } from "../testing/sampleRegion.js";
import { scratchDir } from "../testing/scratch.js";

const { file, center } = writeSampleRegion(scratchDir());
const backend = await openRegionBackend([file]);
after(backend.close);

const pointsOf = (ring) => ring.slice(1).map(([lng, lat]) => ({ lat, lng }));
const valuesIn = async (point, zoom, layer, key) =>
  (await backend.features(point, zoom, layer)).map(({ properties }) => properties[key]);

test("at the closest zoom a building's corners are within 2 cm, and it has its height", async () => {
  const [{ geometry, properties }] = await backend.features(samplePoint(-220, 20), 18, "buildings");
  for (const corner of [samplePoint(-230, 15), samplePoint(-210, 25)]) {
    assert.ok(pointsOf(geometry.coordinates[0]).some((point) => metersBetween(point, corner) < 0.02));
  }
  assert.equal(properties.height, 7.5);
  assert.deepEqual(await valuesIn(samplePoint(115, -30), 18, "buildings", "height"), [12]);
});

test("a field that is mapped in pieces is one outline with its pond cut out", async () => {
  const field = (await backend.features(center, 11, "ground")).find(({ properties }) => properties.kind === "farmland");
  const [outer, pond] = field.geometry.coordinates.map((ring) => measureOutline(pointsOf(ring), true).areaM2);
  assert.ok(Math.abs(outer - 60_000) < 1000 && Math.abs(pond - 2000) < 200, `${outer} and ${pond} m²`);
});

test("detail appears with zoom, and names come in the app's languages", async () => {
  assert.deepEqual([...new Set(await valuesIn(center, 9, "roads", "kind"))], ["secondary"]);
  assert.ok((await valuesIn(center, 12, "roads", "name")).includes("Elm Street"));
  assert.ok((await valuesIn(center, 12, "towns", "name:de")).includes("Musterdorf"));
});

test("the world has land, countries and cities, and no streak at the antimeridian", async () => {
  async function isLand(lat, lng, zoom) {
    const rings = (await backend.features({ lat, lng }, zoom, "land")).flatMap(({ geometry }) =>
      geometry.type === "Polygon" ? geometry.coordinates : geometry.coordinates.flat(),
    );
    return rings.filter((ring) => ringContains(ring, [lng, lat])).length % 2 === 1;
  }
  const land = [
    [67, 179.5],
    [67, -177],
    [-80, 40],
    [23, 10],
    [-17.8, 178],
  ];
  const sea = [
    [67, 0],
    [-16.7, 80],
    [42, 51],
    [0, -25],
  ];
  for (const zoom of [0, 4, 9, 18]) {
    for (const point of [...land, ...sea])
      assert.equal(await isLand(...point, zoom), land.includes(point), `${point} at ${zoom}`);
  }
  assert.ok((await valuesIn(center, 2, "countries", "code")).includes("FR"));
  assert.ok((await valuesIn(center, 3, "towns", "name")).includes("Paris"));
});

test("a tile that the browser has is not sent again, and one off the map is refused", async () => {
  const { headers } = await backend.request("/v1/tiles/0/0/0");
  assert.equal((await backend.request("/v1/tiles/0/0/0", {}, { "if-none-match": headers.etag })).statusCode, 304);
  for (const [tile, name] of Object.entries({ "19/0/0": "z", "2/4/0": "x", "2/0/-1": "y", "2/a/0": "x" })) {
    const response = await backend.request(`/v1/tiles/${tile}`);
    assert.equal(response.statusCode, 400);
    assert.match(response.json().message, new RegExp(`Parameter "${name}"`));
  }
});
