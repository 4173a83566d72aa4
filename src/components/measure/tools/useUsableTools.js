import { useShallow } from "zustand/react/shallow";
import { useDrawingStore } from "../../../state/measure/drawingStore";
import { TOOLS } from "./tools";

const isUsable = (tool, drawing) => tool.isOffered?.(drawing) !== false && tool.canUse?.(drawing) !== false;

/** The rows of the tools that can be used on the drawing as it is. No other tool is shown. */
export const useUsableTools = () =>
  useDrawingStore(useShallow(({ present }) => TOOLS.filter((tool) => isUsable(tool, present))));

export const titleKeyOf = ({ name, titleKey }) => titleKey ?? `measure.tools.${name}`;
