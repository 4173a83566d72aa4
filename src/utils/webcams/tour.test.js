import { nextRound, nextTourStep } from "./tour";

const [a, b, c, d] = [..."abcd"].map((id) => ({ id, status: "live", checkedAt: "now" }));

test.each([
  [{ a: "showing", b: "showing" }, false, null],
  [{ a: "showing", b: "showing" }, true, "advance"],
  [{ a: "failed", b: "showing" }, false, "advance"],
  [{ a: "showing", b: "starting" }, true, "giveUp"],
  [{ a: "showing" }, true, "giveUp"],
  [{ a: "showing", b: "failed" }, false, "skip"],
])("with %j, having stayed %s, a tour's step is %s", (outcomes, hasStayed, step) => {
  expect(nextTourStep({ current: a, upcoming: b, outcomes, hasStayed })).toBe(step);
});

test("a camera known to be offline is not waited for, and the end starts a new round", () => {
  expect(nextTourStep({ current: a, upcoming: { ...b, status: "offline" }, outcomes: {} })).toBe("skip");
  expect(nextTourStep({ current: a, outcomes: {} })).toBe("startOver");
});

test("a new round plays first what the last did not have", () => {
  expect(nextRound(c, [b, c, d], [a, b, c])).toEqual([c, d, b]);
});
