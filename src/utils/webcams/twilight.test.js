import { getTimes } from "suncalc";
import { subsolarPoint } from "../geo/sun";
import { SUN_EVENTS, waitFor } from "./twilight";

const waitAt = (event, point, time) => waitFor(event, point, subsolarPoint(new Date(time)));

test.each([
  [46.02, 7.75, "2026-01-10"],
  [-33.89, 151.27, "2026-06-21"],
  [-16.5, -179.9, "2026-03-20"],
  [60.2, 24.9, "2026-10-01"],
])("at %d, %d on %s the wait agrees with SunCalc to a minute", (lat, lng, day) => {
  for (const event of SUN_EVENTS) {
    const at = getTimes(new Date(`${day}T12:00Z`), lat, lng)[event].getTime();
    const { minutes, isNow } = waitAt(event, { lat, lng }, at - 12 * 60_000);
    expect(Math.abs(minutes - 12)).toBeLessThan(1);
    expect(isNow).toBe(true);
    expect(Math.round(waitAt(event, { lat, lng }, at + 2 * 3_600_000).minutes / 60)).toBe(22);
  }
});

test("the polar night has no sunset", () => {
  expect(waitAt("sunset", { lat: 78, lng: 15 }, "2026-01-01T12:00Z")).toEqual({ minutes: NaN, isNow: false });
});
