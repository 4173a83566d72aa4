import fc from "fast-check";
import { SAMPLE_ORIGIN, squareAt } from "../../../../../test/sampleMeasurements";
import { pointAt } from "../../../geo/geodesic";
import { inspectMapFile } from "../inspectMapFile";

const read = (text, options) =>
  inspectMapFile(new Uint8Array(Buffer.from(text)), { fileName: "Farm", createId: (place) => place, ...options });
const at = (east, north) => pointAt(pointAt(SAMPLE_ORIGIN, 90, east), 0, north);
const path = (text) => text.split(" ").map((pair) => at(...pair.split(",").map(Number)));
const tags = (tag, points) => points.map(({ lat, lng }) => `<${tag} lat="${lat}" lon="${lng}"/>`).join("");
const track = (...segments) =>
  `<gpx><trk>${segments.map((points) => `<trkseg>${tags("trkpt", points)}</trkseg>`).join("")}</trk></gpx>`;
const positions = (points) => points.map(({ lat, lng }) => [lng, lat]);
const geoJson = (type, coordinates, properties) =>
  JSON.stringify({ type: "Feature", properties, geometry: { type, coordinates } });
const sizes = ({ measurements }) =>
  measurements.map(({ kind, areaM2, lengthM }) => `${kind} ${Math.round((areaM2 ?? lengthM) / 10) * 10}`);

test("points with no fix are dropped and counted, wherever they fall in a track", async () => {
  const noFix = fc.constantFrom([0, 0], ["", ""], ["NaN", "NaN"], [180, 180], [90, 180], [0, 1.52], [-999, -999]);
  const property = fc.asyncProperty(fc.array(fc.tuple(fc.nat(4), noFix), { minLength: 1 }), async (faults) => {
    const points = path("0,0 100,0 100,100 300,100");
    for (const [place, [lat, lng]] of faults) points.splice(place, 0, { lat, lng });
    const found = await read(track(points));
    expect([sizes(found), found.trimmed]).toEqual([["distance 400"], { blankPoints: faults.length }]);
  });
  await fc.assert(property, { seed: 5, numRuns: 200 });
});

test.each([
  ["GeoJSON", (ring) => geoJson("Polygon", [[ring[0], [0, 0], ring[1], null, ring[2], [null, null], ring[3]]])],
  [
    "KML",
    ([a, b, c, d]) =>
      `<Placemark><Polygon><coordinates>${a} 0,0,0 ${b} ,, ${c} nan,nan ${d}</coordinates></Polygon></Placemark>`,
  ],
  ["WKT", (ring) => `"POLYGON ((0 0,${ring.map(([x, y]) => `${x} ${y} 0`)},undefined NaN,))"`],
])("blank corners in %s leave the shape whole", async (_format, write) => {
  const found = await read(write(positions(squareAt(SAMPLE_ORIGIN, 100))));
  expect([sizes(found), found.trimmed]).toEqual([["area 10000"], { blankPoints: 3 }]);
});

test.each([
  [
    "a plot",
    geoJson("Polygon", [
      [
        [0, 0],
        [0.001, 0],
        [0.001, 0.001],
        [0, 0.001],
      ],
    ]),
  ],
  [
    "a region",
    geoJson("Polygon", [
      [
        [0, 0],
        [10, 0],
        [10, 10],
        [0, 10],
      ],
    ]),
  ],
  ["a track over the prime meridian", track([-0.01, 0, 0.01, 0.02].map((lng) => ({ lat: 51.5, lng })))],
  ["a track over the date line", track([179.98, 179.99, -180, -179.99].map((lng) => ({ lat: -17, lng })))],
])("%s keeps a corner that is really there", async (_title, text) => {
  expect((await read(text)).measurements[0].points).toHaveLength(4);
});

test("a Garmin route follows the road between its points", async () => {
  const [{ lat, lng }, ...road] = path("0,0 0,100 100,100");
  const first = `<rtept lat="${lat}" lon="${lng}"><extensions><x:RoutePointExtension>${tags("x:rpt", road)}</x:RoutePointExtension></extensions></rtept>`;
  expect(sizes(await read(`<gpx><rte>${first}${tags("rtept", [at(100, 0)])}</rte></gpx>`))).toEqual(["distance 300"]);
});

test.each([
  ["a gap at the end", ["0,0 100,0 100,100 0,100 0,8"], ["area 10000"]],
  ["a side left out", ["0,0 100,0 100,100 0,100"], ["area 10000"]],
  ["a pause", ["0,0 100,0 100,30", "100,45 100,100", "100,100 0,100 0,0"], ["area 10000"]],
  ["two goes from one gate", ["0,0 100,0 100,100", "0,0 0,100 100,100"], ["area 10000"]],
  ["a second start on the first side", ["0,0 50,0 100,0 100,100 0,100 0,0 50,0"], ["area 10000"]],
  [
    "two fields in one track",
    ["0,0 100,0 100,100 0,100 0,5", "200,0 250,0 250,50 200,50"],
    ["area 10000", "area 2500"],
  ],
  [
    "a field and a straight fence",
    ["0,0 100,0 100,100 0,100 0,0", "0,0 0,-100 0,-200"],
    ["area 10000", "distance 200"],
  ],
])("a walk with %s is measured as the area that it goes round", async (_title, segments, expected) => {
  const text = track(...segments.map(path));
  const asLines = await read(text);
  expect([asLines.hasLoops, asLines.measurements.length]).toEqual([true, segments.length]);
  expect(sizes(await read(text, { linesAsAreas: true }))).toEqual(expected);
});

test("a polygon's rings give the same ground in any order and winding", async () => {
  const rings = [
    "0,0 100,0 100,100 0,100",
    "10,10 30,10 30,30 10,30",
    "50,50 60,50 60,60 50,60",
    "200,0 250,0 250,50 200,50",
    "210,10 220,10 220,20 210,20",
  ];
  const order = fc.shuffledSubarray(rings, { minLength: rings.length });
  const property = fc.asyncProperty(order, fc.nat(31), async (texts, flips) => {
    const coordinates = texts.map((text, index) => positions(flips & (1 << index) ? path(text).reverse() : path(text)));
    expect(sizes(await read(geoJson("Polygon", coordinates))).sort()).toEqual(["area 2400", "area 9500"]);
  });
  await fc.assert(property, { seed: 6, numRuns: 60 });
});

test.each([
  [{ radius: 400 }, 400],
  [{ Radius: "0,4 km" }, 400],
  [{ radius_ft: 1000 }, 304.8],
  [{ radius: 1, radius_units: "miles" }, 1609.344],
])("a point with %j is a circle", async (properties, radiusM) => {
  const { measurements } = await read(geoJson("Point", [-101.2, 38.1], properties));
  expect(measurements).toMatchObject([{ kind: "circle", points: [{ lat: 38.1, lng: -101.2 }], radiusM }]);
});

test.each([{ radius: 0 }, { radius: "12 px" }, { radius: 10, shape: "CircleMarker" }])(
  "a point with %j is none",
  async (properties) => {
    await expect(read(geoJson("Point", [-101.2, 38.1], properties))).rejects.toMatchObject({ reason: "onlyPoints" });
  },
);
