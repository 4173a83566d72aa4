import { useEffect } from "react";
import { currentDrawing } from "../../../../state/measure/drawingStore";
import { currentViewport, useMeasureViewStore } from "../../../../state/measure/measureViewStore";
import { outlineOf } from "../../../../utils/geo/shape";
import { GRAB_RADIUS } from "../../../../utils/measure/touch/handles";
import { viewpointFor } from "../../canvas/framing";

/** The cuts' handles lie on the outline, so the map moves if the split's taller panel would cover any of it. */
export function useFraming(mapRef) {
  const bottom = useMeasureViewStore((state) => state.bottom);
  useEffect(() => {
    const drawing = currentDrawing();
    if (drawing.division?.by !== "equal") return;
    const { project, width, height } = currentViewport();
    const { top } = useMeasureViewStore.getState();
    const isClear = ({ x, y }) => x > 0 && x < width && y > top && y < height - bottom - GRAB_RADIUS;
    if (!outlineOf(drawing).map(project).every(isClear)) mapRef.current.flyTo(viewpointFor(drawing));
  }, [bottom, mapRef]);
}
