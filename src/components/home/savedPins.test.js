import fc from "fast-check";
import { indexSavedPins } from "./savedPins";

const SIZE = { width: 390, height: 790 };
const favoritesAt = (points) => points.map((point, index) => ({ id: `${index}`, name: `Place ${index}`, ...point }));
const offset = fc.integer({ min: -1000, max: 1000 }).map((steps) => steps / 1e5);

test("every saved item in view is a pin, or counted in exactly one", () => {
  const points = fc.array(fc.record({ lat: offset, lng: offset }), { maxLength: 200, size: "max" });
  fc.assert(
    fc.property(points, fc.double({ min: 2, max: 13.5, noNaN: true }), (spots, zoom) => {
      const pins = indexSavedPins([], favoritesAt(spots), String)({ lat: 0, lng: 0, zoom }, SIZE);
      expect(pins.reduce((sum, pin) => sum + (pin.count ?? 1), 0)).toBe(spots.length);
      expect(pins.length).toBeLessThanOrEqual(36);
    }),
    { seed: 3, numRuns: 60 },
  );
});

test("pins part as the map comes closer", () => {
  const pinsInView = indexSavedPins([], favoritesAt([0, 0.001].map((lng) => ({ lat: 0, lng }))), String);
  const labelsAt = (zoom) => pinsInView({ lat: 0, lng: 0, zoom }, SIZE).map((pin) => pin.label);
  expect(labelsAt(12)).toEqual(["2"]);
  expect(labelsAt(17)).toEqual(["Place 0", "Place 1"]);
});

test("a pin shows across the antimeridian, and stays the same object when another item is saved", () => {
  const [east, west, far] = favoritesAt([179.999, -179.999, 170].map((lng) => ({ lat: 0, lng })));
  const pinsOf = (favorites) => indexSavedPins([], favorites, String)({ lat: 0, lng: 180, zoom: 16 }, SIZE);
  const pins = pinsOf([east, west, far]);
  expect(pins.map(({ label }) => label)).toEqual(["Place 0", "Place 1"]);
  expect(pinsOf([east])[0]).toBe(pins[0]);
});
