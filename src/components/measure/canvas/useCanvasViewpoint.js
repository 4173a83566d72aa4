import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { useViewpointStore } from "../../../state/map/viewpointStore";
import { setMeasureView, settleViewpoint, useMeasureViewStore } from "../../../state/measure/measureViewStore";

const onViewpointChange = (viewpoint) => setMeasureView({ viewpoint });

const onViewpointIdle = (viewpoint) => useMeasureViewStore.getState().isSteered || settleViewpoint(viewpoint);

/** MapSurface's viewpoint props, for a map that opens wherever the Map screen was left. */
export function useCanvasViewpoint(mapRef) {
  const isFocused = useIsFocused();
  const [initialViewpoint] = useState(() => useViewpointStore.getState().viewpoint);

  useLayoutEffect(() => {
    if (!isFocused) return;
    const { viewpoint } = useViewpointStore.getState();
    settleViewpoint(viewpoint);
    mapRef.current.jumpTo(viewpoint);
  }, [isFocused, mapRef]);

  return isFocused ? { initialViewpoint, onViewpointChange, onViewpointIdle } : { initialViewpoint };
}
