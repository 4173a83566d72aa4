import { dice, referenceArea } from "../../../../test/sampleFields";
import { inspectMapFile } from "../../files/read/inspectMapFile";
import { FORMATS } from "../../files/write/formats";
import { createMeasurement } from "../../measurements/measurement";
import { metersBetween, pointAt } from "../geodesic";
import { kindOf, measureShape, outlineOf } from "../shape";

function randomPart(seed) {
  const roll = dice(seed);
  const [start, sweep] = [Math.floor(3600 * roll()) / 10, 1 + Math.floor(358 * roll())];
  const points = [{ lat: 160 * roll() - 80, lng: 358 * roll() - 179 }];
  const bearings = [start, Number(((start + sweep) % 360).toFixed(1))];
  return { kind: "circle", points, radiusM: Math.ceil(900 * roll()), bearings, sweep };
}

const PARTS = Array.from({ length: 12 }, (_, seed) =>
  createMeasurement({ ...randomPart(seed), id: "id", name: `Pivot ${seed}` }),
);
const read = async (file, fileName) =>
  (await inspectMapFile(new Uint8Array(Buffer.from(file)), { fileName, createId: () => "id" })).measurements;

test("a part circle measures its share of the circle and two radii, and its outline encloses that", () => {
  for (let seed = 0; seed < 50; seed++) {
    const { sweep, ...part } = randomPart(seed);
    const { areaM2, lengthM } = measureShape(part);
    expect(areaM2).toBeCloseTo((Math.PI * part.radiusM ** 2 * sweep) / 360, 5);
    expect(lengthM).toBeCloseTo(part.radiusM * (2 + (Math.PI * sweep) / 180), 7);
    expect(Math.abs(referenceArea({ points: outlineOf(part) }) / areaM2 - 1)).toBeLessThan(0.001);
    expect(metersBetween(outlineOf(part).at(-1), pointAt(part.points[0], part.bearings[1], part.radiusM))).toBeLessThan(
      1e-6,
    );
  }
});

test("an end's handle turns only that end, and never onto the other", () => {
  const part = { kind: "circle", points: [{ lat: 40, lng: 9 }], radiusM: 50, bearings: [0, 270] };
  const turned = (bearing) =>
    kindOf(part).moveHandle(part, { type: "bearing", index: 1 }, pointAt(part.points[0], bearing, 80));
  expect([turned(123.44), turned(359.99)]).toEqual([{ ...part, bearings: [0, 123.4] }, part]);
});

test.each(["geojson", "kml", "gpx", "csv", "zip"])("it comes back as one from %s", async (ending) => {
  const back = await read(await FORMATS[ending].write(PARTS, { title: "Farm" }), `farm.${ending}`);
  expect(back.map(({ kind, radiusM, bearings, attributes }) => [kind, radiusM, bearings, attributes])).toEqual(
    PARTS.map(({ radiusM, bearings }) => ["circle", radiusM, bearings, undefined]),
  );
});

test("one whose centre was cut off in another program comes back as an area", async () => {
  const file = JSON.parse(await FORMATS.geojson.write([PARTS[3]], {}));
  const { geometry } = file.features[0];
  geometry.coordinates[0] = geometry.coordinates[0].filter(([lng]) => lng !== PARTS[3].points[0].lng);
  expect((await read(JSON.stringify(file), "farm.geojson"))[0].kind).toBe("area");
});
