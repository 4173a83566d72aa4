// Undo and redo. Steps share the points that they did not change, so a long history stays small.
const MAX_STEPS = 500;

export const startHistory = (present) => ({ past: [], present, future: [] });

/** Makes `next` the present, as one step. */
export const record = (history, next) =>
  next === history.present
    ? history
    : { past: [...history.past.slice(1 - MAX_STEPS), history.present], present: next, future: [] };

/** Makes `next` the present, as part of the latest step. */
export const amend = (history, next) => ({ ...history, present: next });

export function stepBack(history) {
  const { past, present, future } = history;
  return past.length === 0 ? history : { past: past.slice(0, -1), present: past.at(-1), future: [present, ...future] };
}

export function stepForward(history) {
  const { past, present, future } = history;
  return future.length === 0 ? history : { past: [...past, present], present: future[0], future: future.slice(1) };
}
