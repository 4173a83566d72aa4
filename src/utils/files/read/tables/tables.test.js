import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import strings from "../../../../locales/en.json";
import { inspectMapFile } from "../inspectMapFile";
import { readFeatures } from "../readFeatures";

const bytesOf = (content) => new Uint8Array(Buffer.from(content));
const read = (content) => inspectMapFile(bytesOf(content), { fileName: "Farm.csv", createId: (place) => place });
const sizesOf = async (content) => (await read(content)).measurements.map(({ areaM2 }) => Math.round(areaM2));

// Areas by GeographicLib's Planimeter.
const EAST = [
  [-93.62, 42.03],
  [-93.6138, 42.0304],
  [-93.613, 42.0328],
  [-93.6168, 42.0342],
  [-93.6204, 42.0326],
];
const WEST = [
  [-93.64, 42.03],
  [-93.6369, 42.0302],
  [-93.6365, 42.0314],
  [-93.6384, 42.0321],
  [-93.6402, 42.0313],
];
const [EAST_M2, WEST_M2] = [206_953, 51_739];

const rows = (ring, write) => ring.map(([x, y], index) => write(x, y, index + 1)).join("\n");
const closed = (ring) => [...ring, ring[0]];
const pairs = (ring, more = "") =>
  closed(ring)
    .map(([x, y]) => `${x} ${y}${more}`)
    .join(", ");
const comma = (value) => String(value).replace(".", ",");
const minutes = (value, letter) =>
  `${Math.trunc(Math.abs(value))}°${((Math.abs(value) % 1) * 60).toFixed(4)}'${letter}`;

