import { runDrag } from "./runDrag";

/** Adds the callbacks that run a drag, once `start(drag, grip)` is called, and that keep the map still till the lift. */
export function withDrag(scene, describe) {
  let running = null;
  const start = (drag, grip) => (running = runDrag(drag, scene, grip));
  const callbacks = describe(start);
  return {
    ...callbacks,
    onDrag(spot) {
      if (!running) callbacks.onFirstDrag?.();
      running?.move(spot);
    },
    onEnd(isCompleted) {
      running?.end(isCompleted);
      scene.map.setPanEnabled(true);
      if (running && isCompleted) callbacks.onDragDone?.();
    },
  };
}
