import { SAMPLE_ORIGIN } from "../../../../test/sampleMeasurements";
import { createViewport } from "../../geo/viewport.js";
import { addPoints, beginCutOut, drawingOf } from "../drawing.js";
import { GRAB_RADIUS, handleAt, handlesOf, targetOf } from "./handles.js";

const viewport = createViewport({ ...SAMPLE_ORIGIN, zoom: 17, width: 390, height: 844 });
const pointsAt = (...pairs) => pairs.map(([x, y]) => viewport.unproject({ x, y }));
const field = drawingOf({ kind: "area", points: pointsAt([80, 260], [190, 230], [300, 260], [300, 520], [80, 520]) });

function meaningOf(drawing, x, y) {
  const handle = handleAt(handlesOf(drawing, viewport), { x, y });
  return handle ? `${handle.type}: ${targetOf(drawing, handle, { x, y })}` : "none";
}

test("a tap on an edge's plus inserts, and one beside it is for the ground", () => {
  expect(meaningOf(field, 74, 394)).toBe("midpoint: handle");
  expect(meaningOf(field, 60, 390)).toBe("midpoint: ground");
  expect(meaningOf(field, 50, 390)).toBe("none");
});

test("a tap close to a corner adds none, unless it is for a cut-out, whose outline then has no pluses", () => {
  expect(meaningOf(field, 95, 510)).toBe("corner: tooClose");
  const cutting = addPoints(beginCutOut(field), pointsAt([150, 300], [250, 300]));
  expect(meaningOf(cutting, 95, 510)).toBe("corner: ground");
  expect(meaningOf(cutting, 82, 390)).toBe("none");
  expect(meaningOf(cutting, 200, 300)).toBe("midpoint: handle");
});

test("the whole of a shield takes its handle, so that none of it is dead", () => {
  const reach = GRAB_RADIUS - 0.1;
  expect(meaningOf(field, 300 + reach, 520 + reach)).toBe("corner: ground");
});

test("a circle has a centre, and a rim handle that is in view", () => {
  const circle = drawingOf({ kind: "circle", points: pointsAt([350, 400]), radiusM: 100 });
  expect(handlesOf(circle, viewport)).toMatchObject([
    { type: "rim", x: expect.closeTo(237, 0) },
    { type: "center", x: expect.closeTo(350, 3) },
  ]);
});
