import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { isSameCamera, rememberCamera, useCameraStore } from "../../state/cameraStore";
import { createViewport } from "../../utils/geo/viewport";

// During a move, `camera` catches up when the view has drifted this far, and no more often than this.
const DRIFT = { points: 240, zoom: 0.4 };
const CATCH_UP_MS = 250;

function hasDrifted(from, to) {
  const { x, y } = createViewport({ ...to, width: 0, height: 0 }).project(from);
  return Math.hypot(x, y) > DRIFT.points || Math.abs(to.zoom - from.zoom) > DRIFT.zoom;
}

/**
 * Ties the MapSurface in `map` to the camera that the screens share. Gives the props for it, and a `camera` that is
 * exact at rest and follows a move in coarse steps.
 */
export function useSharedCamera(map) {
  const [initialCamera] = useState(() => useCameraStore.getState().camera);
  const [camera, setCamera] = useState(initialCamera);
  const shown = useRef({ camera: initialCamera, at: 0 });

  // An effect, since the focus event comes after the screen's own effects and would undo a flight that they began.
  const isFocused = useIsFocused();
  useEffect(() => {
    const shared = useCameraStore.getState().camera;
    if (isFocused && !isSameCamera(shared, shown.current.camera)) map.current.jumpTo(shared);
  }, [isFocused, map]);

  function show(next) {
    shown.current = { camera: next, at: Date.now() };
    setCamera(next);
  }

  function onCameraChange(next) {
    if (Date.now() - shown.current.at > CATCH_UP_MS && hasDrifted(shown.current.camera, next)) show(next);
  }

  function onCameraIdle(next) {
    show(next);
    rememberCamera(next);
  }

  return { camera, cameraProps: { initialCamera, onCameraChange, onCameraIdle } };
}
