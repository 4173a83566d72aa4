const STYLE = `position: absolute; right: 8px; bottom: 1px; pointer-events: none; white-space: nowrap;
  font: 10px/14px system-ui, sans-serif; color: #fff; text-shadow: 0 0 2px #000, 0 0 2px #000`;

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
