const SLICE_MS = 30;

/** Splits long work into slices: once `isDue()`, await `pause(progress)`, which throws if `signal` has aborted. */
export function createPacer(onProgress, signal) {
  let dueAt = Date.now() + SLICE_MS;
  return {
    isDue: () => Date.now() >= dueAt,
    async pause(progress) {
      onProgress?.(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal?.aborted) throw new Error("Reading was cancelled");
      dueAt = Date.now() + SLICE_MS;
    },
  };
}
