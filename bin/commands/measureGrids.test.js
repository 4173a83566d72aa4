import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { runCommand } from "../../server/testing/commandLine.js";
import { realData, scratchDir } from "../../server/testing/scratch.js";
import { metersBetween } from "../../src/utils/geo/geodesic.js";
import { gridSquare, layerFiles, sampleLayer } from "../../test/sampleShapefiles.js";

async function measure(...args) {
  const { code, stdout, stderr } = await runCommand(["measure", ...args, "--json"]);
  assert.deepEqual([code, stderr], [0, ""]);
  return JSON.parse(stdout).measurements;
}

async function assertRefused(args, cause) {
  const { code, stderr } = await runCommand(["measure", ...args]);
  assert.equal(code, 1);
  assert.match(stderr, cause);
}

/** Writes `files` to a new folder, and gives a function from a name to its path there. */
function folderOf(files) {
  const folder = scratchDir();
  for (const [name, content] of Object.entries(files)) fs.writeFileSync(path.join(folder, name), content);
  return (name) => path.join(folder, name);
}

const sumOf = (measurements, pick) => measurements.reduce((sum, one) => sum + (pick(one) ?? 0), 0);
const shapefiles = realData("shapefiles");
const boundaries = realData("boundaries");

test("real Shapefiles give their reference figures", { skip: shapefiles.skip }, async () => {
  const { files } = JSON.parse(fs.readFileSync(path.join(shapefiles.file, "expected.json")));
  for (const [name, expected] of Object.entries(files)) {
    const grid = expected.crs.startsWith("none") ? ["--grid", /EPSG:\d+/.exec(expected.crs)[0]] : [];
    const found = await measure(path.join(shapefiles.file, name), ...grid);
    assert.deepEqual(
      [found.length, sumOf(found, ({ holes }) => holes?.length)],
      [expected.count, expected.holes],
      name,
    );
    for (const size of ["areaM2", "lengthM"]) {
      assert.ok(Math.abs(sumOf(found, (one) => one[size]) / expected[size] - 1) < 1e-6, `${name}: ${size}`);
    }
    assert.ok(metersBetween(found[0].points[0], expected.first) < 0.1, name);
    assert.ok(JSON.stringify(found).includes(expected.text ?? ""), name);
  }
});

test("real projected GeoJSON is placed, or asks for its grid", { skip: boundaries.skip }, async () => {
  const [dutch, danish] = ["nl-projected-28992", "dk-projected-no-crs"].map((name) =>
    path.join(boundaries.file, `derived-${name}.geojson`),
  );
  await assertRefused([danish], /projected.*--grid EPSG/);
  const [[ditch], [field]] = [await measure(dutch), await measure(danish, "--grid", "EPSG:25832")];
  assert.ok(metersBetween(ditch.points[0], { lat: 52.097383039, lng: 4.561159947 }) < 0.1);
  assert.ok(metersBetween(field.points[0], { lat: 56.463384364, lng: 9.889137125 }) < 0.1);
});

test("--grid places a table, and asks what X is where both would fit", async () => {
  const at = folderOf({ "plot.csv": "X;Y\n486000;637000\n486100;637000\n486100;637100\n" });
  await assertRefused([at("plot.csv"), "--grid", "EPSG:1"], /--grid: .* cannot be placed/);
  await assertRefused([at("plot.csv"), "--grid", "EPSG:2180"], /--x-is east or --x-is north/);
  const [{ points }] = await measure(at("plot.csv"), "--grid", "EPSG:2180", "--x-is", "north");
  assert.ok(metersBetween(points[0], { lat: 52.22, lng: 21.01 }) < 2000);
});

const RINGS = [gridSquare(100), gridSquare(20, 40).reverse()];
const NAME = 'Ødegård "畑"';

test("a .shp is read with its siblings, and --to writes each format", async () => {
  const at = folderOf(layerFiles(sampleLayer([RINGS], [NAME])));
  await assertRefused([at("fields.shp"), "--to", at("out.doc")], /ends in one of \.kml/);
  for (const ending of ["geojson", "KML", "gpx", "csv", "corners.csv", "zip"]) {
    const [original] = await measure(at("fields.shp"), "--to", at(`out.${ending}`));
    const [copy] = await measure(at(`out.${ending}`));
    assert.deepEqual([copy.name, copy.areaM2.toFixed(1)], [NAME, original.areaM2.toFixed(1)], ending);
  }
  await assertRefused([at("out.zip"), "--to", at("out.zip")], /would overwrite/);
});

const withGdal = { skip: spawnSync("ogr2ogr", ["--version"]).error ? "GDAL's ogr2ogr is not installed" : false };

test("GDAL reads our Shapefile with the same shape and text, in WGS84 and in its grid", withGdal, async () => {
  const at = folderOf(layerFiles(sampleLayer([RINGS], [NAME])));
  for (const options of [[], ["--keep-grid"]]) {
    await measure(at("fields.shp"), "--to", at("out.zip"), ...options);
    const args = ["-f", "GeoJSON", "/vsistdout/", `/vsizip/${at("out.zip")}`, "-t_srs", "EPSG:25832"];
    const [{ properties, geometry }] = JSON.parse(execFileSync("ogr2ogr", args)).features;
    assert.equal(properties.name, NAME);
    const toMillimeters = (ring) => ring.map((position) => position.map((value) => +value.toFixed(3)));
    assert.deepEqual(geometry.coordinates.map(toMillimeters), RINGS);
  }
});

const wktRing = (ring) => `(${ring.map((position) => position.join(" ")).join()})`;

test("a parcel in two parts keeps them, and its declared area, through each format", async () => {
  const parts = [gridSquare(100), gridSquare(100, 500)].map((ring) => `(${wktRing(ring)})`);
  const at = folderOf({ "in.csv": `name;declared_ha;wkt\nA;2;"SRID=25832;MULTIPOLYGON(${parts.join()})"\n` });
  const told = ({ part, declaredAreaM2, attributes }) => [part?.number, part?.count, declaredAreaM2, attributes.length];
  for (const ending of ["geojson", "kml", "gpx", "csv", "zip"]) {
    await measure(at("in.csv"), "--to", at(`out.${ending}`));
    const expected = [1, 2].map((number) => [number, 2, 20_000, 1]);
    assert.deepEqual((await measure(at(`out.${ending}`))).map(told), expected, ending);
  }
});

test("--areas measures a closed line, and its pieces keep the grid", async () => {
  const at = folderOf({ "in.csv": `name;wkt\nA;"SRID=25832;LINESTRING${wktRing(gridSquare(100))}"\n` });
  assert.equal((await measure(at("in.csv")))[0].kind, "distance");
  const halves = await measure(at("in.csv"), "--areas", "--split", "2", "--to", at("out.corners.csv"));
  assert.deepEqual(
    halves.map(({ areaM2, grid }) => [Math.round(areaM2 / 100), grid.definition]),
    Array(2).fill([50, "EPSG:25832"]),
  );
  const [{ attributes }] = await measure(at("out.corners.csv"));
  assert.deepEqual(
    attributes.map(([key]) => key),
    ["plot", "kind"],
  );
});
