import english from "../../locales/en.json";
import { flatMapAround } from "../geo/plane.js";
import { createFormatter } from "../units/formatter.js";
import { ownUnit } from "../units/units.js";
import { findDeclaredGap } from "./declaredGap.js";
import { parsePitch } from "./pitch.js";
import { listQuantities, totalCostText } from "./quantities.js";
import { RATE_FORMAT } from "./rate.js";

const t = (key, values) =>
  key
    .split(".")
    .reduce((table, name) => table[name], english)
    .replace(/%\{(\w+)\}/g, (_match, name) => values[name]);
const words = { t, format: createFormatter("en", (word) => t(`units.symbol.${word}`)) };

const rateOf = (fields) => RATE_FORMAT.read({ id: "r", name: "Rate", createdAt: "2026-01-01", ...fields });
const field = (more) => ({ kind: "area", areaM2: 25_000, lengthM: 700, rateIds: ["r"], ...more });
const path = (more) => ({ kind: "distance", areaM2: null, lengthM: 100, rateIds: ["r"], ...more });
const answer = (fields, shapes) => listQuantities(shapes, { rates: [rateOf(fields)], groups: [] }, words)[0];

const PRICE = { kind: "price", unit: "ha", price: 12_000, currency: "EUR" };
const POSTS = { kind: "posts", unit: "m", spacingM: 3 };

test.each([
  [PRICE, "€30,000.00", ["2.5 ha × €12,000.00 = €30,000.00"]],
  [{ ...PRICE, unit: "m2", price: 0.035, currency: "zł" }, "875.00 zł", ["25,000 m² × 0.035 zł = 875.00 zł"]],
  [{ ...PRICE, unit: "m", price: 8, currency: "JPY" }, "¥5,600", ["700 m × ¥8 = ¥5,600"]],
  [
    { ...PRICE, unit: ownUnit({ dimension: "area", size: 2500, name: "Morgen" }), price: 5 },
    "€50.00",
    ["10 Morgen × €5.00 = €50.00"],
  ],
  [
    { kind: "amount", unit: "ha", amount: 180, material: "kg", wastePercent: 10, price: 0.5, currency: "USD" },
    "495.00 kg · $247.50",
    ["2.5 ha × 180 kg/ha = 450 kg", "450 kg + 10% waste = 495 kg", "495 kg × $0.50 = $247.50"],
  ],
  [{ ...POSTS, wastePercent: 5 }, "246 pcs", ["700 m ÷ 3 m, rounded up = 234 pcs", "234 pcs + 5% waste = 246 pcs"]],
  [{ kind: "volume", unit: "m3", depthM: 0.1 }, "2,500.00 m³", ["25,000 m² × 0.1 m = 2,500 m³"]],
  [{ kind: "volume", unit: "yd3", depthM: 0.1016 }, "3,322.19 yd³", ["269,098 ft² × 4 in = 3,322.19 yd³"]],
  [{ kind: "roof", unit: "m2", pitchDeg: 60 }, "50,000.00 m²", ["25,000 m² ÷ cos 60° = 50,000 m²"]],
])("%j gives %s", (rate, text, working) => expect(answer(rate, [field()])).toMatchObject({ text, working }));

test("a sum that its own digits do not give is marked as rounded", () => {
  expect(answer(PRICE, [field({ areaM2: 37_512.345 })]).working).toEqual(["3.75123 ha × €12,000.00 ≈ €45,014.81"]);
});

test("a path has a post at each end, and each shape is rounded up by itself", () => {
  expect(answer({ ...POSTS, spacingM: 2 }, [path({ lengthM: 100.000001 })]).value).toBe(51);
  expect(answer(POSTS, [path(), path(), field()]).value).toBe(35 + 35 + 234);
});

test("a group's rate applies once to each of its shapes that it suits", () => {
  const saved = { rates: [rateOf(PRICE)], groups: [{ id: "farm", rateIds: ["r", "deleted"] }] };
  const member = { groupId: "farm", rateIds: undefined };
  const shapes = [field(member), field({ groupId: "farm" }), path(member), field({ rateIds: [] })];
  expect(listQuantities(shapes, saved, words)).toMatchObject([{ shapeCount: 2, cost: 60_000 }]);
  expect(listQuantities([path()], saved, words)).toEqual([]);
});

test("costs add up within a currency only", () => {
  const quantities = ["EUR", "USD", "EUR"].map((currency) => answer({ ...PRICE, currency }, [field()]));
  expect(totalCostText(quantities, words)).toBe("€60,000.00 + $30,000.00");
});

test.each([
  { ...PRICE, price: undefined },
  { ...PRICE, unit: "kmh" },
  { ...POSTS, spacingM: 0 },
  { kind: "roof", unit: "m2", pitchDeg: 90 },
])("%j is not a rate", (fields) => expect(() => rateOf(fields)).toThrow());

test.each([
  ["30", 30],
  ["22,5°", 22.5],
  ["12/12", 45],
  ["6 in 12", 26.565],
  ["1:2", 26.565],
  ["100 %", 45],
  ["%50", 26.565],
  ["30 Grad", 30],
  ["30 градусов", 30],
  ["30度", 30],
  ["５寸", 26.565],
])("a pitch of %s is %d°", (text, degrees) => expect(parsePitch(text)).toBeCloseTo(degrees, 3));

test.each(["", "90", "-5", "6/0", "steep", "1.2.3"])("%j is not a pitch", (text) => expect(parsePitch(text)).toBeNaN());

describe("declared against measured", () => {
  const saved = { rates: [rateOf({ ...PRICE, wastePercent: 50 })], groups: [] };

  test("an unsaved drawing is measured, and its cut-out's edge can shift too", () => {
    const { toPoint } = flatMapAround([{ lat: 52, lng: 5 }]);
    const square = (from, to) =>
      [
        [from, from],
        [to, from],
        [to, to],
        [from, to],
      ].map(([x, y]) => toPoint({ x, y }));
    const drawing = { kind: "area", points: square(0, 100), holes: [square(10, 20)], rateIds: ["r"] };
    expect(findDeclaredGap([{ ...drawing, declaredAreaM2: 10_000 }], saved)).toMatchObject({
      differenceM2: expect.closeTo(-100, 1),
      shiftM2: expect.closeTo(440, 1),
      worths: [{ difference: expect.closeTo(-120, 1), shift: expect.closeTo(528, 1) }],
    });
  });

  test("a parcel in parts counts once in a group, and whole by itself", () => {
    const part = field({ declaredAreaM2: 51_000, part: { number: 1, count: 2, otherPartsM2: 25_000 } });
    const whole = { declaredM2: 51_000, measuredM2: 50_000 };
    expect(findDeclaredGap([part, part, field()], saved)).toMatchObject({ ...whole, shiftM2: 1400, shapeCount: 2 });
    expect(findDeclaredGap([part], saved)).toMatchObject({ ...whole, isPart: true });
    expect(findDeclaredGap([field(), path({ declaredAreaM2: 5 })], saved)).toBeNull();
  });
});
