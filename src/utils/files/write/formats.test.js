import fc from "fast-check";
import Papa from "papaparse";
import { SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../../../../test/sampleMeasurements";
import { pointAt } from "../../geo/geodesic";
import { tidyName } from "../../measurements/names";
import { safeFileName } from "../fileName";
import { inspectMapFile } from "../read/inspectMapFile";
import { FORMATS } from "./formats";

const readBack = async (text) =>
  (await inspectMapFile(new Uint8Array(Buffer.from(text)), { fileName: "x", createId: () => "id" })).measurements;

const AWKWARD = [
  "<b>",
  "&amp;",
  "]]>",
  '"',
  "'",
  ",",
  ";",
  "\n",
  "\r\n",
  "=1+1",
  "@",
  "12/3",
  "畑",
  "🌾",
  " ",
  "a",
  "wkt",
];
const text = fc.array(fc.constantFrom(...AWKWARD), { maxLength: 8 }).map((pieces) => pieces.join("").trim());
const degrees = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);
const center = fc.record({ lat: degrees(89), lng: degrees(180) });

const ringAround = (middle, radii, sizeM, turn) =>
  radii.map((radius, step) => pointAt(middle, (turn * 360 * step) / radii.length, (radius * sizeM) / 100));

const shape = fc
  .tuple(
    fc.constantFrom("area", "distance", "circle"),
    center,
    fc.array(fc.integer({ min: 50, max: 100 }), { minLength: 3, maxLength: 20 }),
    fc.constantFrom(3.3, 400, 90_000),
    fc.constantFrom(1, -1),
    fc.nat(2),
  )
  .map(([kind, middle, radii, sizeM, turn, holeCount]) => ({
    kind,
    radiusM: sizeM,
    points: kind === "circle" ? [middle] : ringAround(middle, radii, sizeM, turn),
    holes: [0, 180]
      .slice(0, holeCount)
      .map((way) => ringAround(pointAt(middle, way, sizeM / 10), radii, sizeM / 20, 1)),
  }));

const measurement = fc
  .tuple(shape, text.filter(tidyName), text, text.filter(Boolean))
  .map(([geometry, name, notes, crop]) =>
    sampleMeasurement({
      ...geometry,
      name,
      notes,
      attributes: [
        ['Crop "2026" <a>', crop],
        ["Lot", "007"],
      ],
    }),
  );

// A ring is the same ring in either direction.
const isSameRing = (a, b) =>
  [b, [b[0], ...b.slice(1).reverse()]].some((way) => JSON.stringify(way) === JSON.stringify(a));

const WHOLE_FORMATS = ["kml", "geojson", "gpx", "csv"];

test.each(WHOLE_FORMATS)("any measurements survive export as %s and import", async (extension) => {
  const property = fc.asyncProperty(fc.array(measurement, { minLength: 1, maxLength: 4 }), async (originals) => {
    const copies = await readBack(FORMATS[extension].write(originals));
    expect(copies).toHaveLength(originals.length);
    originals.forEach(({ name, notes, kind, radiusM, points, holes = [], areaM2, lengthM }, index) => {
      const copy = copies[index];
      expect(copy.attributes).toEqual(originals[index].attributes);
      expect(copy).toMatchObject({ name, notes, kind, radiusM, ...(kind !== "area" && { points }) });
      const rings = [copy.points, ...(copy.holes ?? [])];
      expect([points, ...holes].map((ring, at) => isSameRing(rings[at], ring))).toEqual(rings.map(() => true));
      expect(copy.lengthM / lengthM).toBeCloseTo(1, 8);
      if (areaM2) expect(copy.areaM2 / areaM2).toBeCloseTo(1, 6);
    });
  });
  await fc.assert(property, { seed: 4, numRuns: 120 });
});

test("an exported circle that another program reshaped comes back as its new outline", async () => {
  const file = JSON.parse(FORMATS.geojson.write([sampleMeasurement({ kind: "circle", radiusM: 50 })]));
  file.features[0].geometry.coordinates[0][5][1] += 0.001;
  expect(await readBack(JSON.stringify(file))).toMatchObject([{ kind: "area", radiusM: null }]);
});

test("GeoJSON outlines run counterclockwise, and holes clockwise", () => {
  const counterclockwise = squareAt(SAMPLE_ORIGIN, 100);
  const points = [counterclockwise[0], ...counterclockwise.slice(1).reverse()];
  const file = JSON.parse(FORMATS.geojson.write([sampleMeasurement({ points, holes: [counterclockwise] })]));
  const [outline, hole] = file.features[0].geometry.coordinates.map(([, [lng, lat]]) => ({ lat, lng }));
  expect([outline, hole]).toEqual([counterclockwise[1], counterclockwise[3]]);
});

test.each(["=SUM(A1)", "+49 30", "-x", "@me", "007", "12/3", "1e5"])("%s stays text in a spreadsheet", (name) => {
  const { data } = Papa.parse(FORMATS.csv.write([sampleMeasurement({ name, notes: ` ${name}` })]), { header: true });
  expect(data[0]).toMatchObject({ name: `'${name}`, notes: `' ${name}`, kind: "area" });
});

test("notes are no markup to a KML viewer, and XML gets no control characters or exponents", () => {
  const points = squareAt({ lat: 1e-9, lng: 0 }, 10);
  const measurements = [sampleMeasurement({ name: "A\x07", notes: "<script>", points })];
  expect(FORMATS.kml.write(measurements)).toContain(
    "<name>A</name>\n<description>&amp;lt;script&amp;gt;</description>",
  );
  expect(FORMATS.gpx.write(measurements)).not.toMatch(/\de-/);
});

test.each([
  ["../../Parcel 12/3", "Parcel 12-3.kml"],
  ["作草部町 194-1", "作草部町 194-1.kml"],
  ["?*.", "map-explorer.kml"],
])("the name %s is shared as %s", (name, fileName) => expect(safeFileName(name, "kml")).toBe(fileName));
