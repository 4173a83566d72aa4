import Papa from "papaparse";
import { SAMPLE_ORIGIN, sampleMeasurement, sampleTrack, squareAt } from "../../../../test/sampleMeasurements";
import { gridSquare, layerFiles, sampleLayer } from "../../../../test/sampleShapefiles";
import { pointAt } from "../../geo/geodesic";
import { inspectMapFile } from "../read/inspectMapFile";
import { FORMATS } from "./formats";

const read = async (input) => (await inspectMapFile(input, { fileName: "x", createId: (id) => id })).measurements;
const throughFile = async (ending, measurements, options) =>
  read(new Uint8Array(Buffer.from(await FORMATS[ending].write(measurements, options))));
const sizesOf = ({ name, kind, areaM2, lengthM }) => [name, kind, areaM2?.toFixed(1), lengthM.toFixed(2)];

const pond = squareAt(pointAt(SAMPLE_ORIGIN, 45, 30), 20);
const meadow = sampleMeasurement({ name: "Große 畑", holes: [pond], notes: "Поле у реки. ".repeat(70).trim() });
const fence = sampleMeasurement({ name: "12/3", kind: "distance", points: sampleTrack(30) });
const readInGrid = () => read(Object.entries(layerFiles(sampleLayer())).map(([name, bytes]) => ({ name, bytes })));

test("a Shapefile gives back areas, circles and lines, with notes longer than a cell", async () => {
  const attributes = [
    ["Cadastral number", "007"],
    ["Cadastral area", "1,5"],
  ];
  const originals = [
    { ...meadow, attributes },
    sampleMeasurement({ name: "Pivot", kind: "circle", radiusM: 400 }),
    sampleMeasurement({ name: "Fiji", points: squareAt({ lat: -16.8, lng: 179.9999 }, 100) }),
    fence,
  ];
  const copies = await throughFile("zip", originals, { title: "../Farm" });
  expect(copies.map(sizesOf)).toEqual(originals.map(sizesOf));
  expect(copies[0]).toMatchObject({
    notes: meadow.notes,
    attributes: [
      ["Cadastral", "007"],
      ["Cadastra_2", "1,5"],
    ],
  });
});

test("a Shapefile keeps the grid that it came in, if asked", async () => {
  const [original] = await readInGrid();
  const [[kept], [plain]] = await Promise.all(
    [original.grid, undefined].map((grid) => throughFile("zip", [original], { grid })),
  );
  expect([kept.grid, plain.grid]).toEqual([original.grid, undefined]);
  expect([kept, plain].map(sizesOf)).toEqual([original, original].map(sizesOf));
  const farAway = sampleMeasurement({ points: squareAt({ lat: -30, lng: 150 }, 100) });
  await expect(FORMATS.zip.write([farAway], { grid: original.grid })).rejects.toMatchObject({ reason: "outsideGrid" });
});

test("a table of corners gives back its shapes, those of one name included", async () => {
  const copies = await throughFile("corners.csv", [meadow, fence, meadow]);
  expect(copies.map(sizesOf)).toEqual([meadow, fence, { ...meadow, name: "Große 畑 (2)" }].map(sizesOf));
});

test("a table of corners has the eastings and northings that came in", async () => {
  const originals = await readInGrid();
  const text = await FORMATS["corners.csv"].write(originals);
  const { data } = Papa.parse(text.trim(), { header: true, dynamicTyping: true });
  expect(data.map(({ easting, northing }) => [easting, northing])).toEqual(gridSquare(100).slice(0, 4));
  expect(data[0]).toMatchObject({ plot: "Field 1", corner: 1, to_next_m: 100.036, grid: "ETRS89 / UTM zone 32N" });
  expect((await throughFile("corners.csv", originals)).map(sizesOf)).toEqual(originals.map(sizesOf));
});
