import { SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../../../test/sampleMeasurements";
import { pointAt } from "../geo/geodesic";
import { planMerge } from "./merge";

test("a copy under another id is left out, but not the same outline with a pond cut from it", () => {
  const copy = sampleMeasurement({ id: "copy" });
  const withPond = sampleMeasurement({ id: "pond", holes: [squareAt(pointAt(SAMPLE_ORIGIN, 45, 30), 20)] });
  expect(planMerge([sampleMeasurement()], [copy, withPond])).toEqual({
    added: [{ ...withPond, name: "Field A (2)" }],
    updated: [],
  });
});
