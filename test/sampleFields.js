// Seeded random fields, the real ones of REAL_DATA_DIR, and GeographicLib's own figure for them.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import geographiclib from "geographiclib-geodesic";
import { inspectMapFile } from "../src/utils/files/read/inspectMapFile.js";
import { pointAt } from "../src/utils/geo/geodesic.js";
import { flatMapAround } from "../src/utils/geo/plane.js";
import { SAMPLE_ORIGIN } from "./sampleMeasurements.js";

const PLACES = [
  { lat: 0, lng: 0 },
  { lat: 47.3, lng: 8.5 },
  { lat: -16.8, lng: 180 },
  { lat: 78.2, lng: 15.6 },
  { lat: -89.9999, lng: 0 },
];

/** Numbers from 0 up to 1, the same for the same seed. */
export function dice(seed) {
  let state = 48_271 * (seed + 1) ** 2;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** A jagged field of about `radiusM` round `center`, in either winding, with up to three cut-outs. */
export function randomField(roll, { center = PLACES[Math.floor(roll() * PLACES.length)], radiusM, corners } = {}) {
  // Round a pole, GeographicLib itself is only good to about 0.1 m².
  const size = radiusM ?? (center.lat < -89 ? 2000 + 9000 * roll() : 10 * 10 ** (3 * roll()));
  const ring = (middle, length, reach) =>
    Array.from({ length }, (_, step) =>
      pointAt(middle, (360 * (step + 0.6 * roll())) / length, reach * (0.5 + roll() / 2)),
    );
  const points = ring(center, corners ?? 7 + Math.floor(roll() * 40), size);
  const holes = Array.from({ length: Math.floor(roll() * 4) }, (_, number) =>
    ring(pointAt(center, 120 * number, 0.18 * size), 5, 0.12 * size),
  );
  return { kind: "area", points: roll() < 0.5 ? points : points.reverse(), holes, center, size };
}

export function referenceArea({ points, holes = [] }) {
  const [outer, ...inner] = [points, ...holes].map((ring) => {
    const polygon = geographiclib.Geodesic.WGS84.Polygon(false);
    for (const { lat, lng } of ring) polygon.AddPoint(lat, lng);
    return Math.abs(polygon.Compute(false, true).area);
  });
  return inner.reduce((left, hole) => left - hole, outer);
}

export const totalArea = (pieces) => pieces.reduce((total, piece) => total + referenceArea(piece), 0);

/** Every area in the files of `REAL_DATA_DIR/boundaries` that can be read as they are, and has no fault. */
export async function realFields() {
  const folder = path.join(process.env.REAL_DATA_DIR, "boundaries");
  const fields = [];
  for (const fileName of fs.readdirSync(folder).filter((name) => /\.(km[lz]|geojson)$|^fiboa/.test(name))) {
    const options = { fileName, createId: () => String(Math.random()) };
    const read = await inspectMapFile(fs.readFileSync(path.join(folder, fileName)), options).catch(() => null);
    fields.push(...(read?.measurements.filter(({ kind, problems }) => kind === "area" && !problems) ?? []));
  }
  return fields;
}

/** The point `x` meters east and `y` north of the samples' origin. */
export const pointIn = (x, y) => flatMapAround([SAMPLE_ORIGIN]).toPoint({ x, y });

/** An area from rings of such x, y, x, y… */
export function fieldOf(...rings) {
  const [points, ...holes] = rings.map((ring) =>
    ring.flatMap((x, index) => (index % 2 ? [] : pointIn(x, ring[index + 1]))),
  );
  return { kind: "area", points, holes };
}

export const boxAt = (x, y, width, height) => fieldOf([x, y, x + width, y, x + width, y + height, x, y + height]);

/** To a part in a million, or to the 10 cm² that GeographicLib can tell on a small plot. */
export const expectArea = (foundM2, wantedM2) =>
  assert.ok(Math.abs(foundM2 - wantedM2) < Math.max(1e-6 * wantedM2, 0.001), `${foundM2} m² is not ${wantedM2} m²`);

export const roundedAreas = (pieces) => pieces.map((piece) => Number(referenceArea(piece).toFixed(2)));
