// The drawing on the Measure screen, with its history. Nothing here is stored; see draftStore.js.
import { create } from "zustand";
import { drawingAfter, emptyDrawing } from "../../utils/measure/drawing";
import { amend, record, startHistory, stepBack, stepForward } from "../../utils/measure/history";
import { asKind } from "../../utils/measure/thinning";

export const useDrawingStore = create(() => startHistory(emptyDrawing("area")));

export const useDrawing = () => useDrawingStore((state) => state.present);

export const currentDrawing = () => useDrawingStore.getState().present;

/** Applies `edit(drawing)` as one step, and tells whether it changed anything. */
export function editDrawing(edit) {
  const before = currentDrawing();
  useDrawingStore.setState((history) => record(history, edit(before)));
  return currentDrawing() !== before;
}

export const amendDrawing = (drawing) => useDrawingStore.setState((history) => amend(history, drawing));

export const undo = () => useDrawingStore.setState(stepBack);

export const redo = () => useDrawingStore.setState(stepForward);

export const clearDrawing = () => editDrawing(drawingAfter);

export const chooseKind = (kind) => editDrawing((drawing) => asKind(drawing, kind));

/** Clears the drawing once it is saved. Undo brings it back as that measurement, so that it is not saved twice. */
export function finishDrawing(measurementId) {
  amendDrawing({ ...currentDrawing(), measurementId });
  clearDrawing();
}
