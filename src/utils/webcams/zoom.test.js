import { isPanorama, panned, toggled, WHOLE, zoomed } from "./zoom";

const FRAME = { width: 400, height: 300 };
const MIDDLE = { x: 200, y: 150 };

test("what is under the fingers stays there", () => {
  expect(zoomed(WHOLE, 2, { x: 300, y: 100 }, FRAME)).toEqual({ scale: 2, x: -100, y: 50 });
});

test("pinching out ends at the whole picture, in the middle", () => {
  expect(zoomed({ scale: 2, x: -100, y: 50 }, 0.1, { x: 0, y: 0 }, FRAME)).toEqual(WHOLE);
});

test("a panorama fills the height on a double tap, and pans to its ends and no further", () => {
  const box = { ...FRAME, aspect: 8 };
  expect([isPanorama(box), isPanorama({ ...FRAME, aspect: 16 / 9 }), isPanorama(FRAME)]).toEqual([true, false, false]);
  const view = toggled(WHOLE, MIDDLE, box);
  expect(view.scale).toBe(6);
  expect(panned(view, 5000, 80, box)).toEqual({ scale: 6, x: 1000, y: 0 });
  expect(toggled(view, MIDDLE, box)).toEqual(WHOLE);
});
