import { byCreation, searchItems, sortMeasurements } from "./listing";

const ITEMS = [
  { name: "O’Brien’s top field", notes: "" },
  { name: "Champ de l'église", notes: "Blé", attributes: [["crop", "Spelt"]] },
  { name: "П'ятихатки", address: "Main street" },
];

test.each([
  ["field o'brien", 0],
  ["OBRIENS", 0],
  ["l’eglise ble", 1],
  ["l´église", 1],
  ["spelt champ", 1],
  ["пʼятихатки street", 2],
])("“%s” finds its one item", (query, index) => expect(searchItems(ITEMS, query)).toEqual([ITEMS[index]]));

test("a batch keeps the order that it was given, whichever way the list runs", () => {
  const batch = ["z", "a", "m"].map((id, batchIndex) => ({ id, batchIndex, createdAt: "2026-01-01T00:00:00.000Z" }));
  const stored = [...batch, { id: "old", createdAt: "2025-01-01T00:00:00.000Z" }].reverse().sort(byCreation);
  expect(stored.map(({ id }) => id)).toEqual(["old", "z", "a", "m"]);
  expect(sortMeasurements(stored, "newest").map(({ id }) => id)).toEqual(["z", "a", "m", "old"]);
});
