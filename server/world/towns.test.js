import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { pointAt } from "../../src/utils/geo/geodesic.js";
import { scratchDir } from "../testing/scratch.js";
import { countryAt } from "./countries.js";
import { boxesAround } from "./nearest.js";
import { openTowns } from "./towns.js";

const towns = openTowns(scratchDir());
after(towns.close);

test("the boxes around a point hold its whole circle, at the poles and the antimeridian too", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const points = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
  const property = fc.property(points, between(0, 360), between(1, 2e7), (origin, bearing, radiusM) => {
    const { lat, lng } = pointAt(origin, bearing, radiusM * 0.9999);
    return boxesAround(origin, radiusM).some(
      (box) => lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("the nearest town is found however far it is, and across the antimeridian", () => {
  assert.equal(towns.nearest({ lat: 42.5078, lng: 1.521 }).name, "Andorra la Vella");
  assert.equal(towns.nearest({ lat: -90, lng: 0 }).name, "McMurdo Station");
  assert.equal(towns.nearest({ lat: -16.5, lng: -179.99 }).name, "Labasa");
  assert.equal(towns.nearest({ lat: 0, lng: -25 }, 100_000), undefined);
});

test("a point in a large city belongs to it, though a suburb's centre is nearer", () => {
  const eiffelTower = { lat: 48.858, lng: 2.294 };
  assert.notEqual(towns.nearest(eiffelTower).name, "Paris");
  assert.equal(towns.homeOf(eiffelTower, "FR").name, "Paris");
});

test("search ignores case and accents, puts the best known first, and takes a country or state", () => {
  const first = (text) =>
    towns.search(text).map(({ name, countryCode, state }) => `${name} ${state || countryCode}`)[0];
  assert.equal(first("PARIS"), "Paris FR");
  assert.equal(first("paris, tx"), "Paris TX");
  assert.equal(first("sao pau"), "São Paulo BR");
  assert.equal(first("London Canada"), "London CA");
  assert.equal(first('" *'), undefined);
});

test("a territory has its own country code, and the open sea has none", () => {
  assert.deepEqual(
    [
      { lat: 42.5, lng: 1.52 },
      { lat: 72, lng: -40 },
      { lat: 0, lng: -25 },
    ].map(countryAt),
    ["AD", "GL", null],
  );
});
