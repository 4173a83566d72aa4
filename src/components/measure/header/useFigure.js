import { useCallback } from "react";
import { currentDrawing } from "../../../state/measure/drawingStore";
import { figuresOf } from "../../../utils/measure/figures";
import { useLive } from "../overlay/live/useLive";

/** `pick(figures)` for the figures of a drag while it lasts, or else of the drawing. It must give a plain value. */
export const useFigure = (pick) =>
  useLive(useCallback((preview) => pick(preview?.figures ?? figuresOf(currentDrawing())), [pick]));

/** `textOf(figures)` as bare text, apart from its styled parent, so that a move of the finger renders only a string. */
export const LiveText = ({ textOf }) => useFigure(textOf);
