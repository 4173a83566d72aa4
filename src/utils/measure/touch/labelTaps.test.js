import { dice } from "../../../../test/sampleFields";
import { SAMPLE_ORIGIN } from "../../../../test/sampleMeasurements";
import { createViewport } from "../../geo/viewport";
import { drawingOf } from "../drawing";
import { labelAt } from "../overlay/labelLayout";
import { layOutDrawing } from "./handles";

const viewport = createViewport({ ...SAMPLE_ORIGIN, zoom: 17, width: 390, height: 844 });
const layOut = (spots, kind = "area") =>
  layOutDrawing(drawingOf({ kind, points: spots.map(viewport.unproject) }), viewport, {
    textOf: (meters) => `${meters.toFixed(2)} m`,
  });

test("no label takes the tap for the next corner of a field without dents, or of such a path", () => {
  for (let seed = 0; seed < 400; seed++) {
    const roll = dice(seed);
    const [count, width, height] = [4 + Math.floor(8 * roll()), 40 + 130 * roll(), 40 + 250 * roll()];
    const [start, turn] = [7 * roll(), roll() < 0.5 ? 1 : -1];
    const spots = Array.from({ length: count }, (_, index) => {
      const angle = start + (turn * 2 * Math.PI * (index + 0.4 * roll())) / count;
      return { x: 195 + width * Math.cos(angle), y: 420 + height * Math.sin(angle) };
    });
    // Until its first bend, a line has no outside.
    for (const kind of ["area", "distance"]) {
      const taken = spots.filter(
        (spot, index) => index > 2 && labelAt(layOut(spots.slice(0, index), kind).labels, spot),
      );
      expect([seed, kind, taken]).toEqual([seed, kind, []]);
    }
  }
});

test("every label of a field takes a tap, and a tap beside the closing edge's plus is still the ground's", () => {
  const corners = [80, 260, 190, 230, 300, 260, 300, 520, 80, 520];
  const { labels, numbers } = layOut(corners.flatMap((x, index) => (index % 2 ? [] : { x, y: corners[index + 1] })));
  expect(labels.map((label) => labelAt(labels, label).edge.index).sort()).toEqual([0, 1, 2, 3, 4]);
  expect([60, 100].map((x) => labelAt(labels, { x, y: 390 }))).toEqual([null, null]);
  expect(numbers.map(({ text }) => text).join("")).toBe("12345");
});
