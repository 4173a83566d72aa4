// The land tools on random and real fields. They run here, since JSTS is ten times slower inside Jest.
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import { dice, expectArea, randomField, realFields, referenceArea, totalArea } from "../test/sampleFields.js";
import { bearingBetween, pointAt } from "../src/utils/geo/geodesic.js";
import { planeAround } from "../src/utils/geo/plane.js";
import { ringsOf } from "../src/utils/geo/rings.js";
import { findShapeProblems } from "../src/utils/geo/faults/shapeProblems.js";
import {
  bearingOfLongestEdge,
  inset,
  merge,
  outset,
  splitByLine,
  splitIntoShares,
  subtract,
  twiceCoveredM2,
} from "../src/utils/divide/geometry.js";

function expectSound(pieces) {
  for (const piece of pieces) {
    assert.deepEqual(findShapeProblems(piece).problems, []);
    assert.ok((2 * piece.areaM2) / piece.lengthM > 0.02, "A piece is a sliver");
  }
}

/** The result of a tool, or no pieces where it refuses for `reason`. */
function unless(reason, run) {
  try {
    return run();
  } catch (error) {
    if (error.reason !== reason) throw error;
    return [];
  }
}

function checkShares(field, weights, bearing) {
  const pieces = splitIntoShares(field, { weights, bearing });
  const total = weights.reduce((a, b) => a + b);
  expectSound(pieces);
  weights.forEach((weight, index) => {
    const own = pieces.filter(({ share }) => share === index + 1);
    expectArea(totalArea(own), (referenceArea(field) * weight) / total);
  });
  return pieces;
}

async function checkEveryTool(field, roll) {
  const wholeM2 = referenceArea(field);
  const sideM = Math.sqrt(wholeM2);
  checkShares(field, [1 + roll(), 1 + roll(), 1 + 3 * roll()], 360 * roll());
  const quarters = checkShares(field, [1, 1, 1, 1], bearingOfLongestEdge(field));

  const [merged] = merge(quarters);
  expectArea(referenceArea(merged), wholeM2);
  assert.equal(merged.holes.length, field.holes?.length ?? 0);
  const rest = subtract(field, [quarters[0]]);
  expectSound(rest);
  expectArea(totalArea(rest), wholeM2 - referenceArea(quarters[0]));
  expectArea(wholeM2 + (await twiceCoveredM2(quarters)), wholeM2);
  assert.ok(Math.abs((await twiceCoveredM2([field, ...quarters])) / wholeM2 - 1) < 1e-5);

  const [a, b] = field.points.slice(Math.floor(roll() * (field.points.length - 1)));
  const alongEdge = [180, 0].map((turn) => pointAt(a, bearingBetween(a, b) + turn, 3 * sideM));
  const sides = unless("noCut", () => splitByLine(field, alongEdge));
  const inner = unless("nothingLeft", () => inset(field, 0.1 + 0.2 * roll() * sideM));
  for (const pieces of [sides, inner].filter((own) => own.length > 0)) {
    expectSound(pieces);
    expectArea(totalArea(pieces), wholeM2);
  }
}

const seeds = (length) => Array.from({ length }, (_, seed) => seed);

test("random fields split, merge, subtract and inset with nothing lost", async () => {
  for (const roll of seeds(80).map(dice)) await checkEveryTool(randomField(roll), roll);
});

test("so does a field of 3,000 corners", async () => {
  const center = { lat: 60, lng: 25 };
  const points = seeds(3000).map((step) => pointAt(center, 0.12 * step, 900 + 80 * Math.sin(step / 30)));
  await checkEveryTool({ kind: "area", points }, dice(1));
});

test("so does every real field", { skip: !process.env.REAL_DATA_DIR && "needs REAL_DATA_DIR" }, async () => {
  const fields = await realFields();
  assert.ok(fields.length > 60);
  for (const [seed, field] of fields.entries()) await checkEveryTool(field, dice(seed));
});

const hasGdal = !spawnSync("ogrinfo", ["--version"]).error;

test("insets and outsets have GDAL's areas", { skip: !hasGdal && "needs ogrinfo" }, () => {
  const cases = seeds(12).map((seed) => {
    const field = randomField(dice(seed), { radiusM: 200 });
    return { field, meters: (seed % 2 ? 1 : -1) * (2 + 4 * seed) };
  });
  const columns = cases.map(({ field, meters }) => {
    const toPlane = planeAround([field.center]);
    const textOf = (ring) => `(${[...ring, ring[0]].map(toPlane).map(({ x, y }) => `${x} ${y}`)})`;
    return `ST_Area(ST_Buffer(GeomFromText('POLYGON(${ringsOf(field).map(textOf)})'), ${meters}))`;
  });
  const sql = `SELECT ${columns.map((column, index) => `${column} AS a${index}`)}`;
  const { stdout } = spawnSync("ogrinfo", ["-q", ":memory:", "-dialect", "sqlite", "-sql", sql], { encoding: "utf8" });
  const areas = [...stdout.matchAll(/ = (\S+)/g)].map(([, area]) => Number(area));

  cases.forEach(({ field, meters }, index) => {
    const pieces = (meters < 0 ? inset : outset)(field, Math.abs(meters));
    const foundM2 = totalArea(pieces.filter(({ role }) => role !== "strip"));
    assert.ok(Math.abs(foundM2 / areas[index] - 1) < 1e-4, `${foundM2} m² is not ${areas[index]} m²`);
  });
});
