// The one tool in use on the Measure screen. A tool is a row of components/measure/tools/tools.js.
import { create } from "zustand";
import { useDrawingStore } from "./drawingStore";

const NONE = { tool: null, shapes: [] };

/** `shapes` are what the tool has the map draw, as MapSurface takes them. They go when it stops. */
export const useToolStore = create(() => NONE);

export function stopTool() {
  const { tool } = useToolStore.getState();
  useToolStore.setState(NONE);
  tool?.stop?.();
}

export function startTool(tool) {
  stopTool();
  tool.start?.();
  if (!tool.isImplied) useToolStore.setState({ tool });
}

// Undo can bring back a shape of another kind, which the tool must not touch.
useDrawingStore.subscribe(({ present }) => {
  if (useToolStore.getState().tool?.isOffered?.(present) === false) stopTool();
});
