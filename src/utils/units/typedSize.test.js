import { parseSize } from "./typedSize";
import { AREA_UNITS } from "./units";

test.each([
  ["1,5", { value: 15_000 }],
  ["2 500 m²", { value: 2500 }],
  ["2 Acres", { value: 2 * AREA_UNITS.acre }],
  ["1.500", { error: "ambiguous" }],
  ["3 km", { error: "notANumber" }],
  ["3 constructor", { error: "notANumber" }],
])("the area %s", (text, result) => {
  expect(parseSize(text, AREA_UNITS, "ha", ",")).toEqual(result);
});
