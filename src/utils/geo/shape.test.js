import fs from "node:fs";
import path from "node:path";
import { KIND_NAMES, kindOf, measureShape } from "./shape.js";

const toPoints = (positions) => positions.map(([lng, lat]) => ({ lat, lng }));
const OCTANT = toPoints([
  [0, 0],
  [90, 0],
  [0, 90],
]);

test("an eighth of the Earth has an eighth of WGS84's area, whichever way it winds", () => {
  for (const points of [OCTANT, [...OCTANT].reverse()]) {
    const { areaM2, lengthM } = measureShape({ kind: "area", points });
    expect(areaM2 / (510_065_621_724_088 / 8)).toBeCloseTo(1, 9);
    expect(lengthM).toBeCloseTo(10_018_754.171 + 2 * 10_001_965.729, 1);
  }
});

test("an area is never negative", () => {
  const small = toPoints([
    [1, 1],
    [2, 1],
    [1, 2],
  ]);
  expect(measureShape({ kind: "area", points: small, holes: [OCTANT] }).areaM2).toBe(0);
});

const root = process.env.REAL_DATA_DIR;
(root ? test : test.skip)("the reference cases agree to one part in a million (needs REAL_DATA_DIR)", () => {
  const { features } = JSON.parse(fs.readFileSync(path.join(root, "boundaries/geodesic-cases.geojson"), "utf8"));
  expect(features.length).toBeGreaterThan(20);
  for (const { properties: wanted, geometry } of features) {
    const { areaM2, lengthM } = measureShape(
      geometry.type === "Polygon"
        ? { kind: "area", points: toPoints(geometry.coordinates[0].slice(0, -1)) }
        : { kind: "distance", points: toPoints(geometry.coordinates) },
    );
    expect(Math.abs(areaM2 - wanted.areaM2)).toBeLessThanOrEqual(Math.max(0.01, wanted.areaM2 / 1e6));
    expect(Math.abs(lengthM - wanted.lengthM)).toBeLessThanOrEqual(Math.max(0.001, wanted.lengthM / 1e6));
  }
});

test("an unknown kind is an error", () => {
  for (const kind of ["blob", "constructor", undefined]) {
    expect(() => measureShape({ kind, points: OCTANT })).toThrow(`Unknown kind of shape: ${kind}`);
  }
});

test("every kind meets the same contract", () => {
  const partsOf = (kind) =>
    Object.entries(kindOf({ kind }))
      .map(([name, part]) => `${name}: ${typeof part}`)
      .sort();
  for (const kind of KIND_NAMES) expect(partsOf(kind)).toEqual(partsOf("area"));
});
