import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import { gridSquare, layerFiles, sampleLayer } from "../../../../../test/sampleShapefiles";
import { FileRefusal } from "../../refusal";
import { LINE } from "../../write/shapefile/shp";
import { inspectMapFile } from "../inspectMapFile";

const read = (input, options) => inspectMapFile(input, { fileName: "fields.zip", createId: (id) => id, ...options });
const picked = (files) => Object.entries(files).map(([name, bytes]) => ({ name, bytes }));
const readLayer = (layer, options) => read(picked(layerFiles(layer)), options);
// The grid's scale there is 0.99964.
const summaryOf = ({ measurements }) => measurements.map(({ name, areaM2 }) => [name, Math.round(areaM2 * 0.99927)]);
const hole = (...square) => gridSquare(...square).reverse();
const viewOf = (bytes) => new DataView(bytes.buffer);
const TWO = [[gridSquare(100)], [gridSquare(50, 200)]];

test("layers are found in folders and in upper case, past macOS's twins and a description", async () => {
  const upper = Object.entries(layerFiles(sampleLayer([[gridSquare(20)]], ["Yard"]), "b/yard"));
  const zip = zipSync({
    ...layerFiles(sampleLayer(), "a/fields"),
    ...Object.fromEntries(upper.map(([name, bytes]) => [name.toUpperCase(), bytes])),
    "__MACOSX/a/._fields.shp": strToU8("resource fork"),
    "a/fields.shp.xml": strToU8("<metadata/>"),
    "codes.csv": strToU8("x,y\n1,2"),
  });
  const found = await read(zip);
  expect(summaryOf(found)).toEqual([
    ["Field 1", 10_000],
    ["Yard", 400],
  ]);
  expect(found.measurements[1]).toMatchObject({ attributes: [["layer", "YARD"]], grid: { definition: "EPSG:25832" } });
});

test("holes go to their own outlines, in any order, and an island in a pond is land", async () => {
  const rings = [hole(60, 20), gridSquare(20, 40), gridSquare(50, 200), hole(10, 210), gridSquare(100)];
  const areasOf = async (shape) => summaryOf(await readLayer(sampleLayer([shape]))).map(([, areaM2]) => areaM2);
  expect(await areasOf(rings)).toEqual([400, 2400, 6400]);
  expect(await areasOf(rings.map((ring) => [...ring].reverse()))).toEqual([400, 2400, 6400]);
});

test.each([13, 23])("heights and measures after a line of type %d are passed over", async (type) => {
  const layer = sampleLayer([[gridSquare(100).slice(0, 3)]], ["Fence"], LINE);
  const shp = Uint8Array.from([...layer.shp, ...Array(40).fill(7)]);
  viewOf(shp).setInt32(104, viewOf(shp).getInt32(104) + 20);
  viewOf(shp).setInt32(108, type, true);
  const [{ kind, lengthM }] = (await readLayer({ ...layer, shp })).measurements;
  expect([kind, Math.round(lengthM)]).toEqual(["distance", 200]);
});

test("a gap between records, a deleted row and a missing index lose or add nothing", async () => {
  const layer = sampleLayer(TWO);
  const both = [
    ["Field 1", 10_000],
    ["Field 2", 2500],
  ];
  expect(summaryOf(await readLayer({ ...layer, shx: undefined }))).toEqual(both);

  const second = viewOf(layer.shx).getInt32(108) * 2;
  const shp = Uint8Array.from([...layer.shp.slice(0, second), ...Array(30).fill(9), ...layer.shp.slice(second)]);
  viewOf(layer.shx).setInt32(108, (second + 30) / 2);
  expect(summaryOf(await readLayer({ ...layer, shp }))).toEqual(both);

  layer.dbf[65] = "*".charCodeAt(0);
  expect(summaryOf(await readLayer({ ...layer, shp }))).toEqual([both[1]]);
});

