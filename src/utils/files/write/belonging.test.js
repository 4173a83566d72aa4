import { SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../../../../test/sampleMeasurements";
import { pointAt } from "../../geo/geodesic";
import { inspectMapFile } from "../read/inspectMapFile";
import { FORMATS } from "./formats";

const read = (content, options) =>
  inspectMapFile(new Uint8Array(Buffer.from(content)), { fileName: "farm", createId: String, ...options });
const fieldAt = (name, eastM, fields) =>
  sampleMeasurement({ name, points: squareAt(pointAt(SAMPLE_ORIGIN, 90, eastM), 100), ...fields });

const SHAPES = [
  {
    ...fieldAt("North, behind the Schwarzwälder farm (let until 2027)", 0, { color: "#84CC16" }),
    group: "=Müller & <Söhne>",
  },
  { ...fieldAt("South", 200, { color: "#3B82F6" }), group: "=Müller & <Söhne>" },
  fieldAt("Loose", 400, { color: "#EF4444", attributes: [["Group", "B7"]] }),
];
const POINTS = [
  { name: "Gate", lat: 42.5004, lng: 1.5201, group: "北農場" },
  { name: "Well", lat: 42.5006, lng: 1.5207 },
];
const belongingOf = (records) => records.map(({ name, group, color }) => [name, group, color]);
const WITH_POINTS = ["geojson", "kml", "gpx", "csv", "zip"];

test.each([...WITH_POINTS, "corners.csv"])("groups and colours come back from %s", async (ending) => {
  const { measurements } = await read(await FORMATS[ending].write(SHAPES, { points: POINTS }));
  expect(belongingOf(measurements)).toEqual(belongingOf(SHAPES));
});

test.each(WITH_POINTS)("points come back from %s with their group, with shapes or alone", async (ending) => {
  for (const shapes of [SHAPES, []]) {
    const { points } = await read(await FORMATS[ending].write(shapes, { points: POINTS }), { acceptsPoints: true });
    // KML lists them folder by folder.
    points.sort((a, b) => a.name.localeCompare(b.name));
    expect(points).toMatchObject(POINTS.map((point) => ({ group: undefined, ...point, isOwn: true })));
  }
});

test.each(WITH_POINTS)("a typed declared area comes back from %s, and outranks an imported column", async (ending) => {
  const shapes = [
    fieldAt("Typed", 0, { declaredAreaM2: 25_000.5 }),
    fieldAt("Corrected", 200, { declaredAreaM2: 10_400, attributes: [["area_ha", "1.01"]] }),
    fieldAt("None", 400),
  ];
  const { measurements } = await read(await FORMATS[ending].write(shapes, {}));
  expect(measurements.map(({ declaredAreaM2 }) => declaredAreaM2)).toEqual([25_000.5, 10_400, undefined]);
  expect(measurements[0].attributes).toBeUndefined();
});

test("another program's points are read, and its group column stays an attribute", async () => {
  const feature = (name, geometry) => ({ type: "Feature", properties: { name, group: "7" }, geometry });
  const features = [
    feature("Wells", {
      type: "MultiPoint",
      coordinates: [
        [1, 2],
        [3, 4],
      ],
    }),
    feature("Blank", { type: "Point", coordinates: [] }),
  ];
  const found = await read(JSON.stringify({ type: "FeatureCollection", features }), { acceptsPoints: true });
  const shared = { name: "Wells", attributes: [["group", "7"]], isOwn: false };
  expect(found.points).toEqual([
    { ...shared, lng: 1, lat: 2 },
    { ...shared, lng: 3, lat: 4 },
  ]);
  expect(found.skipped).toContainEqual({ name: "Blank", reason: "unreadable" });
});
