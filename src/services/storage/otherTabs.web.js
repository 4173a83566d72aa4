// An import writes thousands of keys, which should cost one reading.
const QUIET_MS = 200;

// A channel does not hear its own messages.
const channel = new BroadcastChannel("map-explorer-rows");

export const tellOtherTabs = (keys) => channel.postMessage([...new Set(keys.map((key) => key.split(":")[0]))]);

/**
 * Calls `readers[name]()` after another browser tab has changed the key `name`, or keys that start with `name:`.
 * Returns a function that stops it.
 */
export function watchOtherTabs(readers) {
  const timers = new Map();

  function handleChange({ data: names }) {
    for (const name of names.filter((own) => Object.hasOwn(readers, own))) {
      clearTimeout(timers.get(name));
      timers.set(name, setTimeout(readers[name], QUIET_MS));
    }
  }

  channel.addEventListener("message", handleChange);
  return () => {
    channel.removeEventListener("message", handleChange);
    timers.forEach((timer) => clearTimeout(timer));
  };
}
