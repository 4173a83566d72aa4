import { planRecords } from "./mergeRecords.js";

const SEED = { id: "a", name: "Seed", price: 40, createdAt: "2026-01-01T00:00:00.000Z" };
const DEARER = { ...SEED, price: 55 };

test("a record that is only filed elsewhere is no conflict, and one that is not here is missing", () => {
  const other = { ...SEED, id: "b" };
  expect(planRecords([{ ...SEED, groupId: "farm" }], [SEED, other, other])).toEqual({
    missing: [other],
    changed: [],
    conflictCount: 0,
  });
});

test.each([
  ["both", [{ ...SEED, id: "a~1", name: "Seed (2)" }]],
  ["device", []],
  ["backup", [SEED]],
])("where the two differ, keeping %s", (keep, changed) => {
  expect(planRecords([DEARER], [SEED], keep)).toEqual({ missing: [], changed, conflictCount: 1 });
});

test("a second restore finds the first one's copy, and a third version does not replace it", () => {
  const here = [DEARER, ...planRecords([DEARER], [SEED]).changed];
  expect(planRecords(here, [SEED]).conflictCount).toBe(0);
  expect(planRecords(here, [{ ...SEED, price: 7 }]).changed).toMatchObject([{ id: "a~2", name: "Seed (3)", price: 7 }]);
});
