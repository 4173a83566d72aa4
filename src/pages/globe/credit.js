// It has a ground of its own, since names and markers pass beneath it.
const STYLE = `position: absolute; z-index: 1; right: 0; bottom: 0; padding: 0 8px; border-radius: 7px 0 0 0;
  font: 10px/14px system-ui, sans-serif; color: #fff; background: #0a0f21d9; pointer-events: none; white-space: nowrap`;

/** Names the makers of the map that a close view shows, as their licences ask. */
export function createCredit() {
  const line = Object.assign(document.createElement("small"), { style: STYLE });
  return {
    set(text) {
      line.textContent = text;
    },
    show(isShown) {
      if (!isShown) line.remove();
      else if (!line.isConnected) document.body.append(line);
    },
  };
}
