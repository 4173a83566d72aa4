// On a cold cache, Jest compiles what the app loads on first use in the middle of a test, and nothing else runs
// meanwhile. A wait's limit, a request's or a notice's would then fall due with the app no further on. So a long timer
// counts ticks, and a stall of any length is one tick. This must run before Testing Library, which keeps the setTimeout
// that it finds.
const TICK_MS = 100;
const LONG_MS = 1000;

const { setTimeout, setInterval, clearInterval } = global;

global.setTimeout = (callback, ms, ...values) => {
  if (!(ms >= LONG_MS)) return setTimeout(callback, ms, ...values);
  let ticks = Math.ceil(ms / TICK_MS);
  // Node's clearTimeout stops an interval too.
  const timer = setInterval(() => {
    if (--ticks > 0) return;
    clearInterval(timer);
    callback(...values);
  }, TICK_MS);
  return timer;
};
