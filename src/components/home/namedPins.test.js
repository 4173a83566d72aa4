import { SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../../../test/sampleMeasurements";
import { pointAt } from "../../utils/geo/geodesic";
import { createPinNamer } from "./namedPins";
import { indexSavedPins } from "./savedPins";

const MIDDLE = pointAt(SAMPLE_ORIGIN, 45, 70.7);
const withNames = createPinNamer((areaM2) => `${Math.round(areaM2)} m²`);

function pinsAt(zoom, measurements, favorites = []) {
  const viewpoint = { ...MIDDLE, zoom };
  return withNames(indexSavedPins(measurements, favorites, String)(viewpoint, { width: 390, height: 790 }), viewpoint);
}

test("a shape's name and area take its pin's place once they fit inside it", () => {
  const field = sampleMeasurement({});
  expect(pinsAt(15, [field])[0].lines).toBeUndefined();
  expect(pinsAt(17, [field])).toMatchObject([{ lines: ["Field A", "10000 m²"], target: { measurementId: field.id } }]);
});

test("a name keeps out of a cut-out, and a path has none", () => {
  const ring = sampleMeasurement({ holes: [squareAt(pointAt(SAMPLE_ORIGIN, 45, 7), 90)] });
  expect(pinsAt(18, [ring])[0].lines).toBeUndefined();
  expect(pinsAt(18, [sampleMeasurement({ kind: "distance" })])[0].lines).toBeUndefined();
});

test("a name that would touch another pin stays a pin", () => {
  const field = sampleMeasurement({ name: "The long meadow by mill" });
  const wellAt = (meters) => [{ id: "well", name: "Well", ...pointAt(MIDDLE, 90, meters) }];
  expect(pinsAt(18, [field], wellAt(30)).map(({ lines }) => lines)).toEqual([undefined, undefined]);
  expect(pinsAt(18, [field], wellAt(60))[0].lines).toBeDefined();
});
