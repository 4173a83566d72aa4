import { dice } from "../../../../test/sampleFields";
import { SAMPLE_ORIGIN } from "../../../../test/sampleMeasurements";
import { createViewport } from "../../geo/viewport";
import { drawingOf } from "../drawing";
import { layOutDrawing, tappedLabel } from "./handles";

const viewport = createViewport({ ...SAMPLE_ORIGIN, zoom: 17, width: 390, height: 844 });
const OPTIONS = { textOf: (meters) => `${meters.toFixed(2)} m` };
const spotsOf = (...numbers) => numbers.flatMap((x, index) => (index % 2 ? [] : { x, y: numbers[index + 1] }));
const drawn = (spots, kind = "area") => drawingOf({ kind, points: spots.map(viewport.unproject) });
const edgeTapped = (drawing, spot) => tappedLabel(drawing, viewport, OPTIONS, spot)?.edge.index;

// Until its first bend, a line has no outside.
const takenOf = (spots, kind) =>
  spots.filter((spot, index) => index > 2 && edgeTapped(drawn(spots.slice(0, index), kind), spot) >= 0);

test("no label takes the tap for the next corner of a field without dents, or of such a path", () => {
  for (let seed = 0; seed < 100; seed++) {
    const roll = dice(seed);
    const [count, width, height] = [4 + Math.floor(8 * roll()), 40 + 130 * roll(), 40 + 250 * roll()];
    const [start, turn] = [7 * roll(), roll() < 0.5 ? 1 : -1];
    const spots = Array.from({ length: count }, (_, index) => {
      const angle = start + (turn * 2 * Math.PI * (index + 0.4 * roll())) / count;
      return { x: 195 + width * Math.cos(angle), y: 420 + height * Math.sin(angle) };
    });
    expect([seed, takenOf(spots, "area"), takenOf(spots, "distance")]).toEqual([seed, [], []]);
  }
});

test("nor does one take the tap for a triangle's third corner", () => {
  const begun = drawn(spotsOf(60, 300, 60, 450));
  const [label] = layOutDrawing(begun, viewport, OPTIONS).labels;
  expect([edgeTapped(begun, label), edgeTapped(begun, { x: 130, y: 380 })]).toEqual([undefined, undefined]);
});

test("nor the inner corner of an L-shaped roof, wherever it is begun", () => {
  for (let seed = 0; seed < 120; seed++) {
    const roll = dice(seed);
    const [width, height] = [130 + 120 * roll(), 130 + 120 * roll()];
    const roof = spotsOf(0, 0, 1, 0, 1, 0.5, 0.5, 0.5, 0.5, 1, 0, 1).map(({ x, y }) => ({
      x: 70 + x * width + 5 * roll(),
      y: 250 + y * height + 5 * roll(),
    }));
    const spots = [...roof.slice(seed % 6), ...roof.slice(0, seed % 6)];
    expect([seed, takenOf(spots, "area")]).toEqual([seed, []]);
  }
});

test("nor does one in a tight zigzag", () => {
  const zigzag = [0, 1, 2, 3, 4, 5, 6].map((step) => ({ x: 110 + 26 * step, y: 380 + 38 * (step % 2) }));
  expect(takenOf(zigzag, "distance")).toEqual([]);
});

test("every label of a field takes a tap, and a tap beside the closing edge's plus is still the ground's", () => {
  const field = drawn(spotsOf(80, 260, 190, 230, 300, 260, 300, 520, 80, 520));
  const { labels, numbers } = layOutDrawing(field, viewport, OPTIONS);
  expect(labels.map((label) => edgeTapped(field, label)).sort()).toEqual([0, 1, 2, 3, 4]);
  expect(spotsOf(60, 390, 100, 390).map((spot) => edgeTapped(field, spot))).toEqual([undefined, undefined]);
  expect(numbers.map(({ text }) => text).join("")).toBe("12345");
});

test("a short edge's label takes the tap that would cross the outline, and fits between two numbers", () => {
  const small = drawn(spotsOf(100, 300, 150, 300, 150, 350, 100, 350));
  const { labels } = layOutDrawing(small, viewport, OPTIONS);
  expect(
    [0, 1, 2].map((index) =>
      edgeTapped(
        small,
        labels.find(({ edge }) => edge.index === index),
      ),
    ),
  ).toEqual([0, 1, 2]);
});

test("the closing edge's label stays outside where it would pass for another edge's", () => {
  const field = drawn(spotsOf(118, 512, 243, 452, 317, 298, 257, 303, 95, 218, 72, 263, 107, 432));
  const closing = layOutDrawing(field, viewport, OPTIONS).labels.find(({ edge }) => edge.index === 6);
  expect(closing.x).toBeLessThan(107);
});
