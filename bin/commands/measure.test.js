import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { runCommand } from "../../server/testing/commandLine.js";
import { realData, scratchDir } from "../../server/testing/scratch.js";
import { FORMATS } from "../../src/utils/files/write/formats.js";
import { linesOf } from "../../src/utils/files/write/rings.js";
import { pointAt } from "../../src/utils/geo/geodesic.js";
import { SAMPLE_REGISTRY_KML } from "../../test/sampleFiles.js";
import { SAMPLE_ORIGIN, sampleMeasurement, sampleTrack, squareAt } from "../../test/sampleMeasurements.js";

function scratchFile(name, content) {
  const file = path.join(scratchDir(), name);
  fs.writeFileSync(file, content);
  return file;
}

async function measure(file) {
  const { code, stdout, stderr } = await runCommand(["measure", file, "--json"]);
  assert.deepEqual([code, stderr], [0, ""]);
  return JSON.parse(stdout);
}

// Reference figures are rounded to a thousandth.
const assertNear = (actual, expected, label) =>
  assert.ok(Math.abs(actual - expected) <= Math.max(1e-6 * expected, 6e-4), `${label}: ${actual} is not ${expected}`);

test("measure prints a table, with what it skipped", async () => {
  const { stdout } = await runCommand(["measure", scratchFile("registry.kml", SAMPLE_REGISTRY_KML)]);
  assert.match(stdout, /^area +37,49\d\.\d\d m² +3\.75 ha +799\.99 m {2}Parcel 12\/3 \(declared 3\.75 ha, \+0\.1%\)$/m);
  assert.match(stdout, /Skipped:\n {2}Boundary stone: a point has no length or area/);
});

test("a refusal exits with 1, names its cause and prints no result", async () => {
  const huge = scratchFile("huge.kml", "");
  fs.truncateSync(huge, 2 ** 32);
  const causes = [
    [huge, /larger than the limit of 25 MB/],
    [scratchFile("cut.kml", SAMPLE_REGISTRY_KML.slice(0, 900)), /damaged or cut short/],
    [scratchDir(), /is a folder/],
    [path.join(scratchDir(), "gone.kml"), /no such file/],
  ];
  for (const [file, cause] of causes) {
    const { code, stdout, stderr } = await runCommand(["measure", file, "--json"]);
    assert.deepEqual([code, stdout], [1, ""]);
    assert.match(stderr, cause);
    assert.equal(stderr.trim().split("\n").length, 1);
  }
});

const boundaries = realData("boundaries");
const readJson = (name) => JSON.parse(fs.readFileSync(path.join(boundaries.file, name), "utf8"));

test("real boundary files give their reference figures", { skip: boundaries.skip }, async () => {
  for (const [name, expected] of Object.entries(readJson("expected.json").files)) {
    const file = path.join(boundaries.file, name);
    // measureGrids.test.js has the projected ones.
    if (expected.reason === "projected-crs") continue;
    if (expected.outcome === "refuse") {
      assert.match((await runCommand(["measure", file])).stderr, /only points|only links/);
      continue;
    }
    const { measurements, skipped, warnings } = await measure(file);
    assert.deepEqual([measurements.length, skipped.length], [expected.features.length, expected.skippedFeatures], name);
    expected.features.forEach((feature, index) => {
      const { kind, points, holes = [], areaM2, lengthM, ...own } = measurements[index];
      assert.deepEqual(
        [own.name, kind, points.length, holes.length],
        [
          feature.name ?? own.name,
          feature.kind === "line" ? "distance" : "area",
          feature.vertexCount,
          feature.holeCount,
        ],
      );
      assertNear(lengthM, feature.lengthM, name);
      if (feature.areaM2 !== null) assertNear(areaM2, feature.areaM2, name);
      const isWarned = warnings.some((warning) => warning.name === own.name);
      assert.equal(kind === "area" && isWarned, feature.geosValid === false, `${name}: ${own.name}`);
    });
  }
});

test("shapes at the poles and the antimeridian give their reference figures", { skip: boundaries.skip }, async () => {
  const { measurements } = await measure(path.join(boundaries.file, "geodesic-cases.geojson"));
  readJson("geodesic-cases.geojson").features.forEach(({ properties }, index) => {
    assertNear(measurements[index].lengthM, properties.lengthM, properties.name);
    if (properties.areaM2) assertNear(measurements[index].areaM2, properties.areaM2, properties.name);
  });
});

const withGdal = { skip: spawnSync("ogr2ogr", ["--version"]).error ? "GDAL's ogr2ogr is not installed" : false };
const pond = squareAt(pointAt(SAMPLE_ORIGIN, 45, 30), 20).reverse();
const EXPORTED = [
  { name: 'Große <Wiese> & "畑"', notes: "Wet,\nin spring", holes: [pond], color: "#F97316" },
  { name: "Fence", kind: "distance", points: sampleTrack(300) },
  { name: "Pivot", kind: "circle", radiusM: 400 },
].map((fields) => ({ ...sampleMeasurement(fields), color: fields.color }));

const rounded = (lines) => lines.map((line) => line.map(([x, y]) => `${x.toFixed(9)} ${y.toFixed(9)}`));

for (const extension of ["kml", "geojson", "gpx", "csv"]) {
  test(`GDAL reads our ${extension} with the same geometry and names`, withGdal, () => {
    const file = scratchFile(`out.${extension}`, FORMATS[extension].write(EXPORTED));
    const layer = extension === "gpx" ? ["tracks"] : [];
    const { features } = JSON.parse(execFileSync("ogr2ogr", ["-f", "GeoJSON", "/vsistdout/", file, ...layer]));
    assert.equal(features.length, EXPORTED.length);
    EXPORTED.forEach((measurement, index) => {
      const { properties, geometry } = features[index];
      const type = extension === "gpx" ? "MultiLineString" : measurement.kind === "distance" ? "LineString" : "Polygon";
      assert.deepEqual([properties.name ?? properties.Name, geometry.type], [measurement.name, type]);
      const expected = rounded(linesOf(measurement).map((line) => line.map(({ lat, lng }) => [lng, lat])));
      // A circle's rim is drawn clockwise, which GeoJSON forbids.
      if (extension === "geojson" && measurement.kind === "circle") expected[0].reverse();
      assert.deepEqual(rounded(type === "LineString" ? [geometry.coordinates] : geometry.coordinates), expected);
    });
  });
}

const GDAL_OUTPUTS = {
  "a.kml": ["-f", "KML"],
  "b.kmz": ["-f", "LIBKML"],
  "c.geojsonl": [],
  "d.csv": ["-lco", "GEOMETRY=AS_WKT"],
};

test("what GDAL writes, as QGIS does, gives the same measurements", withGdal, async () => {
  const source = scratchFile("source.geojson", FORMATS.geojson.write(EXPORTED));
  for (const [name, options] of Object.entries(GDAL_OUTPUTS)) {
    const file = path.join(scratchDir(), name);
    execFileSync("ogr2ogr", [...options, file, source]);
    const { measurements } = await measure(file);
    const essence = ({ name: own, kind, lengthM, areaM2 }) => [
      own,
      kind,
      lengthM.toFixed(0),
      (areaM2 / 100).toFixed(0),
    ];
    assert.deepEqual(measurements.map(essence), EXPORTED.map(essence), name);
  }
});
