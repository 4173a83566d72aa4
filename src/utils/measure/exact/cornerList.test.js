import fc from "fast-check";
import { readCornerList, withoutRepeats } from "./cornerList";

const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((own) => own / 1e5);
const points = fc.array(fc.record({ lat: degrees(89), lng: degrees(179) }), { minLength: 3, maxLength: 12 });
const comma = (text) => text.replace(".", ",");
const hemisphere = (text, letters) => `${text.replace("-", "")}° ${letters[Number(text.startsWith("-"))]}`;

test.each(
  [
    ["lines", "", (a, b) => `${a}, ${b}`, "\r\n\r\n"],
    ["numbered lines", "North field 2\n", (a, b, n) => `${n}. ${a} ${b}`, "\n"],
    ["numbers and decimal commas", "", (a, b, n) => `${n} ${comma(a)} ${comma(b)}`, "\n"],
    ["names and remarks", "", (a, b, n) => `Corner ${n}: ${a}, ${b} (gate)`, "\n"],
    ["letters", "", (a, b, n) => `${"ABCDEFGHIJKL"[n - 1]}: ${hemisphere(a, "NS")} ${hemisphere(b, "EW")}`, "\n"],
    ["a spreadsheet", "Point\tLatitude\tLongitude\n", (a, b, n) => `P${n}\t${comma(a)}\t${comma(b)}`, "\n"],
    ["longitude first", "id,lon,lat,height\n", (a, b, n) => `${n},${b},${a},12.5`, "\n"],
    ["longitude first with decimal commas", "X;Y\n", (a, b) => `${comma(b)};${comma(a)}`, "\n"],
    ["longitude first with short names", "lon,lat,name\n", (a, b, n) => `${b},${a},${"ABCDEFGHIJKL"[n - 1]}`, "\n"],
    ["a Russian header", "Долгота;Широта\n", (a, b) => `${comma(b)};${comma(a)}`, "\n"],
    ["a Japanese header", "経度,緯度\n", (a, b) => `${b},${a}`, "\n"],
    ["a header of loose words", "No Boylam Enlem\n", (a, b, n) => `${n} ${b} ${a}`, "\n"],
    ["a title that is no header", "East field, north end\n", (a, b) => `${a}, ${b}`, "\n"],
    ["a list between areas", "Field 7, 12.5 ha\n", (a, b) => `${a}, ${b}`, "\n", "\nTotal 30.9 acres"],
    ["compass names", "", (a, b) => `NW ${a} ${b}`, "\n"],
    ["links in one line", "Corners: ", (a, b) => `https://maps.google.com/?q=${a},${b}`, ", "],
    ["a bare GeoJSON ring", "[[", (a, b) => `[${b}, ${a}]`, ", ", "]]"],
    ["KML with heights", "<LinearRing><coordinates>\n", (a, b) => `${b},${a},35.2`, " ", "</coordinates></LinearRing>"],
    ["KML without them", "<coordinates>", (a, b) => `${b},${a}`, "\n", "\n</coordinates>"],
    ["quoted cells", "", (a, b, n) => `"${n}","${comma(a)}","${comma(b)}"`, "\n"],
    ["bare letters", "", (a, b, n) => `${"ABCDEFGHIJKL"[n - 1]} ${a} ${b}`, "\n"],
    ["named corners", "", (a, b) => `NW corner ${a}, ${b}`, "\n"],
    ["links", "", (a, b) => `https://www.google.com/maps?q=${a},${b}`, "\n"],
    ["one line", "", (a, b) => `(${a}, ${b})`, ", "],
    ["one line with semicolons", "", (a, b) => `${hemisphere(a, "NS")} ${hemisphere(b, "EW")}`, "; "],
    ["WKT", "POLYGON ((", (a, b) => `${b} ${a}`, ", ", "))"],
    ["GeoJSON", '{"type":"Polygon","coordinates":[[', (a, b) => `[${b},${a},3]`, ",\n", "]]}"],
    ["KML", "", (a, b) => `${b},${a},0`, " "],
  ].map(([name, head, write, gap, tail = ""]) => ({ name, head, write, gap, tail })),
)("any corners read back from $name", ({ head, write, gap, tail }) => {
  fc.assert(
    fc.property(points, (own) => {
      const rows = own.map(({ lat, lng }, index) => write(lat.toFixed(5), lng.toFixed(5), index + 1));
      expect(readCornerList(head + rows.join(gap) + tail, "en")).toEqual({ points: own });
    }),
    { seed: 12, numRuns: 25 },
  );
});

test("grid references are read too", () => {
  const [corner] = readCornerList("1 31U 448252 5411933\n2 31U 448352 5411933", "en").points;
  expect(corner).toEqual({ lat: expect.closeTo(48.8582, 4), lng: expect.closeTo(2.2945, 4) });
});

test.each([
  `Vértice Longitude Latitude\nV1 -47°30'36,00" -15°45'00,00"`,
  "Longitude;Latitude\n47°30'36\" W;15°45' S",
  "lat,ns,lon,ew\n15.75,S,47.51,W",
])("the header's order holds for %s", (text) => {
  expect(readCornerList(text, "en").points).toEqual([{ lat: -15.75, lng: expect.closeTo(-47.51, 9) }]);
});

test("a line that cannot be read is named, and never skipped", () => {
  expect(readCornerList("48.1, 2.1\n\n48.2\n48.3, 2.3", "en")).toEqual({ problem: "unreadable", line: 3 });
  expect(readCornerList("48.1, 2.1\nS 33.1, 151.2", "en")).toEqual({ problem: "unreadable", line: 2 });
  expect(readCornerList("POLYGON((0 0,9 0,9 9),(1 1,2 1,2 2))", "en").problem).toBe("unreadable");
  expect(readCornerList("48.1, 2.1\n".repeat(3000), "en")).toEqual({ problem: "tooMany" });
});

test("a ring drops the corner that closes it, and a path keeps it", () => {
  const { points: listed } = readCornerList("1.5 1.5\n2.5 1.5\n2.5 1.5\n2.5 2.5\n1.5 1.5", "en");
  expect([true, false].map((isRing) => withoutRepeats(listed, isRing).length)).toEqual([3, 4]);
});
