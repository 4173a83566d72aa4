import { useDrawing } from "../../state/drawingStore";
import { usePreviewStore } from "../../state/previewStore";
import { figuresOf } from "../../utils/drawing/figures";

/** `pick(figures)` for the drawing, or for a drag while it lasts. It must give a plain value, not an object. */
export function useFigure(pick) {
  const drawing = useDrawing();
  return usePreviewStore(({ preview }) => pick(preview?.figures ?? figuresOf(drawing)));
}
