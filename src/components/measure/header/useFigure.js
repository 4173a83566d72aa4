import { useDrawing } from "../../../state/measure/drawingStore";
import { usePreviewStore } from "../../../state/measure/previewStore";
import { figuresOf } from "../../../utils/measure/figures";

/** `pick(figures)` for the figures of a drag while it lasts, or else of the drawing. It must give a plain value. */
export function useFigure(pick) {
  const drawing = useDrawing();
  return usePreviewStore(({ preview }) => pick(preview?.figures ?? figuresOf(drawing)));
}

/** `textOf(figures)` as bare text, apart from its styled parent, so that a move of the finger renders only a string. */
export const LiveText = ({ textOf }) => useFigure(textOf);
