// What our own connection can carry, judged by how the requests on it fare.
const WIDTH = { least: 4, first: 8, most: 128 };
const QUICK_MS = 4000;
const SLOW_MS = 6000;
// Less than this from all other requests together cannot have starved one.
const IDLE_BYTES_PER_MS = 8;

export function createLine() {
  const totals = { bytes: 0, quick: 0, slow: 0 };
  let width = WIDTH.first;
  const resize = (next) => (width = Math.min(Math.max(next, WIDTH.least), WIDTH.most));

  return {
    /** How many requests may be open. */
    width: () => Math.floor(width),
    noteBytes: (count) => (totals.bytes += count),
    /** A request was answered in full. The line widens only while it `isFull`, since nothing else tests it. */
    noteAnswer(tookMs, isFull) {
      totals[tookMs < QUICK_MS ? "quick" : "slow"] += 1;
      if (tookMs > SLOW_MS) resize(width * 0.9);
      else if (tookMs < QUICK_MS && isFull) resize(width + 1);
    },
    /** Call as a request starts. If it then times out, `wasCrowded(ownBytes)` tells whether the others may be why. */
    watch() {
      const [before, startedAt] = [{ ...totals }, performance.now()];
      return function wasCrowded(ownBytes) {
        const [bytes, quick, slow] = ["bytes", "quick", "slow"].map((name) => totals[name] - before[name]);
        const isIdle = bytes - ownBytes < IDLE_BYTES_PER_MS * (performance.now() - startedAt);
        const isCrowded = !isIdle && quick <= 4 * slow + 1;
        resize(isCrowded ? width * 0.7 : width + 1);
        return isCrowded;
      };
    },
  };
}
