import { useSyncExternalStore } from "react";
import { currentDrawing, useDrawingStore } from "../../../state/measure/drawingStore";
import { usePreviewStore } from "../../../state/measure/previewStore";
import { figuresOf } from "../../../utils/measure/figures";

function subscribe(listener) {
  const stops = [useDrawingStore, usePreviewStore].map((store) => store.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/**
 * `pick(figures)` for the figures of a drag while it lasts, or else of the drawing. It must give a plain value, and only
 * a change of that renders.
 */
export const useFigure = (pick) =>
  useSyncExternalStore(subscribe, () =>
    pick(usePreviewStore.getState().preview?.figures ?? figuresOf(currentDrawing())),
  );

/** `textOf(figures)` as bare text, apart from its styled parent, so that a move of the finger renders only a string. */
export const LiveText = ({ textOf }) => useFigure(textOf);
