import { SAMPLE_ORIGIN, squareAt } from "../../../../../test/sampleMeasurements";
import { findSavedCopies } from "../../../measurements/copies";
import { FORMATS } from "../../write/formats";
import { inspectMapFile } from "../inspectMapFile";

const read = (text, options) =>
  inspectMapFile(new Uint8Array(Buffer.from(text)), { fileName: "Farm.json", createId: (place) => place, ...options });
const square = (sideM) => [
  squareAt({ ...SAMPLE_ORIGIN, lat: 42 + sideM / 1e3 }, sideM).map(({ lat, lng }) => [lng, lat]),
];
const SIDES = [100, 200, 300];

/** Squares of 1, 4 and 9 ha, with the properties that `describe(hectares)` gives. */
const parcels = (describe, extra = () => ({})) =>
  JSON.stringify({
    features: SIDES.map((sideM) => ({
      ...extra(sideM),
      properties: describe((sideM / 100) ** 2),
      geometry: { type: "Polygon", coordinates: square(sideM) },
    })),
  });

test.each([
  ["AREA", (ha) => ({ AREA: ha * 1e4, PERIMETER: 400 })],
  ["FLAECHE", (ha) => ({ Shape_Area: ha * 22_000, FLAECHE: `${ha},0000` })],
  ["GIS_Acres", (ha) => ({ year: 2026, GIS_Acres: ha / 0.40468564 })],
  ["contenance", (ha) => ({ contenance: `${ha * 10}.000` })],
  ["area_m2", (ha) => ({ area_m2: `${ha * 10},000` })],
  ["size", (ha) => ({ size: ha === 4 ? "40 000 m²" : `${ha} ha` })],
  ["SUP_DECL", (ha) => ({ AREA: ha * 1.001, SUP_DECL: ha * 100 })],
  ["Area (guntha)", (ha) => ({ "Area (guntha)": (ha * 1e4) / 101.17141056 })],
  ["площадь, соток", (ha) => ({ "площадь, соток": ha * 100 })],
  ["area_bigha", (ha) => ({ area_bigha: (ha * 1e4) / 1337.803776 })],
  ["GISACRES", (ha) => ({ GISACRES: (ha * 1e4) / 4046.8564 })],
  ["area", (ha) => ({ area: `${(ha * 1e4) / 48_400} alqueires` })],
  ["contenance", (ha) => ({ contenance: `${ha - 1} ha 99 a 100 ca` })],
  ["K3", (ha) => ({ K2: 7, K3: ha })],
])("the declared area is found under %s, in its unit", async (key, describe) => {
  const { measurements, areaColumn } = await read(parcels(describe));
  expect(areaColumn).toBe(key);
  expect(measurements.map(({ declaredAreaM2 }) => Math.round(declaredAreaM2))).toEqual([10_000, 40_000, 90_000]);
});

test("no other figure passes for a declared area, and the user's choice holds", async () => {
  const text = parcels((ha) => ({ crop: 115, Shape_Area: ha * 1.1e-6, yield: 2 + ha / 10 }));
  expect((await read(text)).areaColumn).toBeNull();
  const chosen = await read(
    parcels((ha) => ({ AREA: ha })),
    { areaColumn: null },
  );
  expect(chosen.measurements[0].declaredAreaM2).toBeUndefined();
});

test("a name is guessed from a telling column, or chosen", async () => {
  const text = parcels((ha) => ({ OBJECTID: ha, crop: "oats", owner: `Ada ${ha}`, PARCEL_NO: `17-20${ha}` }));
  const namesWith = async (options) => (await read(text, options)).measurements.map(({ name }) => name);
  expect(await namesWith({})).toEqual(["17-201", "17-204", "17-209"]);
  expect(await namesWith({ nameColumn: "owner" })).toEqual(["Ada 1", "Ada 4", "Ada 9"]);
  expect(await namesWith({ nameColumn: null })).toEqual(["Farm 1", "Farm 2", "Farm 3"]);
});

test("attributes stay whole, with the feature's own id", async () => {
  const text = parcels(
    () => ({ deed: "x".repeat(3000), crops: ["oats"], stroke: "#f00" }),
    (sideM) => ({ id: `75101000AB0${sideM}` }),
  );
  const { measurements, trimmed } = await read(text);
  expect(measurements[0]).toMatchObject({
    name: "75101000AB0100",
    notes: "",
    attributes: [
      ["deed", "x".repeat(3000)],
      ["crops", '["oats"]'],
      ["id", "75101000AB0100"],
    ],
  });
  expect(trimmed).toEqual({});
});

test("the parts of a parcel are numbered, and its declared area is that of all", async () => {
  const geometry = { type: "MultiPolygon", coordinates: [square(100), square(200)] };
  const { measurements } = await read(JSON.stringify({ type: "Feature", properties: { area: 5 }, geometry }));
  expect(measurements).toMatchObject([
    { declaredAreaM2: 50_000, part: { number: 1, count: 2, otherPartsM2: expect.closeTo(40_000, -1) } },
    { declaredAreaM2: 50_000, part: { number: 2, count: 2, otherPartsM2: expect.closeTo(10_000, -1) } },
  ]);
});

test.each(["kml", "geojson", "gpx", "csv"])("saved shapes are known again in their own %s", async (extension) => {
  const { measurements } = await read(parcels(() => ({})));
  const again = (await read(FORMATS[extension].write([...measurements, measurements[0]]))).measurements;
  expect([...findSavedCopies(again, measurements.slice(0, 2))]).toEqual([again[0].id, again[1].id]);
});
