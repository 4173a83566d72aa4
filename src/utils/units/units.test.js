import english from "../../locales/en.json";
import COUNTRY_BOXES from "../geo/countryBoxes.json";
import { createFormatter } from "./formatter.js";
import { LOCAL_UNITS } from "./localUnits.js";
import { findNameProblem } from "./ownUnit.js";
import { suggestUnits } from "./suggestions.js";
import { describeUnit, ownUnit, sizeOf, unitsOf } from "./units.js";
import { unitTitle } from "./unitTitle.js";

const t = (key) => key.split(".").reduce((table, name) => table[name], english);
const format = createFormatter("en", (word) => t(`units.symbol.${word}`));

// In m², as the sources in docs/units.md print them.
test.each([
  ["tsubo", 3.3058],
  ["pyeong", 3.3058],
  ["guntha", 101.17],
  ["cent", 40.4686],
  ["marla", 25.2929],
  ["kanal", 505.857],
  ["marlaLahore", 20.9],
  ["bighaPucca", 2529.285],
  ["bighaKachha", 1618.74],
  ["bighaPunjab", 2023.43],
  ["bighaHills", 809.37],
  ["bighaNepal", 6772.63],
  ["kathaPucca", 126.4643],
  ["kathaBengal", 66.89],
  ["kathaAssam", 267.5608],
])("one %s is %d m²", (unit, areaM2) => expect(sizeOf(unit)).toBeCloseTo(areaM2, 2));

test("every unit has a name of its own, and every country a box", () => {
  const titles = [...unitsOf("area"), ...unitsOf("length")].map((unit) => unitTitle(unit, t));
  expect(new Set(titles).size).toBe(titles.length);
  expect(titles.join()).not.toContain("undefined");
  expect(unitTitle("bighaAssam+kathaAssam", t)).toBe("Bigha + Katha (Assam)");
  const places = Object.values(LOCAL_UNITS).flatMap(({ where }) => where);
  expect(places.filter((place) => typeof place === "string" && !COUNTRY_BOXES[place])).toEqual([]);
});

test.each([
  [9510.11, "acre+guntha", "2 ac 14 guntha"],
  [4046.8, "acre+guntha", "1 ac"],
  [150, "acre+guntha", "1.5 guntha"],
  [2, "acre+guntha", "0 guntha (2.00 m²)"],
  [1.6764, "ft+in", "5 ft 6 in"],
  [1.8285, "ft+in", "6 ft"],
  [0, "ft+in", "0 in"],
  [40, "alqueirePaulista", "0.00 alqueire (40.00 m²)"],
  [3000, ownUnit({ dimension: "area", size: 1200, name: "Morgen" }), "2.50 Morgen"],
])("%d in %s reads %s", (base, unit, text) => expect(format.quantity(base, unit)).toBe(text));

test.each([
  ["Pune", 18.5, 73.9, "acre+guntha", "bighaBengal"],
  ["Kanyakumari", 8.1, 77.5, "cent", "kanal"],
  ["Srinagar", 34.1, 74.8, "kanal+marla", "guntha"],
  ["Patna", 25.6, 85.1, "bighaPucca", "kanal"],
  ["Hanoi", 21, 105.8, "saoNorth", "saoSouth"],
  ["Nemuro", 43.3, 145.6, "tsubo", "pyeong"],
  ["Porto Alegre", -30, -51.2, "alqueirePaulista", "alqueireNorte"],
  ["Moscow", 55.8, 37.6, "sotka", "donum"],
  ["Konya", 37.9, 32.5, "donum", "sotka"],
  ["Miami", 25.8, -80.2, "square", "are"],
])("%s is offered its own units", (_place, lat, lng, own, other) => {
  expect(suggestUnits({ lat, lng }, "area")).toContain(own);
  expect(suggestUnits({ lat, lng }, "area")).not.toContain(other);
});

test("a place with no local units gets none", () => {
  expect(suggestUnits({ lat: -1.3, lng: 36.8 }, "area")).toEqual([]);
});

test("an own unit needs a size, and a name that can be typed and means nothing else", () => {
  expect(["own:area:0:x", "own:area:1e999:x", "own:speed:1:x", "constructor"].filter(describeUnit)).toEqual([]);
  const own = [{ dimension: "area", name: "Morgen" }];
  const problems = ["bigha", "बीघा", "plot 2", "Acres", "morgen"].map((name) => findNameProblem(name, "area", own));
  expect(problems).toEqual([undefined, undefined, "badName", "taken", "taken"]);
});
