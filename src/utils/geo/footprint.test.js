import { sampleTrack, squareAt } from "../../../test/sampleMeasurements";
import { boundsOf } from "./bounds";
import { outlineOf } from "./shape";
import { footprintOf, shapesInView, thinForZoom } from "./footprint";

const SIZE = { width: 390, height: 790 };
const fieldAt = (lat, lng, sideM = 100) => ({ kind: "area", points: squareAt({ lat, lng }, sideM) });

test("an area's pin stands on its land, not in its pond", () => {
  const pond = squareAt({ lat: 0.0001, lng: 0.0001 }, 55);
  const { lng } = footprintOf({ ...fieldAt(0, 0), holes: [pond] }).pin;
  expect(lng).toBeGreaterThan(pond[1].lng);
  expect(lng).toBeLessThan(0.0009);
});

test("shapes are in view across the antimeridian, and when they surround it", () => {
  const [across, around, far] = [fieldAt(-16, -179.9995), fieldAt(-16.2, 179.8, 50_000), fieldAt(-16, 170)];
  expect(shapesInView([across, around, far], { lat: -16, lng: 179.9995, zoom: 16 }, SIZE)).toEqual([across, around]);
});

test("shapes too small to see can be left out", () => {
  const [bed, field] = [fieldAt(0, 0, 5), fieldAt(0, 0, 500)];
  expect(shapesInView([bed, field], { lat: 0, lng: 0, zoom: 14 }, SIZE, 14)).toEqual([field]);
});

test("a long track is thinned when far away, keeps its ends, and is whole close up", () => {
  const track = sampleTrack(10_000);
  const thinned = thinForZoom(track, 11);
  expect(thinned.length).toBeLessThan(1000);
  expect([thinned[0], thinned.at(-1)]).toEqual([track[0], track.at(-1)]);
  expect(thinForZoom(track, 24).length).toBeGreaterThan(9900);
});

test("a circle's box is that of its rim", () => {
  const circle = { kind: "circle", points: [{ lat: 70, lng: 179.5 }], radiusM: 100_000 };
  const rim = boundsOf(outlineOf(circle));
  const { south, north, halfSpan } = footprintOf(circle);
  expect([south, north]).toEqual([rim.south, rim.north]);
  expect(halfSpan / ((rim.east - rim.west) / 2)).toBeCloseTo(1, 2);
});
