const RETRY_AFTER_MS = 3000;

/**
 * Gives a function that has the result of `load()`, or undefined until it has arrived and asked for a new picture.
 * The first call starts it. On the web it may fail for want of a connection, and a later call then tries again.
 */
export function onDemand({ requestDraw }, load) {
  let result;
  let nextTryMs = 0;
  return () => {
    if (performance.now() >= nextTryMs) {
      nextTryMs = Infinity;
      load().then(
        (loaded) => {
          result = loaded;
          requestDraw();
        },
        () => (nextTryMs = performance.now() + RETRY_AFTER_MS),
      );
    }
    return result;
  };
}
