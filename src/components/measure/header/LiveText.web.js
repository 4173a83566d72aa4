import { useDrawing } from "../../../state/measure/drawingStore";
import { usePreviewStore } from "../../../state/measure/previewStore";
import { shownFigures } from "./useFigure";

// Digits need no kerning or ligatures, which are a good part of the cost of new text.
const STYLE = { textRendering: "optimizeSpeed", fontKerning: "none", fontVariantLigatures: "none" };

/** `textOf(figures)` as bare text. It is written straight from the store, so that a move of the finger renders nothing. */
export default function LiveText({ textOf }) {
  const drawing = useDrawing();

  function follow(span) {
    const node = new Text();
    const write = (state) => {
      const text = textOf(shownFigures(state, drawing));
      if (text !== node.data) node.data = text;
    };
    span.replaceChildren(node);
    write(usePreviewStore.getState());
    return usePreviewStore.subscribe(write);
  }

  return <span ref={follow} style={STYLE} />;
}
