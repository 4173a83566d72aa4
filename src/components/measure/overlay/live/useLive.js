import { useLayoutEffect, useState } from "react";
import { useDrawingStore } from "../../../../state/measure/drawingStore";
import { usePreviewStore } from "../../../../state/measure/previewStore";

const previewNow = () => usePreviewStore.getState().preview;

/**
 * `pick(preview)`, kept up with the preview and the drawing; only a change of it renders. A store's own hook would have
 * React walk the tree twice more after each move, in a task of its own, to run an effect.
 */
export function useLive(pick) {
  const [value, setValue] = useState(() => pick(previewNow()));
  useLayoutEffect(() => {
    let shown;
    function update() {
      const next = { value: pick(previewNow()) };
      if (!shown || next.value !== shown.value) setValue(next.value);
      shown = next;
    }
    update();
    const stops = [useDrawingStore, usePreviewStore].map((store) => store.subscribe(update));
    return () => stops.forEach((stop) => stop());
  }, [pick]);
  return value;
}
