import fc from "fast-check";
import { gzipSync, strToU8, zipSync } from "fflate";
import { gpxDocument, kmlDocument, SAMPLE_REGISTRY_KML } from "../../../../test/sampleFiles";
import { sampleTrack } from "../../../../test/sampleMeasurements";
import strings from "../../../locales/en.json";
import { FileRefusal } from "../refusal";
import { inspectMapFile } from "./inspectMapFile";

const bytesOf = (content) => new Uint8Array(Buffer.from(content));
const read = (content, options) =>
  inspectMapFile(bytesOf(content), { fileName: "Farm.kml", createId: () => "id", ...options });
const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));

const CORNERS = [
  [8.5, 47.25],
  [8.501, 47.25],
  [8.501, 47.251],
];
const RING = [...CORNERS, CORNERS[0]];
const POINTS = CORNERS.map(([lng, lat]) => ({ lat, lng }));
const tuples = (within = ",", between = " ", ring = RING) => ring.map((pair) => pair.join(within)).join(between);
const polygon = (text = tuples()) =>
  `<Polygon><outerBoundaryIs><LinearRing><coordinates>${text}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
const placemark = (body = polygon(), name = "Große Wiese") => `<Placemark><name>${name}</name>${body}</Placemark>`;
const kml = (...body) => kmlDocument(placemark(...body));
const link = (href) => `<NetworkLink><Link><href>${href}</href></Link></NetworkLink>`;
const GEOMETRY = { type: "Polygon", coordinates: [RING] };
const feature = (geometry = GEOMETRY, properties = { name: "Große Wiese" }) => ({
  type: "Feature",
  properties,
  geometry,
});
const collection = (features, extra) => JSON.stringify({ type: "FeatureCollection", ...extra, features });
const withCrs = (name) => collection([feature()], { crs: { type: "name", properties: { name } } });
const gpxPoints = (tag, points = POINTS) =>
  points.map(({ lat, lng }) => `<${tag} lon="${lng}" lat='${lat}'/>`).join("");
const WKT = `"POLYGON ((${tuples(" ", ", ")}))"`;

test.each(
  Object.entries({
    KML: kml(),
    "a byte-order mark and blank lines": `\ufeff\r\n\r\n${kml()}`,
    "UTF-16": Buffer.from(`\ufeff${kml().replace("UTF-8", "UTF-16")}`, "utf16le"),
    "declared Latin-1": Buffer.from(kml().replace("UTF-8", "ISO-8859-1"), "latin1"),
    "no namespace or kml element": `<Document xsi:schemaLocation="x">${placemark()}</Document>`,
    "a prefix on every tag": kml().replace(/<(\/?)(?=\w)/g, "<$1kml:"),
    "spaces after commas": kml(polygon(tuples(", ", "\n\t"))),
    "spaces around commas, and altitudes": kml(polygon(`${tuples(" , ", " , 412 ")} , 412`)),
    "a comma after each tuple": kml(polygon(tuples(",", ", "))),
    "commas throughout": kml(polygon(`${tuples(",", ",0,")},0`)),
    "a ring left open": kml(polygon(tuples(",", " ", CORNERS))),
    "CDATA and a comment": kml(`<!-- <Point> -->${polygon(`<![CDATA[${tuples()}]]>`)}`, "<![CDATA[ Große Wiese ]]>"),
    "character references": kml(polygon(), "Gro&#223;e&#x20;Wiese"),
    "bare HTML in a description": kml(`<description>Wet<br>in spring & fall<br/></description>${polygon()}`),
    "an author's name beside its own": kml(
      `<atom:author><atom:name>Jo</atom:name></atom:author><Snippet/>${polygon()}`,
    ),
    "a placemark type of its own": kmlDocument(
      `<Schema name="Flächen" parent="Placemark"/>${placemark().replaceAll("Placemark", "Flächen")}`,
    ),
    KMZ: zipOf({ "files/photo.jpg": "x", "doc.kml": kml(), "__MACOSX/._doc.kml": "\0" }),
    "a KMZ that links inside itself, in a circle": zipOf({
      "doc.kml": kmlDocument(link("./Layers\\my%20farm.kml")),
      "layers/my farm.kml": kmlDocument(placemark() + link("../doc.kml")),
    }),
    "GeoJSON in a zip, beside other files": zipOf({
      "a/fields.json": collection([feature()]),
      "meta.json": "{}",
      "readme.txt": "Hello",
      "codes.csv": "code,crop\n1,oats",
    }),
    "gzipped KML": gzipSync(strToU8(kml())),
    "a KMZ in a zip": zipSync({ "farm.kmz": zipOf({ "doc.kml": kml() }) }),
    "a bare NaN": collection([feature(GEOMETRY, { name: "Große Wiese", yield: 1 })]).replace(
      '"yield":1',
      '"yield": NaN',
    ),
    GeoJSON: collection([feature()]),
    "a lone feature": JSON.stringify(feature(), null, 2),
    "an array of features": JSON.stringify([feature()]),
    "a crs in degrees": withCrs("urn:ogc:def:crs:EPSG:6.6:4258"),
    "a crs of CRS84": withCrs("urn:ogc:def:crs:OGC:1.3:CRS84"),
    "a newer national crs": withCrs("http://www.opengis.net/def/crs/EPSG/0/6668"),
    "numbers as text, and NAME": collection([
      feature({ ...GEOMETRY, coordinates: [RING.map((pair) => [...pair.map(String), 400])] }, { NAME: "Große Wiese" }),
    ]),
    CSV: `WKT,name\n${WKT},Große Wiese\n`,
    "a CSV with a title, semicolons and empty rows": `Fields 2025\r\n\r\nName; wkt\r\n;\r\nGroße Wiese;${WKT}\r\n\r\n`,
  }),
)("%s gives the same field", async (_title, content) => {
  const { measurements, skipped, trimmed } = await read(content);
  expect(measurements).toMatchObject([{ kind: "area", name: "Große Wiese", points: POINTS }]);
  expect([skipped, trimmed]).toEqual([[], {}]);
});

test("a CSV whose rows end in different ways gives every row", async () => {
  const { measurements } = await read(`name,WKT,crop\r\nA,${WKT},oats\nB,${WKT},rye\rC,${WKT},hay\r\n`);
  expect(measurements.map(({ name }) => name)).toEqual(["A", "B", "C"]);
});

test.each(
  Object.entries({
    "a GPX route": `<gpx><metadata><name>No</name></metadata><rte><name>Walk</name>${gpxPoints("rtept")}</rte></gpx>`,
    "a Garmin track": `<gpx><trk><name>Walk</name><extensions><gpxx:TrackExtension><gpxx:DisplayColor>Red</gpxx:DisplayColor>
      </gpxx:TrackExtension><ogr:Länge>3</ogr:Länge></extensions><link><text>x</text></link><trkseg/><trkseg>
      ${gpxPoints("trkpt").replaceAll("/>", "><name>No</name><extensions><hr>90</hr></extensions></trkpt>")}</trkseg></trk></gpx>`,
    "decimal commas in GPX": `<gpx><trk><name>Walk</name>${gpxPoints("trkpt").replaceAll(".", ",")}</trk></gpx>`,
    "a gx:Track with a gap": kml(
      `<gx:MultiTrack><gx:Track><gx:coord/><gx:coord>${tuples(" ", " 5</gx:coord><gx:coord>", CORNERS)}</gx:coord></gx:Track></gx:MultiTrack>`,
      "Walk",
    ),
  }),
)("%s gives the same path", async (_title, content) => {
  const { measurements, skipped } = await read(content);
  expect(measurements).toMatchObject([{ kind: "distance", name: "Walk", notes: "", points: POINTS, areaM2: null }]);
  expect(skipped).toEqual([]);
});

test("each part is one measurement, in file order, and unnamed ones are named after the file", async () => {
  const line = { type: "MultiLineString", coordinates: [CORNERS, CORNERS] };
  const mixed = { type: "GeometryCollection", geometries: [{ type: "MultiPolygon", coordinates: [[RING]] }, line] };
  const lines = [feature(mixed, null), feature()].map((record) => `\x1e${JSON.stringify(record)}\n`);
  const { measurements } = await read(lines.join(""));
  expect(measurements.map(({ kind, name }) => `${kind} ${name}`)).toEqual([
    "area Farm 1",
    "distance Farm 1",
    "distance Farm 1",
    "area Große Wiese",
  ]);
});

test("a linked file in a KMZ is read where its link stands", async () => {
  const root = kmlDocument(placemark(polygon(), "A") + link("b.kml") + placemark(polygon(), "C") + link("gone.kml"));
  const { measurements, skipped } = await read(zipOf({ "b.kml": kml(polygon(), "B"), "doc.kml": root }));
  expect(measurements.map(({ name }) => name)).toEqual(["A", "B", "C"]);
  expect(skipped).toEqual([{ name: "gone.kml", reason: "link" }]);
});

test("a registry's attributes stay as fields, also from a table in its description", async () => {
  const table = "<style>td{}</style><table>\n<tr>\n<td>Crop</td>\n<td>Oats &amp; rye</td></tr></table>";
  const data = '<ExtendedData><Data name="AREA"><value>397415.979999999981374</value></Data></ExtendedData>';
  const { measurements } = await read(kml(`<description><![CDATA[${table}]]></description>${data}${polygon()}`));
  expect(measurements[0]).toMatchObject({
    notes: "",
    attributes: [
      ["AREA", "397415.98"],
      ["Crop", "Oats & rye"],
    ],
  });
});

test("all that is left out is accounted for", async () => {
  const point = "<Point><coordinates>8,47</coordinates></Point>";
  const flatHole = "<innerBoundaryIs><LinearRing><coordinates>8,47 8,47</coordinates></LinearRing></innerBoundaryIs>";
  const { measurements, skipped, trimmed } = await read(
    kmlDocument(
      [
        placemark(`<MultiGeometry>${point}${polygon().replace("</Polygon>", `${flatHole}</Polygon>`)}</MultiGeometry>`),
        placemark(polygon(), "x".repeat(61)),
        placemark(point, "Gate"),
        placemark("", "Memo"),
        placemark(polygon("8,47 9,47 8,47"), "Sliver"),
        placemark(polygon("8,5,47,25 8,6,47,25 8,6,47,26"), "Commas"),
        placemark(polygon("8,47 9,47 9,4B"), "Typo"),
        placemark(polygon("500000,5200000 500100,5200000 500100,5200100"), "Metres"),
        "<GroundOverlay><Icon><href>scan.png</href></Icon></GroundOverlay>",
      ].join(""),
    ),
  );
  expect(measurements).toHaveLength(2);
  expect(Object.fromEntries(skipped.map(({ name, reason }) => [name, reason]))).toEqual({
    Gate: "point",
    Memo: "noGeometry",
    Sliver: "tooFewPoints",
    Commas: "unreadable",
    Typo: "unreadable",
    Metres: "projected",
  });
  expect(trimmed).toEqual({ markers: 1, holes: 1, texts: 1, overlays: 1 });
  const reasons = [...skipped.map(({ reason }) => reason), ...Object.keys(trimmed)];
  expect(Object.keys(strings.files.skipped)).toEqual(expect.arrayContaining(reasons));
});

test("a closed line is a distance, or on request an area", async () => {
  const content = collection([feature({ type: "LineString", coordinates: RING })]);
  expect(await read(content)).toMatchObject({ hasLoops: true, measurements: [{ kind: "distance" }] });
  const { measurements } = await read(content, { linesAsAreas: true });
  expect(measurements).toMatchObject([{ kind: "area", points: POINTS }]);
});

test("an outline that crosses itself is kept, with a warning", async () => {
  const { measurements } = await read(kml(polygon("8,47 8.01,47.01 8.01,47 8,47.01")));
  expect(measurements[0].problems).toEqual(["crossing"]);
});

const TINY_LINE = "<LineString><coordinates>1,1 1,2</coordinates></LineString>";
const lineOf = (count) => kml(`<LineString><coordinates>${"8.5,47.25 ".repeat(count)}</coordinates></LineString>`);
const withRing = (ring) => collection([feature({ type: "Polygon", coordinates: [ring] })]);

/** A zip of 26 MB of spaces whose directory claims `declared` bytes. */
function bomb(declared) {
  const bytes = zipSync({ "doc.kml": new Uint8Array(26 * 2 ** 20).fill(32) }, { level: 1 });
  const directory = Buffer.from(bytes).lastIndexOf("PK\x01\x02");
  if (declared) new DataView(bytes.buffer).setUint32(directory + 24, declared, true);
  return bytes;
}

test.each([
  ["empty", "a blank file", () => " \n"],
  ["unknownFormat", "a letter", () => "Dear neighbour"],
  ["unknownFormat", "a zip of other things", () => zipOf({ "a.doc": "x", "b.json": '{"type":"invoice"}' })],
  ["tooDeep", "a deeply nested type", () => `{"type":${"[".repeat(1e5)}${"]".repeat(1e5)}}`],
  ["tooDeep", "deeply nested folders", () => kmlDocument("<Folder>".repeat(300))],
  ["tooManyShapes", "a placemark of tiny lines", () => zipOf({ "doc.kml": kml(TINY_LINE.repeat(50_001)) })],
  [
    "tooManyShapes",
    "a feature of tiny lines",
    () => collection([feature({ type: "MultiLineString", coordinates: Array(50_001).fill([]) })]),
  ],
  ["tooLarge", "a gzip over 25 MB unpacked", () => gzipSync(new Uint8Array(26 * 2 ** 20), { level: 1 })],
  ["damaged", "a gzip cut short", () => gzipSync(strToU8(kml())).slice(0, -30)],
  ["isBackup", "a backup", () => '{"format":"map-explorer-backup"}'],
  ["damaged", "KML cut short", () => SAMPLE_REGISTRY_KML.slice(0, 3000)],
  ["damaged", "a missing end tag", () => SAMPLE_REGISTRY_KML.replace("</Polygon>", "")],
  ["damaged", "a missing end of coordinates", () => SAMPLE_REGISTRY_KML.replace("</coordinates>", "")],
  ["damaged", "a missing end of a name", () => SAMPLE_REGISTRY_KML.replace("12/3</name>", "12/3")],
  ["damaged", "JSON cut short", () => collection([feature()]).slice(0, -5)],
  ["damaged", "a KMZ cut short", () => zipOf({ "doc.kml": kml() }).slice(0, -30)],
  ["damaged", "a zip that understates its size", () => bomb(1000)],
  ["encoding", "Latin-1 that claims to be UTF-8", () => Buffer.from(kml(), "latin1")],
  ["outsideGrid", "degrees under a projected crs", () => withCrs("EPSG:3857")],
  ["projectedSystem", "an unknown crs", () => withCrs("EPSG:99999")],
  ["projected", "metres", () => withRing(RING.map(([x, y]) => [x * 1e5, y * 1e5]))],
  ["swapped", "swapped axes", () => withRing(RING.map(([x, y]) => [y, x + 120]))],
  ["unreadable", "a word for a coordinate", () => withRing([...CORNERS, [8.5, "north"]])],
  ["onlyPoints", "waypoints", () => `<gpx>${gpxPoints("wpt")}</gpx>`],
  ["onlyLinks", "a network link", () => kmlDocument(link("http://127.0.0.1/live.kml"))],
  ["noShapes", "no features", () => collection([])],
  ["tooManyPoints", "50,001 points", () => lineOf(50_001)],
  ["tooLarge", "a file over 25 MB", () => new Uint8Array(25 * 2 ** 20 + 1)],
  ["tooLarge", "a zip over 25 MB unzipped", () => bomb()],
])("the cause is %s for %s", async (reason, _title, make) => {
  await expect(read(make())).rejects.toMatchObject({ reason });
  expect(strings.files.refused).toHaveProperty(reason);
});

test.each([
  ["PDF", "%PDF-1.7"],
  ["GML", "<wfs:FeatureCollection/>"],
  ["Garmin TCX", "<TrainingCenterDatabase/>"],
  ["Esri JSON", '{"geometryType":"esriGeometryPolygon","features":[]}'],
  ["GeoPackage", `SQLite format 3${"\0".repeat(53)}GPKG`],
  ["AutoCAD DXF", "  0\r\nSECTION\r\n  2\r\nHEADER"],
  ["OpenDocument", zipOf({ "content.xml": "<x/>" })],
])("a refusal names %s", async (format, content) => {
  await expect(read(content)).rejects.toMatchObject({ reason: "otherFormat", details: { format } });
});

test("a shape of exactly 50,000 points keeps them all", async () => {
  expect((await read(lineOf(50_000))).measurements[0].points).toHaveLength(50_000);
});

test("a long read pauses, reports rising progress, and can be stopped", async () => {
  const content = gpxDocument([{ name: "Hike", points: sampleTrack(3000) }]);
  let now = Date.now();
  const clock = jest.spyOn(Date, "now").mockImplementation(() => (now += 40));
  const shares = [];
  await read(zipOf({ "hike.gpx": content }), { onProgress: (share) => shares.push(share) });
  const controller = new AbortController();
  const stopped = read(content, { signal: controller.signal, onProgress: () => controller.abort() });
  await expect(stopped).rejects.toThrow("cancelled");
  clock.mockRestore();
  expect(new Set(shares).size).toBeGreaterThan(10);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeLessThanOrEqual(1);
});

test("any damage to a file gives measurements or a refusal, never a crash", async () => {
  const samples = [
    kmlDocument(placemark() + link("a.kml") + placemark("<gx:Track><gx:coord>8 47</gx:coord></gx:Track>")),
    collection([feature(), feature({ type: "MultiLineString", coordinates: [CORNERS] })]),
    gpxDocument([{ name: "Hike", points: POINTS }]),
    `WKT,name\n${WKT},A\n`,
    zipOf({ "doc.kml": kml() }),
    gzipSync(strToU8(kml())),
    "plot,corner,x,y\nA,1,8.5,47.25\nA,2,8.501,47.25\nA,3,8.501,47.251\n\nB,1,8,47\nB,2,8.1,47\nB,3,8,47.1",
  ].map((sample) => Buffer.from(sample));
  const insert = fc.constantFrom("", "null", "<", ">", '"', "[", "1e999", "<Placemark>", "<trk>", "<Polygon/>", "\0");
  const property = fc.asyncProperty(
    fc.constantFrom(...samples),
    fc.nat(),
    fc.nat(40),
    insert,
    (sample, at, cut, text) => {
      const start = at % sample.length;
      return read(Buffer.concat([sample.subarray(0, start), Buffer.from(text), sample.subarray(start + cut)])).then(
        ({ measurements }) => measurements.every(({ lengthM }) => lengthM >= 0),
        (error) => error instanceof FileRefusal || Promise.reject(error),
      );
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 2000 });
});
