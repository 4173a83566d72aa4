import { classColumns, classify } from "./classes";

const COLORING = { palette: ["#111111", "#222222"], blankColor: "#999999" };
const recordsOf = (crops) =>
  crops.map((crop, at) => ({ attributes: [["id", `${at}`], ...(crop ? [["crop", crop]] : [])] }));

test("a column gives each value a group and a colour, whatever its case", () => {
  const sorted = classify(recordsOf(["Wheat", "Oats", "WHEAT", ""]), { groupColumn: "crop" }, COLORING);
  expect(sorted.map(({ group }) => group)).toEqual(["Wheat", "Oats", "WHEAT", undefined]);
  expect(sorted.map(({ color }) => color)).toEqual(["#111111", "#222222", "#111111", "#999999"]);
});

test("200 values get 200 colours, and a column with more is not offered", () => {
  const records = recordsOf(Array.from({ length: 300 }, (_, at) => `crop ${at % 200}`));
  expect(classColumns(records, [{ key: "id" }, { key: "crop" }, { key: "name" }])).toEqual([{ key: "crop" }]);
  const colors = new Set(classify(records, { colorColumn: "crop" }, COLORING).map(({ color }) => color));
  expect([...colors].filter((color) => /^#[\dA-F]{6}$/.test(color))).toHaveLength(200);
});
