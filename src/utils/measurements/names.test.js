import fc from "fast-check";
import { countCharacters, createNamer, findTextProblems, fitName } from "./names";

test("equal names are numbered from 2, and a gap is filled", () => {
  const claim = createNamer(["Field A", "Field A (3)"]);
  expect(["Field A", "Field A", "Field B"].map(claim)).toEqual(["Field A (2)", "Field A (4)", "Field B"]);
});

test("the number fits within 60 characters without cutting an emoji in half", () => {
  const name = "🌾".repeat(60);
  expect(createNamer([name])(name)).toBe(`${"🌾".repeat(56)} (2)`);
});

test.each(["👩🏽‍🌾", "🇦🇩", "👍🏿", "❤️", "1️⃣", "🏴󠁧󠁢󠁳󠁣󠁴󠁿", "e\u0301"])(
  "%s is kept whole or left out, wherever the cut falls",
  (sign) => {
    for (let length = 52; length <= 60; length++) {
      const start = "x".repeat(length);
      const fits = length + countCharacters(sign) <= 60;
      expect(fitName(`${start}${sign}yyyyyyyyyy`).replace(/y+$/, "")).toBe(fits ? start + sign : start);
    }
  },
);

test("a name is the same however its accent was typed", () => {
  expect(createNamer(["Pr\u00e9"])("Pre\u0301")).toBe("Pre\u0301 (2)");
});

test.each([
  ["  ", "", { name: "empty", notes: null }],
  [` ${"a".repeat(60)} `, "🌾".repeat(1000), { name: null, notes: null }],
  ["a".repeat(61), "b".repeat(1001), { name: "long", notes: "long" }],
])("a name has 1 to 60 characters once trimmed, and notes up to 1,000 (%#)", (name, notes, problems) => {
  expect(findTextProblems({ name, notes })).toEqual(problems);
});

test("any run of names comes out distinct, trimmed and short enough", () => {
  const typed = fc.oneof(
    fc.constantFrom("A", "A (2)", "x".repeat(60), `${"x".repeat(56)} (2)`, `${"x".repeat(55)} yyyy`),
    fc.string({ unit: "grapheme", maxLength: 70 }),
  );
  const holds = (names) => {
    const claimed = names
      .map((name) => fitName(name))
      .filter(Boolean)
      .map(createNamer([]));
    expect(new Set(claimed).size).toBe(claimed.length);
    expect(claimed.filter((name) => countCharacters(name) > 60 || name !== name.trim())).toEqual([]);
  };
  fc.assert(fc.property(fc.array(typed, { maxLength: 30 }), holds), { seed: 2 });
});
