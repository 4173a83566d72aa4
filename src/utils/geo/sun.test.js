import fc from "fast-check";
import { getPosition } from "suncalc";
import { isDaylight, subsolarPoint } from "./sun";

const dates = fc.date({ min: new Date("2020-01-01"), max: new Date("2050-01-01"), noInvalidDate: true });
const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

test("SunCalc sees the sun overhead at the subsolar point", () => {
  fc.assert(
    fc.property(dates, (date) => {
      const { lat, lng } = subsolarPoint(date);
      expect(getPosition(date, lat, lng).altitude).toBeGreaterThan(89.9);
    }),
    { seed: 1 },
  );
});

test("daylight agrees with SunCalc, away from sunrise and sunset", () => {
  fc.assert(
    fc.property(dates, degrees(90), degrees(180), (date, lat, lng) => {
      const { altitude } = getPosition(date, lat, lng);
      fc.pre(Math.abs(altitude) > 1.5);
      expect(isDaylight({ lat, lng }, subsolarPoint(date))).toBe(altitude > 0);
    }),
    { seed: 1 },
  );
});
