import fc from "fast-check";
import { coordinateText } from "./coordinateText";
import { parseCoordinates } from "./parseCoordinates";

const RUNS = { seed: 7, numRuns: 300 };
const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });

function expectToRead(text, { lat, lng }, digits = 6) {
  expect({ text, ...parseCoordinates(text) }).toEqual({
    text,
    lat: expect.closeTo(lat, digits),
    lng: expect.closeTo(lng, digits),
  });
}

test.each([
  "48.858222, 2.2945",
  "48.858222,2.2945",
  "  48.858222   2.2945\n",
  "48.858222\t2.2945",
  "48,858222 2,2945",
  "48,858222, 2,2945",
  "48,858222; 2,2945",
  "48,858222,2,2945",
  "(48.858222, 2.2945)",
  "+48.858222 / +2.2945",
  "geo:48.858222,2.2945",
  "Lat: 48.858222, Lon: 2.2945",
  "latitude 48.858222 longitude 2.2945",
  "48.858222° N, 2.2945° E",
  "N48.858222 E2.2945",
  "2.2945E 48.858222N",
  "48°51′29.6″N 2°17′40.2″E",
  `48°51'29.6"N, 2°17'40.2"E`,
  "48º 51’ 29,6” n 2º 17’ 40,2” e",
  "48°51'29.6''N2°17'40.2''E",
  "48 51 29.6 N 2 17 40.2 E",
  "48 51 29.6, 2 17 40.2",
  "48:51:29.6N 2:17:40.2E",
  "N 48° 51.49333 E 002° 17.67",
  "４８.858222，2.2945",
])("reads %j", (text) => expectToRead(text, { lat: 48.858222, lng: 2.2945 }));

test.each([
  ["-33.5, -70.25", -33.5, -70.25],
  ["−33,5 −70,25", -33.5, -70.25],
  ["33°30′S 70°15′W", -33.5, -70.25],
  ["-0°30', -0°15'", -0.5, -0.25],
  ["48, 2", 48, 2],
  ["48.5, 2", 48.5, 2],
])("reads the signs of %j", (text, lat, lng) => expectToRead(text, { lat, lng }));

test.each([
  "",
  "Paris",
  "48.85",
  "48,85",
  "Route 66",
  "12 Main Street 4",
  "91, 10",
  "10, 181",
  "48°61′N 2°E",
  "48.5°30′N 2°E",
  "48N 2S",
  "-48N 2E",
  "1, 2, 3",
  "48,5,2",
  "Lon: 2.29, Lat: 48.85",
])("refuses %j", (text) => expect(parseCoordinates(text)).toBeNull());

test("reads back what the app writes, also with decimal commas", () => {
  fc.assert(
    fc.property(anyPoint, fc.constantFrom(".", ","), (point, mark) => {
      expectToRead(coordinateText(point, "decimal").replaceAll(".", mark), point);
      expectToRead(coordinateText(point, "dms").replaceAll(".", mark), point, 4);
    }),
    RUNS,
  );
});

test("any text gives null or a point on the Earth", () => {
  const scraps = fc.string({ unit: fc.constantFrom(..."0123456789 .,;-°'\"NSEW"), maxLength: 16 });
  fc.assert(
    fc.property(fc.oneof(scraps, fc.string({ unit: "binary" })), (text) => {
      const point = parseCoordinates(text);
      return point === null || (Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180);
    }),
    { ...RUNS, numRuns: 2000 },
  );
});

test("DMS never shows 60 seconds", () => {
  expect(coordinateText({ lat: 10.999999, lng: -0.0000001 }, "dms")).toBe("11°0′0.0″N 0°0′0.0″E");
});
