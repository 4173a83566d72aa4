import { SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../../../test/sampleMeasurements";
import { pointAt } from "../geo/geodesic";
import { planMerge } from "./merge";

test("a copy under another id is left out, but not the same outline with a pond cut from it", () => {
  const copy = sampleMeasurement({ id: "copy" });
  const withPond = sampleMeasurement({ id: "pond", holes: [squareAt(pointAt(SAMPLE_ORIGIN, 45, 30), 20)] });
  expect(planMerge([sampleMeasurement()], [copy, withPond])).toEqual({
    added: [{ ...withPond, name: "Field A (2)" }],
    updated: [],
    conflictCount: 0,
  });
});

describe("a measurement that differs from the backup's", () => {
  const [earlier, later] = ["2025-06-01T00:00:00.000Z", "2025-07-01T00:00:00.000Z"];
  const version = (sideM, updatedAt) => sampleMeasurement({ points: squareAt(SAMPLE_ORIGIN, sideM), updatedAt });

  test.each([
    [earlier, later],
    [later, earlier],
  ])("edited here on %s and there on %s, is kept beside it, once", (here, there) => {
    const [own, record] = [version(50, here), version(70, there)];
    const { added, updated, conflictCount } = planMerge([own], [record]);
    expect([updated, conflictCount]).toEqual([[], 1]);
    expect(added).toEqual([{ ...record, id: expect.not.stringMatching(/^field-a$/), name: "Field A (2)" }]);
    expect(planMerge([own, ...added], [record])).toEqual({ added: [], updated: [], conflictCount: 0 });
  });

  test("stays alone, or gives way, where the user says so", () => {
    const [own, record] = [version(50, later), version(70, earlier)];
    expect(planMerge([own], [record], "device")).toEqual({ added: [], updated: [], conflictCount: 1 });
    expect(planMerge([own], [record], "backup")).toEqual({ added: [], updated: [record], conflictCount: 1 });
  });

  test("only in its group or colour takes what it lacks, and is not doubled", () => {
    const own = sampleMeasurement({ color: "#111111" });
    const plan = planMerge([own], [sampleMeasurement({ color: "#222222", groupId: "farm" })]);
    expect(plan).toEqual({ added: [], updated: [{ ...own, groupId: "farm" }], conflictCount: 0 });
  });
});
