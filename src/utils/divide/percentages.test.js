import { parsePercentages } from "./percentages";

test.each([
  ["50 30 20", ".", [50, 30, 20]],
  ["50%, 30%", ".", [50, 30, 20]],
  ["50,30,20", ",", [50, 30, 20]],
  ["60,40", ".", [60, 40]],
  ["12,5; 37,5", ",", [12.5, 37.5, 50]],
  ["12,5", ".", [12.5, 87.5]],
  ["33.3/33.3/33.3", ".", [33.3, 33.3, 33.3]],
  ["２５％、７５％", ".", [25, 75]],
])("%s", (text, decimalMark, weights) => {
  expect(parsePercentages(text, decimalMark)).toEqual({ weights });
});

test.each([
  ["", "notPercentages"],
  ["100", "notPercentages"],
  ["half", "notPercentages"],
  ["50 0 20", "notPercentages"],
  ["-10 50", "notPercentages"],
  ["1/3 2/3", "notPercentages"],
  ["½", "notPercentages"],
  ["2:1", "notPercentages"],
  ["60 50", "overHundred"],
])("“%s” is refused", (text, error) => {
  expect(parsePercentages(text, ".")).toEqual({ error });
});