function workbook(sheets) {
  const cell = (value, column, row) => {
    const at = `r="${"ABCDEF"[column]}${row}"`;
    return typeof value === "number"
      ? `<c ${at}><v>${value}</v></c>`
      : `<c ${at} t="inlineStr"><is><t>${value}</t></is></c>`;
  };
  const sheet = (grid) =>
    `<worksheet><sheetData>${grid.map((cells, at) => `<row r="${at + 1}">${cells.map((value, column) => cell(value, column, at + 1)).join("")}</row>`).join("")}</sheetData></worksheet>`;
  const each = (write) => Object.keys(sheets).map(write).join("");
  const type = "http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet";
  const files = {
    "xl/workbook.xml": `<workbook><sheets>${each((name, at) => `<sheet name="${name}" r:id="r${at}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each((_, at) => `<Relationship Id="r${at}" Type="${type}" Target="worksheets/s${at}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(Object.values(sheets).map((grid, at) => [`xl/worksheets/s${at}.xml`, sheet(grid)])),
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
}

test.each(
  Object.entries({
    "corners in degrees": `Corner,Latitude,Longitude\n${rows(EAST, (x, y, n) => `${n},${y},${x}`)}`,
    "a title, semicolons and decimal commas": `Aufmaß 2026;;\n\nNr;Breite (°);Länge (°)\n${rows(EAST, (x, y, n) => `${n};${comma(y)};${comma(x)}`)}\nSumme;210,16;-468,08`,
    "spaces between the columns": `PT   POINT_X   POINT_Y\n${rows(EAST, (x, y, n) => ` ${n}  ${x}  ${y}`)}`,
    "degrees and minutes": `name\tGPS lat\tGPS lon\n${rows(EAST, (x, y, n) => `P${n}\t${minutes(y, "N")}\t${minutes(x, "W")}`)}`,
    "a column that counts west": `Lat,Longitude (W)\n${rows(EAST, (x, y) => `${y},${-x}`)}\nSurveyed 3 May, by Ada`,
    "both figures in one cell": `corner,coordinates\n${rows(EAST, (x, y, n) => `${n},"${y}, ${x}"`)}`,
    "a sheet sorted by latitude": `corner,lat,lon\n${rows(EAST, (x, y, n) => `${n},${y},${x}`)
      .split("\n")
      .sort((a, b) => a.split(",")[1] - b.split(",")[1])
      .join("\n")}`,
    "what marks each corner": `Field code,x,y\n${rows(EAST, (x, y, n) => `${n % 2 ? "pin" : "stone"},${x},${y}`)}`,
    "WKT under any name": `the_geom,crop\n"MULTIPOLYGON (((${pairs(EAST)})))",oats\nTotal,`,
    "WKT with an SRID and unannounced heights": `id|shape\n1|SRID=4326;POLYGON((${pairs(EAST, " 300")}))`,
    "WKT with heights and measures": `"Polygon ZM ((${pairs(EAST, " 300 1")}))"`,
    "WKT alone": `POLYGON ((${pairs(EAST)}))\n`,
    "a collection beside a centre": `centre;geom\nPOINT(1 2);GEOMETRYCOLLECTION(POINT EMPTY,POLYGON((${pairs(EAST)})))`,
    "an ODK geoshape": `KEY,plot\nuuid:1,${closed(EAST)
      .map(([x, y]) => `${y} ${x} 0.0 4.5;`)
      .join("")}`,
    "GeoJSON in a cell": `id\t.geo\n1\t${JSON.stringify({ type: "Polygon", coordinates: [EAST] })}`,
    "a workbook": workbook({ Notes: [["Hello"]], Corners: [["Survey"], ["X", "Y"], ...EAST] }),
  }),
)("%s gives the plot", async (_title, content) => {
  const { measurements, skipped, trimmed } = await read(content);
  expect([measurements.map(({ areaM2 }) => Math.round(areaM2)), skipped, trimmed]).toEqual([[EAST_M2], [], {}]);
});

const both = (write, between = "\n") => [rows(EAST, write("East")), rows(WEST, write("West"))].join(between);
const bare = () => (x, y) => `${x},${y}`;

test.each([
  ["a column", `plot,x,y\n${both((plot) => (x, y) => `${plot},${x},${y}`)}`, ["East", "West"]],
  [
    "a name spelt loosely",
    `plot,x,y\n${both((plot) => (x, y, n) => `${n === 3 ? `${plot.toUpperCase()}.` : plot},${x},${y}`)}`,
    ["East", "West"],
  ],
  [
    "a name in each first row",
    `Schlag,x,y\n${both((plot) => (x, y, n) => `${n === 1 ? plot : ""},${x},${y}`)}`,
    ["East", "West"],
  ],
  ["headings", `x,y\nEast\n${both(bare, "\nWest\n")}`, ["East", "West"]],
  ["sheets", workbook({ East: [["x", "y"], ...EAST], West: [["x", "y"], ...WEST] }), ["East", "West"]],
  ["a column of any name", `tenant,x,y\n${both((plot) => (x, y) => `${plot},${x},${y}`)}`, ["Farm 1", "Farm 2"]],
  ["numbers that start again", `no,x,y\n${both(() => (x, y, n) => `${n},${x},${y}`)}`, ["Farm 1", "Farm 2"]],
  ["an empty row", `x,y\n${both(bare, "\n\n")}`, ["Farm 1", "Farm 2"]],
  ["a return to the first corner", `x,y\n${rows([...closed(EAST), ...closed(WEST)], bare())}`, ["Farm 1", "Farm 2"]],
])("plots are told apart by %s", async (_title, content, names) => {
  expect(await sizesOf(content)).toEqual([EAST_M2, WEST_M2]);
  expect((await read(content)).measurements.map(({ name }) => name)).toEqual(names);
});

test("empty rows anywhere among numbered corners change nothing", async () => {
  const lines = both((plot) => (x, y, n) => `${plot},${n},${x},${y}`).split("\n");
  const property = fc.asyncProperty(fc.array(fc.constantFrom("", "\n", "\n,,,"), { minLength: 10 }), async (gaps) => {
    const table = `plot,corner,x,y\n${lines.map((line, at) => line + gaps[at]).join("\n")}`;
    expect(await sizesOf(table)).toEqual([EAST_M2, WEST_M2]);
  });
  await fc.assert(property, { seed: 2, numRuns: 100 });
});

test("rows with a radius are circles, and rows with times are a track", async () => {
  const circles = await read("name,lat,lon,radius (ft)\nPivot,38.1,-101.2,1000\nWell,38.2,-101.2,10");
  expect(circles.measurements).toMatchObject([
    { name: "Pivot", radiusM: 304.8 },
    { name: "Well", radiusM: 3.048 },
  ]);
  const track = await read(`time,lat,lon\n${rows(EAST, (x, y, n) => `09:0${n},${y},${x}`)}`);
  expect(track.measurements).toMatchObject([{ kind: "distance" }]);
});

test("eastings and northings are handed on as they are, with any thousands marks", async () => {
  const table = 'Easting,Northing\n"500,100","5,300,000.5"\n"500,200","5,300,000"\n500 200.5,5300100';
  const { features } = await readFeatures(bytesOf(table), { isDue: () => false });
  expect(features).toMatchObject([
    {
      system: "unnamed grid",
      parts: [
        {
          rings: [
            [
              [500_100, 5_300_000.5],
              [500_200, 5_300_000],
              [500_200.5, 5_300_100],
            ],
          ],
        },
      ],
    },
  ]);
});

test.each([
  ["Größe Wiese am Mühlbach", "R3L232UgV2llc2UgYW0gTfxobGJhY2g="],
  ["Поле у старой мельницы", "z+7r5SDzIPHy4PDu6SDs5ev87ej2+w=="],
  ["北の畑と南の水田", "lmuCzJSogsaT7ILMkIWTYw=="],
])("a spreadsheet's plain CSV keeps the name %s", async (name, encoded) => {
  const table = [`WKT;name\r\nPOLYGON ((${pairs(EAST)}));`, Buffer.from(encoded, "base64"), "\r\n"];
  expect((await read(Buffer.concat(table.map(bytesOf)))).measurements[0].name).toBe(name);
});

const HEXAGON = "0,50\n0.001,50\n0.002,50.001\n\n0.001,50.002\n0,50.002\n-0.001,50.001";

test.each([
  ["badCell", { row: 3, column: "lat", value: "4B.1" }, "lat,lon\n48.0,11\n4B.1,11.1\n48.1,11"],
  ["badCell", { row: 3, column: "lon" }, "lat,lon\n48.0,11\n48.1,\n48.1,11"],
  ["extraCells", { row: 2 }, "lat,lon\n48,1,11,5\n48,2,11,5\n48,2,11,6"],
  ["plotsUnclear", { row: 6 }, `lon,lat\n${HEXAGON}`],
  ["plotsUnclear", { row: 2 }, `plot,x,y\n${rows(EAST, (x, y, n) => `${n === 1 ? "Eats" : "East"},${x},${y}`)}`],
  ["repeatedColumn", { column: "lat" }, "lat,lon,Lat\n1,2,3"],
  ["openQuote", { row: 2 }, 'lat,lon,note\n1.5,2,"wet\n1.6,2,dry'],
  ["noColumns", {}, rows(EAST, bare())],
  ["noColumns", {}, workbook({ Costs: [["seed", 300]] })],
  ["unreadable", {}, 'WKT\n"POLYGON ((8 47, 9 47, 9 4B, 8 47))"'],
])("a table is refused as %s %j", async (reason, details, content) => {
  await expect(read(content)).rejects.toMatchObject({ reason, details });
  expect(strings.files.refused).toHaveProperty(reason);
});

test("a table past the limit is refused before it is read", async () => {
  await expect(read(`x,y${"\n1,2".repeat(250_000)}`)).rejects.toMatchObject({ reason: "tooManyRows" });
  expect(strings.files.refused).toHaveProperty("tooManyRows");
});

test("a site's own metres never pass for degrees", async () => {
  await expect(read("x,y\n0,0\n50,0\n50,30\n0,30")).rejects.toBeInstanceOf(Error);
});

test.each([
  "X_L93;Y_L93",
  "X Lambert 93;Y Lambert 93",
  "RD_X;RD_Y",
  "UTMX;UTMY",
  "XCOORD;YCOORD",
  "Współrzędna X;Współrzędna Y",
  "Координата Х, м;Координата У, м",
  "X좌표;Y좌표",
  "Tọa độ X;Tọa độ Y",
  "RW;HW",
  "Rechts;Hoch",
  "Sağa (Y);Yukarı (X)",
])("reads corners under %s", async (axes) => {
  const corners = ["500000;5500000", "500100;5500000", "500100;5500100", "500000;5500100"];
  const text = `Nr;dX;dY;${axes}\n${corners.map((corner, at) => `${at + 1};0,01;0,02;${corner}`).join("\n")}`;
  const options = { fileName: "Farm.csv", createId: String, grid: { definition: "EPSG:25832" } };
  const [{ areaM2, points }] = (await inspectMapFile(bytesOf(text), options)).measurements;
  expect([Math.round(areaM2), points[0].lng.toFixed(5)]).toEqual([10_008, "9.00000"]);
});

test("a long table of corners offers pauses before its first plot is known", async () => {
  const plots = Array.from({ length: 400 }, (_, plot) => rows(EAST, (x, y) => `P${plot},${y},${x}`));
  const shares = [];
  const pacer = { isDue: () => true, pause: (share) => shares.push(share) };
  const { features } = await readFeatures(bytesOf(`plot,lat,lon\n${plots.join("\n")}`), pacer);
  expect(features).toHaveLength(400);
  expect(shares.length - features.length).toBeGreaterThan(20);
});

test.each(["Surface (ha)", "Surface (m2)", "Polygon (name)", "Point (n°)"])(
  "a column %s is not a shape",
  async (key) => {
    expect(await sizesOf(`lat;lon;${key}\n${rows(EAST, (x, y) => `${y};${x};20`)}`)).toEqual([EAST_M2]);
    expect(await sizesOf(`${key};wkt\n20;POLYGON ((${pairs(EAST)}))`)).toEqual([EAST_M2]);
  },
);
