import fc from "fast-check";
import { referenceArea } from "../../../../../test/sampleFields";
import { SAMPLE_ORIGIN } from "../../../../../test/sampleMeasurements";
import { metersBetween } from "../../../geo/geodesic";
import { readBearing, readTurn } from "./bearings";
import { readDeed } from "./readDeed";
import { plotDeed } from "./traverse";

const FT = 0.3048;
const read = (text, style) => readDeed(text, { unit: "m", decimalMark: ".", ...style });
const plot = (text) => plotDeed(read(text), SAMPLE_ORIGIN, true);
const call = (bearing, meters) => ({ bearing: expect.closeTo(bearing, 6), meters: expect.closeTo(meters, 4) });

test.each([
  ["N 45°30' E 210.5 ft", 45.5, 210.5 * FT],
  ["N45°30′36″W, 210.5'", 314.49, 210.5 * FT],
  ["s 45-30-36 e 100 m", 134.49, 100],
  ["S 45 30 W 100", 225.5, 100],
  ["N45d30m36sE 100m", 45.51, 100],
  ["L1\tN 10.25° E\t75,5 m", 10.25, 75.5],
  ["1. S. 12½° E. 40 poles", 167.5, 40 * 16.5 * FT],
  ["3) S 12 1/2 W 16 1/2 rods", 192.5, 16.5 * 16.5 * FT],
  ["1-2; 45°30' SW; 80 m", 225.5, 80],
  ["135°30'36\" 64.2 m", 135.51, 64.2],
  ["135° 64.2'", 135, 64.2 * FT],
  ["135° 64'", 135, 64 * FT],
  ["135.5 64.2", 135.5, 64.2],
  ["135.5,64.2", 135.5, 64.2],
  ["135,5;64,2", 135.5, 64.2],
  ["135-30-36 64.2", 135.51, 64.2],
  ["Azimuth 270, distance 50 m", 270, 50],
  ["150 gon 20 m", 135, 20],
  ["Bearing,Distance (ft)\nN 45 E,100", 45, 100 * FT],
  ["Azimuth\tLength [chains]\n45\t10", 45, 660 * FT],
  ["Bearing;Rods\nN 45 E;10", 45, 165 * FT],
  ["N 45 E 100\nAll distances are in U.S. survey feet", 45, 100 * FT],
  ["Miles farm, by Rod\nN 45 E 100", 45, 100],
  ["thence West at right angles 330 feet", 270, 330 * FT],
  ["thence North and parallel with the road 330 feet", 0, 330 * FT],
  ["East 100 ft", 90, 100 * FT],
  ["thence North 45 degrees 30 minutes 36 seconds East, a distance of 1,320.00 feet to an iron pin;", 45.51, 1320 * FT],
  ["thence North 45 degrees, 30 minutes and 36 seconds East 1,320 feet", 45.51, 1320 * FT],
  ["THENCE S. 89 deg. 30 min. W. 12 chains and 50 links to a stone", 269.5, 12.5 * 66 * FT],
  ["thence due south 100 feet 6 inches to a 1/2 inch iron rod", 180, 100.5 * FT],
  ["thence West along the North line of Lot 5, 208.71 feet", 270, 208.71 * FT],
  ["thence along the East line of a 60 foot road, N 2° W (record N 1° W 299 ft) 300 feet (91.44 m)", 358, 300 * FT],
  ["thence 210 feet N 45° E to a 2 inch pipe", 45, 210 * FT],
  ["thence N 5° E, passing at 30.00 feet an iron rod, in all 230.00 feet to a stake", 5, 230 * FT],
  ["thence N 5° E 99 feet to a stake, from which an oak bears S 10° W 15 feet", 5, 99 * FT],
  ["thence N 5° E 99 feet to the beginning of a curve having a radius of 50 feet", 5, 99 * FT],
  ["thence North forty-five (45) degrees West two hundred and ten and five tenths (210.5) feet", 315, 210.5 * FT],
  ["thence South 10 degrees East one hundred twenty and 25/100 feet", 170, 120.25 * FT],
  ["thence N 5° W, parallel with and 30 feet east of the west line, a distance of 208.71 feet", 355, 208.71 * FT],
  ["thence N 10 E along a line 33 feet from the centerline 500.00 feet", 10, 500 * FT],
  ["thence S 10 W, crossing a creek at 120 feet, 500 feet to a pin", 190, 500 * FT],
  ["thence S 10 W, at a distance of 20 feet passing a pin, for a total distance of 500 feet", 190, 500 * FT],
  ["thence N 5° E 99 feet to a point on a curve with a radius of 50 feet", 5, 99 * FT],
  ["thence East one half mile", 90, 2640 * FT],
  ["SE 44°30' 1 320,5 m", 135.5, 1320.5],
  ["thence 30° east of north, 2 chains", 30, 132 * FT],
  ["deste, segue com azimute de 123°45'36\" e distância de 45,20 m até o vértice P-02", 123.76, 45.2],
])("%s", (text, bearing, meters) => {
  expect(read(text).calls).toEqual([call(bearing, meters)]);
});

test.each([
  ["thence northerly along the creek 100 feet; thence N 5 E 9 ft", "bearing", 1],
  ["N 5 E 9 ft\nN 95° E 100 ft", "bearing", 2],
  ["N 45°70' E 100 ft", "bearing", 1],
  ["1 135.5 64.2 m", "bearing", 1],
  ["thence down the creek to a stake, from which an oak bears N 5° E 9 feet", "bearing", 1],
  ["N 45°3O' E 210.5 ft", "bearing", 1],
  ["N 45°30' E 21O.5 ft", "distance", 1],
  ["N 45°30' E l05 ft", "distance", 1],
  ["N 45° 100 ft", "bearing", 1],
  ["thence at an interior angle of 90° 100 feet", "bearing", 1],
  ["N 5 E 9 ft\nS 45° E to the river", "distance", 2],
  ["N 45° E 100 varas", "distance", 1],
  ["N 45° E 1,320 m", "ambiguous", 1],
  ["thence along a curve to the left with a radius of 50 feet, an arc length of 30 feet", "curve", 1],
])("%s is refused", (text, problem, number) => {
  expect(read(text)).toMatchObject({ problem, number });
});

