import { useDrawingStore } from "../../../state/measure/drawingStore";
import { useToolStore } from "../../../state/measure/toolStore";
import { TOOLS } from "./tools";

const PLAIN_DRAWING = {};

/** The row of the tool in use, which is empty for plain drawing. */
export function useActiveTool() {
  const chosen = useToolStore((state) => state.tool);
  const implied = useDrawingStore(({ present }) => TOOLS.find((tool) => tool.isImplied?.(present)));
  return chosen ?? implied ?? PLAIN_DRAWING;
}
