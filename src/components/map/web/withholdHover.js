const drop = (event) => event.buttons === 0 && event.stopPropagation();

/**
 * Nothing on a map answers to hovering. Yet each MapLibre map, even a hidden one, measures its `canvas` for every move
 * of the mouse anywhere in the page, and a browser makes up such a move for each tap.
 */
export function withholdHover(canvas) {
  window.addEventListener("mousemove", drop, { capture: true });
  for (const type of ["mouseover", "mouseout"]) canvas.addEventListener(type, drop);
}
