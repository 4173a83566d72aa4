import fc from "fast-check";
import TYPED from "../../../../test/fixtures/typedPositions.json";
import { coordinateText } from "./coordinateText";
import { parseCoordinates } from "./parseCoordinates";
import { readPosition } from "./readPosition";

const RUNS = { seed: 7, numRuns: 300 };
const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });

function expectToRead(text, { lat, lng, language }, digits = 6) {
  expect({ text, ...parseCoordinates(text, language) }).toEqual({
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
  "Lon: 2.2945, Lat: 48.858222",
  '{"lat": 48.858222, "lng": 2.2945}',
  '"48.858222, 2.2945"',
  "48.858222, 2.2945, 35 m",
  "Breite 48,858222 Länge 2,2945",
  "48° 51′ 29,6″ nördlicher Breite, 2° 17′ 40,2″ östlicher Länge",
  "48° 51′ 29,6″ de latitude nord, 2° 17′ 40,2″ de longitude est",
  "48° 51′ 29,6″ NB, 2° 17′ 40,2″ OL",
  "48°51′29,6″ пн. ш. 2°17′40,2″ сх. д.",
  "48,858222° szerokości północnej, 2,2945° długości wschodniej",
  "북위 48도 51분 29.6초, 동경 2도 17분 40.2초",
  "48.858222° उत्तर, 2.2945° पूर्व",
  "48 độ 51 phút 29,6 giây vĩ độ Bắc, 2 độ 17 phút 40,2 giây kinh độ Đông",
  "48 deg 51' 29.60\" N, 2 deg 17' 40.20\" E",
  "۴۸٫۸۵۸۲۲۲، ۲٫۲۹۴۵",
  "๔๘.๘๕๘๒๒๒ ๒.๒๙๔๕",
  "\u202a48.858222\u202c, \u20662.2945\u2069",
  "geo:0,0?q=48.858222,2.2945(Eiffel Tower)",
  "geo:48.858222,2.2945,35;crs=wgs84",
  "https://www.google.fr/maps/place/Tour+Eiffel/@48.85,2.28,15z/data=!4m6!3m5!8m2!3d48.858222!4d2.2945!16zL20",
  "https://www.google.com/maps/place/48%C2%B051'29.6%22N+2%C2%B017'40.2%22E/@48.85,2.28,17z",
  "https://www.google.com/maps/search/?api=1&query=48.858222%2C2.2945",
  "https://www.google.com/maps/search/48.858222,+2.2945?entry=tts",
  "https://www.google.com/maps/dir/48.1,2.1/48.858222,2.2945/@48.5,2.2,9z",
  "Meet here: https://maps.google.com/?q=48.858222,2.2945 at noon",
  "maps.google.com/maps?q=loc:48.858222, 2.2945",
  "https://maps.apple.com/?ll=48.858222,2.2945&q=Dropped%20Pin",
  "https://maps.apple.com/place?coordinate=48.858222%2C2.2945&name=Marked",
  "https://www.openstreetmap.org/?mlat=48.858222&mlon=2.2945#map=12/48.8/2.3",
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
  "48.858222, 2.294500, 48.859111, 2.295611",
  "Lat: 48.85, Lat: 2.29",
  "48 Nord, 2 Sud",
  "61U 448251 5411932",
  "31C 448251 5411932",
  "31U DQ 4825 119",
  "SRID=3857;POINT (2.2945 48.858222)",
  "geo:48.8,2.3;crs=moon",
])("refuses %j", (text) => expect(parseCoordinates(text)).toBeNull());

test.each(TYPED)("reads $text", ({ text, ...point }) => expectToRead(text, point));

test.each([
  ["23°33′S 46°38′O", "pt-BR", -23.55, -46.633333],
  ["8°30′S 125°30′L", "en", -8.5, 125.5],
  ["33,5 sur 70,5 oeste", "de", -33.5, -70.5],
  ["33,5 G 70,5 B", "vi", -33.5, -70.5],
  ["33,5 N 70,5 T", "en", -33.5, -70.5],
  ["21.5 N 105.5 E", "vi", 21.5, 105.5],
  ["52,5 N 5,5 O", "nl", 52.5, 5.5],
  ["南緯33.5度 西経70.5度", "en", -33.5, -70.5],
])("reads the words of %j for a user of %s", (text, language, lat, lng) => expectToRead(text, { lat, lng, language }));

// The grid references are GeoConvert's.
test.each([
  ["31U 448251.82 5411935.12", 48.858222, 2.2945],
  ["31UDQ4825111935", 48.8582254, 2.2944956],
  ["56 H 334900.57mE 6252288.75mN", -33.8568, 151.2153],
  ["56HLH3490052288", -33.8568023, 151.2152992],
  ["Zone 11 north, E 662032.88, N 3996539.92", 36.1, -115.2],
  ["11S PV 62032 96539", 36.0999963, -115.2000043],
  ["UTM 19S 575326.36 8363677.15", -14.8, -68.3],
  ["19L ED 75326 63677", -14.7999969, -68.2999987],
  ["33N 513696.95 8680760.05", 78.2, 15.6],
  ["60N 0832862.26 22136.35", 0.2, 179.99],
  ["8FW4V75V+8Q", 48.858313, 2.294438],
  ["https://plus.codes/8FW4V75V+8Q", 48.858313, 2.294438],
  ["https://www.google.com/maps/search/?api=1&query=8FW4V75V%2B8Q", 48.858313, 2.294438],
])("reads the grid reference %j", (text, lat, lng) => expectToRead(text, { lat, lng }, 5));

test.each([
  ["40.5 N 3.5 O", "lng", [-3.5, 3.5]],
  ["11S 662000 3996400", "lat", [36.1, -54.2]],
])("asks what %j means", (text, axis, values) => {
  const { problem, choices } = readPosition(text, "en");
  expect(problem).toBe("ambiguous");
  expect(choices.map((point) => point[axis])).toEqual(values.map((value) => expect.closeTo(value, 1)));
});

test.each([
  ["Eiffel Tower https://maps.app.goo.gl/AbC123xyz", "shortLink"],
  ["https://goo.gl/maps/AbC123", "shortLink"],
  ["https://maps.apple/p/AbC123", "shortLink"],
  ["https://osm.org/go/0BOdUs", "shortLink"],
  ["https://www.google.com/maps/search/?api=1&query=Eiffel+Tower", "linkWithoutPosition"],
  ["https://www.google.com/maps/dir/Paris/Lyon/@47.3,3.5,7z", "linkWithoutPosition"],
  ["geo:0,0?q=Eiffel+Tower", "linkWithoutPosition"],
  ["https://maps.example.com/?ll=2.2945,48.858222", "linkWithoutPosition"],
  ["V75V+8Q Paris", "shortPlusCode"],
  ["St. Mary's", "unreadable"],
])("explains %j", (text, problem) => expect(readPosition(text)).toEqual({ problem }));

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
