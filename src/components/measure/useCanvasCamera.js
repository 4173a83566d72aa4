import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { useCameraStore } from "../../state/cameraStore";
import { setMeasureView, settleCamera } from "../../state/measureViewStore";
import { usePreviewStore } from "../../state/previewStore";

const onCameraChange = (camera) => setMeasureView({ camera });

// A drag that scrolls the map settles it on the lift. Until then the touched handle must stay as it is.
const onCameraIdle = (camera) => usePreviewStore.getState().preview || settleCamera(camera);

/** MapSurface's camera props, for a map that opens wherever the Map screen was left. */
export function useCanvasCamera(mapRef) {
  const isFocused = useIsFocused();
  const [initialCamera] = useState(() => useCameraStore.getState().camera);

  useLayoutEffect(() => {
    if (!isFocused) return;
    const { camera } = useCameraStore.getState();
    settleCamera(camera);
    mapRef.current.jumpTo(camera);
  }, [isFocused, mapRef]);

  return isFocused ? { initialCamera, onCameraChange, onCameraIdle } : { initialCamera };
}