test.each([
  ["Łąka", "a3b96b61", "ANSI 1250"],
  ["Поле", "cfeeebe5", "1251\r\n"],
  ["שדה", "f9e3e4", "88598"],
  ["Höhe", "48946865", "OEM 850"],
  ["畑表", "94a8955c", "SJIS"],
  ["논밭", "b3edb9e7", "CP949"],
  ["Поле", "8faeaba5", undefined, 38],
  ["Græs", "4772e673", undefined, 87],
  ["Нива", "d09dd0b8d0b2d0b0", undefined, 0],
  ["Нив", "d09dd0b8d0b2d0", "UTF-8"],
])("%s is read from the bytes %s with the .cpg %j", async (name, hex, cpg, language = 0) => {
  const bytes = Buffer.from(hex, "hex");
  const layer = sampleLayer(undefined, ["x".repeat(bytes.length)]);
  layer.dbf.set(bytes, 66);
  layer.dbf[29] = language;
  expect((await readLayer({ ...layer, cpg: cpg && strToU8(cpg) })).measurements[0].name).toBe(name);
});

test("without a .prj the grid is asked for, and a chosen one never overrules a file's own", async () => {
  const bare = { ...sampleLayer(), prj: undefined };
  const choose = (layer, definition) => readLayer(layer, { grid: { definition } });
  await expect(readLayer(bare)).rejects.toMatchObject({ reason: "projected", details: { sample: { x: 554_700 } } });
  await expect(choose(bare, "EPSG:28992")).rejects.toMatchObject({ reason: "outsideGrid" });
  const chosen = await choose(bare, "EPSG:25832");
  expect(chosen.chosenGrid.name).toBe("ETRS89 / UTM zone 32N");
  expect((await choose(sampleLayer(), "EPSG:25833")).measurements[0].points).toEqual(chosen.measurements[0].points);
});

test.each([
  ["noShp", "a lone .dbf", { shp: undefined, shx: undefined, prj: undefined, cpg: undefined }],
  ["damaged", "another layer's .dbf", { dbf: sampleLayer(TWO).dbf }],
  ["damaged", "a .shp cut short", { shp: sampleLayer().shp.slice(0, -9) }],
  ["projectedSystem", "a site's own grid", { prj: strToU8('LOCAL_CS["Site",UNIT["Meter",1]]') }],
  ["tooLarge", "siblings of over 25 MB", { dbf: new Uint8Array(25 * 2 ** 20) }],
])("the cause is %s for %s", async (reason, _title, changes) => {
  await expect(readLayer({ ...sampleLayer(), ...changes })).rejects.toMatchObject({ reason });
});

test("the limit on shapes holds", async () => {
  const shapes = Array(50_001).fill([gridSquare(1).slice(0, 2)]);
  await expect(readLayer({ ...sampleLayer(shapes, [], LINE), dbf: undefined })).rejects.toMatchObject({
    reason: "tooManyShapes",
  });
});

test("whatever bytes are changed or cut, a layer is measured or clearly refused", async () => {
  const layer = sampleLayer(
    [[gridSquare(100), hole(60, 20), gridSquare(20, 40)], [gridSquare(50, 200)]],
    ["Ødegård", "B"],
  );
  const change = fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(0, 127, 128, 255)));
  const spoiling = [
    fc.constantFrom(...Object.keys(layer), "zip"),
    fc.array(change, { maxLength: 4 }),
    fc.option(fc.nat(), { freq: 2 }),
  ];
  const property = fc.asyncProperty(...spoiling, async (part, changes, cut) => {
    const whole = (layer[part] ?? zipSync(layerFiles(layer), { mtime: "2026-01-01" })).slice();
    for (const [at, byte] of changes) whole[at % whole.length] = byte;
    const bytes = whole.slice(0, cut === null ? undefined : cut % whole.length);
    const outcome = await (part === "zip" ? read(bytes) : readLayer({ ...layer, [part]: bytes })).catch(
      (error) => error,
    );
    if (outcome instanceof Error) expect(outcome).toBeInstanceOf(FileRefusal);
    else expect(outcome.measurements.every(({ lengthM }) => Number.isFinite(lengthM))).toBe(true);
  });
  await fc.assert(property, { seed: 13, numRuns: 1500 });
});
