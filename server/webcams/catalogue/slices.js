// Long work is written as a generator that yields often, so that it can run in slices between requests.
import { setImmediate as nextTurn } from "node:timers/promises";

const SLICE_MS = 10;
const BATCH = 500;

export function runAtOnce(work) {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
}

export async function runInSlices(work, signal) {
  for (;;) {
    await nextTurn(null, { signal });
    const endsAt = performance.now() + SLICE_MS;
    do {
      const { done, value } = work.next();
      if (done) return value;
    } while (performance.now() < endsAt);
  }
}

export function* each(items, visit) {
  let index = 0;
  for (const item of items) {
    visit(item, index);
    if (++index % BATCH === 0) yield;
  }
}

/** A merge sort, since the built-in one cannot pause. */
export function* sorted(items, compare) {
  if (items.length <= BATCH) return items.toSorted(compare);
  const half = items.length >> 1;
  const left = yield* sorted(items.slice(0, half), compare);
  const right = yield* sorted(items.slice(half), compare);
  const merged = [];
  let [a, b] = [0, 0];
  yield* each(items, () => {
    const isLeft = b === right.length || (a < left.length && compare(left[a], right[b]) <= 0);
    merged.push(isLeft ? left[a++] : right[b++]);
  });
  return merged;
}
