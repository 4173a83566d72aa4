// Real touch events, through Chromium's input pipeline. Points are { x, y } in CSS pixels.

const between = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints: points.map((point, id) => ({ ...point, id })) });
  const down = (...points) => send("touchStart", points);
  const move = (...points) => send("touchMove", points);
  const up = () => send("touchEnd", []);

  // By the page's own clock, so that a busy machine cannot shrink a hold into a tap.
  const rest = (ms) => page.evaluate((wait) => new Promise((resolve) => setTimeout(resolve, wait)), ms);

  async function sweep(starts, ends, steps, restMs) {
    await down(...starts);
    for (let step = 1; step <= steps; step++) {
      if (restMs) await rest(restMs);
      await move(...starts.map((start, i) => between(start, ends[i], step / steps)));
    }
    await up();
  }

  return {
    down,
    move,
    up,
    // Both are queued at once, so that a busy machine cannot stretch a tap into a hold.
    tap: (point) => Promise.all([down(point), up()]),
    drag: (from, to, steps = 8) => sweep([from], [to], steps),
    // Moves this far apart have no velocity, as on a device that drops frames.
    dragInJerks: (from, to) => sweep([from], [to], 4, 60),
    async hold(point, ms = 900) {
      await down(point);
      await rest(ms);
      await up();
    },
    pinch({ x, y }, fromGap, toGap, steps = 8) {
      const pair = (gap) => [-gap / 2, gap / 2].map((offset) => ({ x: x + offset, y }));
      return sweep(pair(fromGap), pair(toGap), steps);
    },
  };
}
