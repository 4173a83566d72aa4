import { followPicture } from "./loupePicture";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the map's picture is taken once, when the finger slows, and never after the lift", async () => {
  const [map, onReady, viewport] = [{ snapshot: jest.fn(async () => "data:") }, jest.fn(), {}];
  const picture = followPicture(map, onReady);
  async function sweep(step) {
    for (let move = 0; move < 20; move++) {
      picture.covers(viewport, { x: move * step, y: 0 });
      await jest.advanceTimersByTimeAsync(16);
    }
  }
  await sweep(10);
  expect(map.snapshot).not.toHaveBeenCalled();
  await sweep(0.5);
  expect(picture.covers(viewport, { x: 0, y: 0 })).toBe(true);

  expect(picture.covers({}, { x: 0, y: 0 })).toBe(false);
  picture.stop();
  await jest.runAllTimersAsync();
  expect([map.snapshot.mock.calls.length, onReady.mock.calls.length]).toEqual([1, 1]);
});
