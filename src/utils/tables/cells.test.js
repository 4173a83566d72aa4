import { parseAmount, parseDecimal, parsePosition } from "./cells.js";

test("reads numbers with a decimal point or comma, and nothing else", () => {
  const cells = ["46.5", " 46,5 ", "−3", "'-1,5", "1E-2", "(2,5)", "2.5-", "４７．５", "90 °"];
  expect(cells.map(parseDecimal)).toEqual([46.5, 46.5, -3, -1.5, 0.01, -2.5, -2.5, 47.5, 90]);
  for (const text of ["", "1.234,5", "0x10", "12 m", undefined]) expect(parseDecimal(text)).toBeNaN();
});

test("reads amounts with any thousands marks", () => {
  for (const cell of ["5,300,000.25", "5.300.000,25", "5 300 000,25", "5'300'000.25", "53,00,000.25", "5300000.25"]) {
    expect(parseAmount(cell)).toBe(5_300_000.25);
  }
  expect([parseAmount("1,234", true), parseAmount("1,234", false)]).toEqual([1234, 1.234]);
  expect(parseAmount("1,2,3")).toBeNaN();
});

test("reads a position from two cells or one, in decimals or with minutes", () => {
  const rows = [{ lat: "46,5", lng: "-7,25" }, { lat: "46°30′N", lng: "7°15′W" }, { position: "46.5, -7.25" }];
  for (const row of rows) expect(parsePosition(row)).toEqual({ lat: 46.5, lng: -7.25 });
  for (const row of [{}, { lat: "46.5" }, { lat: "95", lng: "2" }, { lat: "n/a", lng: "2" }]) {
    expect(parsePosition(row)).toBeNull();
  }
});
