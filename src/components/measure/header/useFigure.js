import { useDrawing } from "../../../state/measure/drawingStore";
import { usePreviewStore } from "../../../state/measure/previewStore";
import { figuresOf } from "../../../utils/measure/figures";

/** The figures of a drag while it lasts, or else of the drawing. */
export const shownFigures = ({ preview }, drawing) => preview?.figures ?? figuresOf(drawing);

/** `pick(figures)` for the figures on show. It must give a plain value, not an object. */
export function useFigure(pick) {
  const drawing = useDrawing();
  return usePreviewStore((state) => pick(shownFigures(state, drawing)));
}
