import fc from "fast-check";
import { isSamePlace, newPlaces } from "./favorite";

test("new places are those that a comparison of each with all would find", () => {
  const near = (start) => fc.integer({ min: -20, max: 20 }).map((step) => start + step * 7e-7);
  const place = fc.record({
    id: fc.nat(60).map(String),
    lat: near(0),
    lng: fc.constantFrom(1, 1.0000007, 2),
    placeId: fc.constantFrom(null, null, "n1", "n2"),
  });
  const agrees = (known, incoming) => {
    const all = [...known];
    for (const own of incoming) if (!all.some((other) => other.id === own.id || isSamePlace(other, own))) all.push(own);
    expect(newPlaces(known, incoming)).toEqual(all.slice(known.length));
  };
  fc.assert(fc.property(fc.array(place), fc.array(place), agrees), { seed: 3, numRuns: 300 });
});
