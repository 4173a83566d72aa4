import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { useViewpointStore } from "../../../state/map/viewpointStore";
import { setMeasureView, settleViewpoint } from "../../../state/measure/measureViewStore";
import { usePreviewStore } from "../../../state/measure/previewStore";

const onViewpointChange = (viewpoint) => setMeasureView({ viewpoint });

// A drag that scrolls the map settles it on the lift. Until then the touched handle must stay as it is.
const onViewpointIdle = (viewpoint) => usePreviewStore.getState().preview || settleViewpoint(viewpoint);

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
