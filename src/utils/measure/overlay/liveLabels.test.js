import { labelAbove, LOUPE_RADIUS, loupeSpot } from "./liveLabels.js";

const TOP = 80;
const NOTES = { width: 240, height: 76 };

test.each([
  [320, 1],
  [390, 1],
  [820, 1.3],
])("on a screen %d wide, the loupe and its label are clear of the header, the notes and the finger", (width, scale) => {
  const radius = LOUPE_RADIUS * scale;
  for (let x = 0; x <= width; x += 10) {
    for (let y = TOP; y < 400; y += 10) {
      const loupe = loupeSpot({ x, y }, { width }, { top: TOP, notes: NOTES }, scale);
      const label = labelAbove("1,234.56 m · 133.3°", { ...loupe, height: 2 * radius }, { width }, scale);
      const isOverNotes = label.x - label.width / 2 < NOTES.width;
      expect(label.y - label.height / 2).toBeGreaterThanOrEqual(TOP + (isOverNotes ? NOTES.height : 0));
      expect(Math.hypot(loupe.x - x, loupe.y - y)).toBeGreaterThan(1.9 * radius);
    }
  }
});

test("the loupe stays above the finger beside the notes", () => {
  expect(loupeSpot({ x: 600, y: 250 }, { width: 820 }, { top: TOP, notes: NOTES }, 1)).toEqual({ x: 600, y: 162 });
});
