/** Gives `inTurn(task)`, which runs tasks one after another. A failed task does not stop the next. */
export function createQueue() {
  let last = Promise.resolve();
  return function inTurn(task) {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