const SQUARE = "thence North 100 m; thence East 100 m; thence South 100 m; thence West 100 m to the point of beginning";

test("a deed's opening, tie line and acreage are no sides, and its closing error is the gap that is left", () => {
  const { points, gapM } = plot(`COMMENCING at a stone which bears N 10° E 50 feet from the corner of Section 4;
    thence S 90°00' E 30 m to the POINT OF BEGINNING; thence N 0°00' E 100 m; thence N 90°00' E
    200 m; thence S 0°00' W 100.3 m; thence N 90°00' W 199.6 m to the point of beginning, containing 4.94 acres.`);
  expect(points).toHaveLength(4);
  expect(metersBetween(SAMPLE_ORIGIN, points[0])).toBeCloseTo(30, 6);
  expect(gapM).toBeCloseTo(0.5, 9);
});

test("a last side may go unsaid, a table may have a header, and a list may be one line", () => {
  for (const text of [
    SQUARE.replace("West 100 m ", ""),
    "Lot 12\nLine,Bearing,Distance\n1,N 0 E,100\n\n2,N 90 E,100\n3,S 0 E,100\n4,S 90 W,100",
    "N 0 E 100 m, N 90 E 100 m, S 0 E 100 m, S 90 W 100 m",
    "Thence with the fence the following three courses: N 0 E 100 m, N 90 E 100 m and S 0 E 100 m; thence West 100 m",
    "Thence N 0 E 100 m; N 90 E 100 m; and S 0 E 100 m to a stake, from which an oak bears N 5 E 3 m",
    "0° 100; 90° 100; 180° 100; 270° 100",
    "North 100 m; East 100 m; South 100 m; West 100 m",
  ]) {
    expect([text, referenceArea(plot(text))]).toEqual([text, expect.closeTo(10_000, 2)]);
  }
  expect(read(`${SQUARE}. Less and except: ${SQUARE}`)).toEqual({ problem: "twoTracts" });
});

test("a curve bulges to the side that it says", () => {
  const areaWith = (hand) =>
    referenceArea(
      plot(
        SQUARE.replace(
          "East 100 m",
          `along a curve to the ${hand} having a radius of 100 m, an arc length of 104.72 m, and a chord bearing N 90° E 100 m`,
        ),
      ),
    );
  const segmentM2 = 5000 * (Math.PI / 3 - Math.sin(Math.PI / 3));
  expect(Math.abs(areaWith("right") - 10_000 - segmentM2)).toBeLessThan(3);
  expect(Math.abs(areaWith("left") - 10_000 + segmentM2)).toBeLessThan(3);
});

test("any call reads back in every notation and unit", () => {
  const units = Object.entries({ m: 1, feet: FT, "ft.": FT, "'": FT, chains: 66 * FT, rods: 16.5 * FT, yards: 3 * FT });
  const dms = (all, marks) => [all / 3600, (all / 60) % 60, all % 60].map((n, i) => Math.floor(n) + marks[i]).join("");
  const marks = fc.constantFrom(["°", "'", '"'], ["º ", "’ ", "”"], [" degrees ", " minutes ", " seconds"]);
  const leg = fc.tuple(fc.nat(360 * 3600 - 1), fc.integer({ min: 1, max: 400_000 }), fc.constantFrom(...units), marks);
  fc.assert(
    fc.property(
      fc.array(leg, { minLength: 1 }),
      fc.boolean(),
      fc.constantFrom("\n", "; thence "),
      (legs, isAzimuth, gap) => {
        const texts = legs.map(([seconds, hundredths, [unit], own]) => {
          const quarter = Math.floor(seconds / 324_000);
          const within = [seconds, 648_000 - seconds, seconds - 648_000, 1_296_000 - seconds][quarter];
          const bearing = isAzimuth ? dms(seconds, own) : `${"NSSN"[quarter]} ${dms(within, own)} ${"EEWW"[quarter]}`;
          return `${bearing} ${(hundredths / 100).toFixed(2)} ${unit}`;
        });
        expect(read(texts.join(gap)).calls).toEqual(legs.map(([s, h, [, size]]) => call(s / 3600, (h / 100) * size)));
      },
    ),
    { seed: 12, numRuns: 150 },
  );
});

test("no text makes it throw", () => {
  const pieces = [
    "thence ",
    "N ",
    "45",
    "°",
    "'",
    " E ",
    "curve ",
    "chord ",
    "radius ",
    "0",
    " ft",
    "\n",
    "/",
    ",",
    "(",
    ".",
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 30 }), (words) => {
      const { problem, calls = [] } = read(words.join(""));
      expect(problem ?? calls.every(({ bearing, meters }) => bearing >= 0 && meters > 0)).toBeTruthy();
    }),
    { seed: 12, numRuns: 500 },
  );
});

test("a bearing or a turn is typed alone", () => {
  expect(["135", "12,5", "135°30'", "S 45 E", "360", "west"].map(readBearing)).toEqual([135, 12.5, 135.5, 135, 0, 270]);
  expect(["", "361", "12 m", "-5"].map(readBearing)).toEqual([NaN, NaN, NaN, NaN]);
  expect(["15", "−2°30'", "left"].map(readTurn)).toEqual([15, -2.5, NaN]);
});
