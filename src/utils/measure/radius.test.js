import { parseRadius } from "./radius.js";

test.each([
  ["10.5", 10.5],
  ["10,5", 10.5],
  [" 1 200 ", 1200],
  ["1,200.5", 1200.5],
  ["1.200,5", 1200.5],
  ["0,125", 0.125],
  ["1.250", 1.25],
  ["0.4 KM", 400],
  ["１０", 10],
  ["100000", 100_000],
])("%s is %d m", (text, radiusM) => expect(parseRadius(text, "m", ".")).toEqual({ radiusM }));

test.each([
  ["", "notANumber"],
  ["ten", "notANumber"],
  ["1.2.3", "notANumber"],
  ["1,250", "ambiguous"],
  ["0", "outOfRange"],
  ["-5", "outOfRange"],
  ["100000.01", "outOfRange"],
])("%j is refused as %s", (text, error) => expect(parseRadius(text, "m", ".")).toEqual({ error }));

test("the chosen unit and the language's decimal mark apply", () => {
  expect(parseRadius("1,250", "km", ",")).toEqual({ radiusM: 1250 });
  expect(parseRadius("1.250", "m", ",")).toEqual({ error: "ambiguous" });
});
