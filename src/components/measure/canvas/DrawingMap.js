import { useMemo } from "react";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useToolStore } from "../../../state/measure/toolStore";
import { mapShapesOf } from "../../../utils/measure/drawing";
import MapSurface from "../../map/MapSurface";
import { divisionShapes } from "../divide/canvas/divisionShapes";

const asEdited = (shape) => ({ ...shape, isEdited: true });

/** A MapSurface with the drawing in `color`, and what its tool adds, over the `savedShapes`. */
export default function DrawingMap({ savedShapes, color, ...props }) {
  const drawing = useDrawing();
  const toolShapes = useToolStore((state) => state.shapes);
  const own = useMemo(() => {
    const pieces = divisionShapes(drawing);
    const outlines = mapShapesOf(drawing).map((shape) => ({ ...shape, color, isGlowing: pieces.length === 0 }));
    return [...outlines, ...pieces].map(asEdited);
  }, [drawing, color]);
  const tools = useMemo(() => toolShapes.map(asEdited), [toolShapes]);
  const shapes = useMemo(() => [...savedShapes, ...own, ...tools], [savedShapes, own, tools]);
  return <MapSurface shapes={shapes} {...props} />;
}
