import { TRANSLATIONS } from "../../locales";
import { LANGUAGES } from "../languages.js";
import { createFormatter } from "./formatter.js";
import { parseNumber, parseSize } from "./typedSize.js";
import { describeUnit, ownUnit, sizeOf, unitsOf } from "./units.js";

const FT = 0.3048;
const read = (text, unit, options) => parseSize(text, unit, { decimalMark: ".", ...options });
const near = (value) => ({ value: expect.closeTo(value, 3) });

test.each([
  ["10.5", 10.5],
  ["10,5", 10.5],
  [" 1 200 ", 1200],
  ["1'200", 1200],
  ["1,200.5", 1200.5],
  ["1.200,5", 1200.5],
  ["0,125", 0.125],
  ["1.250", 1.25],
  ["0.4 KM", 400],
  ["１０", 10],
  ["१२ मीटर", 12],
  ["-5", -5],
  ["35 см", 0.35],
  ["5' 6\"", 5.5 * FT],
  ["5′6″", 5.5 * FT],
  ["5 ft 6", 5.5 * FT],
  ["5ft2", 5 * FT + 0.0508],
  ["5'-6\"", 5.5 * FT],
  ["5 feet and 6 1/2 inches", 5 * FT + 6.5 * 0.0254],
  ["2½ yards", 7.5 * FT],
  ["1 km 200 m", 1200],
  ["2m40", 2.4],
  ["1,320 ft", 1320 * FT],
])("the length %s is %d m", (text, meters) => expect(read(text, "m")).toEqual(near(meters)));

test.each([
  ["1,5", 15_000],
  ["2 500 m²", 2500],
  ["2500m2", 2500],
  ["2 Acres", 8093.7128],
  ["2 ac 14 guntha", 9510.1125],
  ["2 acres, 14 guntas", 9510.1125],
  ["1 ha 23 a 45 ca", 12_345],
  ["1 ha 500 m2", 10_500],
  ["1,20,000 sq. ft.", 120_000 * FT * FT],
  ["12,000 sq ft", 12_000 * FT * FT],
  ["1 ha 2,500 m²", 12_500],
  ["3 Ac. 20 Gts", 3.5 * 43_560 * FT * FT],
  ["6 соток", 600],
  ["40 кв. м", 40],
  ["3 Dönüm", 3000],
  ["121坪", 400],
  ["4 kanal 10 marla", 90 * 272.25 * FT * FT],
  ["2 alqueires paulistas", 48_400],
  ["3 sào Bắc Bộ", 1080],
  ["12 metros cuadrados", 12],
])("the area %s is %d m²", (text, areaM2) => expect(read(text, "ha")).toEqual(near(areaM2)));

test.each([
  ["", "notANumber"],
  ["ten", "notANumber"],
  ["1.2.3", "notANumber"],
  ["2 14", "notANumber"],
  ["2 ac 14", "notANumber"],
  ["14 guntha 2 ac", "notANumber"],
  ["2-3", "notANumber"],
  ["1/0", "notANumber"],
  ["1,250", "ambiguous"],
  ["3 km", "unknownUnit"],
  ["3 constructor", "unknownUnit"],
  ["3 bigha", "regional"],
  ["2 alqueires", "regional"],
])("%j is refused as %s", (text, error) => expect(read(text, "ha").error).toBe(error));

test("the field's unit and the language's decimal mark apply", () => {
  expect(read("1,250", "km", { decimalMark: "," })).toEqual({ value: 1250 });
  expect(read("1.250", "m", { decimalMark: "," })).toEqual({ error: "ambiguous" });
  expect(read("1.250", "m2", { decimalMark: "," })).toEqual({ value: 1250 });
  expect(read("2 m 4", "m")).toEqual({ error: "notANumber" });
  expect(read("2 ac 14", "acre+guntha")).toEqual(near(9510.1125));
});

test.each([
  ["25,000", ".", 25_000],
  ["25.000", ",", 25_000],
  ["1.459", ".", 1.459],
  ["0,125", ".", 0.125],
])("the price %s, with the decimal mark %s, is %d", (text, decimalMark, price) =>
  expect(parseNumber(text, decimalMark, { hasNoThousandths: true })).toBe(price),
);

test("a name that differs by region is the user's own", () => {
  expect(read("1 bigha 2 katha", "ha", { known: ["bighaAssam"] })).toEqual(near(20_160 * FT * FT));
  expect(read("1 bigha 2 katha", "bighaBengal")).toEqual(near(15_840 * FT * FT));
  expect(read("1 kanal", "marlaLahore")).toEqual(near(4500 * FT * FT));
  const own = ownUnit({ dimension: "area", size: 1500, name: "Bigha" });
  expect(read("2 bigha", "ha", { known: [own] })).toEqual({ value: 3000 });
  expect(read("2 bighas", "ha", { known: [own, "bighaAssam"] })).toEqual({ value: 3000 });
});

test.each(Object.keys(LANGUAGES))("%s reads back what it writes, in every unit", async (language) => {
  const { units } = (await TRANSLATIONS[language]()).default;
  const format = createFormatter(language, (word) => units.symbol[word]);
  for (const unit of [...unitsOf("area"), ...unitsOf("length")]) {
    const { word, parts } = describeUnit(unit);
    const texts = [format.inUnit(123.5 * sizeOf(unit), unit), `123.5 ${units.name[word]}`];
    for (const text of texts.slice(0, parts || word === "square" ? 1 : 2)) {
      const { value } = read(text, describeUnit(unit).dimension === "area" ? "m2" : "m", {
        decimalMark: format.decimalMark,
        known: [unit],
      });
      expect([text, value / sizeOf(unit)]).toEqual([text, expect.closeTo(123.5, 3)]);
    }
  }
});
