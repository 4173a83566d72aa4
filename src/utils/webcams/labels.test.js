import { ageOf, standingOf } from "./labels";

test.each([
  [{ checkedAt: null, status: "live", media: "video" }, "unchecked"],
  [{ checkedAt: "t", status: "offline", media: "still" }, "offline"],
  [{ checkedAt: "t", status: "live", media: "still" }, "still"],
  [{ checkedAt: "t", status: "live", media: "video" }, "live"],
])("%j is %s", (camera, standing) => expect(standingOf(camera)).toBe(standing));

test.each([
  ["2026-01-03T12:05:00Z", null],
  ["2026-01-03T11:59:01Z", null],
  ["2026-01-03T11:00:01Z", { unit: "minutes", count: 59 }],
  ["2026-01-03T09:30:00Z", { unit: "hours", count: 2 }],
  ["2026-01-01T12:00:00Z", { unit: "days", count: 2 }],
])("a picture of %s has the age %j", (time, age) => {
  expect(ageOf(time, Date.parse("2026-01-03T12:00:00Z"))).toEqual(age);
});
