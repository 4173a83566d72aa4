// A thin line for loopback cameras: everything sent through it shares one speed, as downloads share a real line.
const TICK_MS = 20;

/** Returns `send(response, body)`. */
export function createThinLine(megabitsPerSecond) {
  const sending = new Map();
  let tickedAt = performance.now();

  setInterval(() => {
    const elapsedMs = Math.min(performance.now() - tickedAt, 10 * TICK_MS);
    tickedAt = performance.now();
    const share = Math.ceil((elapsedMs * megabitsPerSecond * 125) / sending.size);
    for (const [response, rest] of sending) {
      if (rest.length > share && !response.destroyed) {
        response.write(rest.subarray(0, share));
        sending.set(response, rest.subarray(share));
      } else {
        response.end(rest);
        sending.delete(response);
      }
    }
  }, TICK_MS).unref();

  return (response, body) => sending.set(response, body);
}
