// An import writes thousands of keys, which should cost one reading.
const QUIET_MS = 50;

/**
 * Calls `readers[name]()` after another browser tab has changed the key `name`, or keys that start with `name:`.
 * Returns a function that stops it.
 */
export function watchOtherTabs(readers) {
  const timers = new Map();

  function handleChange({ key }) {
    // Clearing the site's data names no key.
    const names = Object.keys(readers).filter((name) => key === null || key.split(":")[0] === name);
    for (const name of names) {
      clearTimeout(timers.get(name));
      timers.set(name, setTimeout(readers[name], QUIET_MS));
    }
  }

  window.addEventListener("storage", handleChange);
  return () => {
    window.removeEventListener("storage", handleChange);
    timers.forEach((timer) => clearTimeout(timer));
  };
}
