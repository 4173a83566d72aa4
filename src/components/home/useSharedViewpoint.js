import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { isSameViewpoint, rememberViewpoint, useViewpointStore } from "../../state/map/viewpointStore";
import { createViewport } from "../../utils/geo/viewport";

// During a move, `viewpoint` catches up when the view has drifted this far, and no more often than this.
const DRIFT = { points: 240, zoom: 0.4 };
const CATCH_UP_MS = 250;

function hasDrifted(from, to) {
  const { x, y } = createViewport({ ...to, width: 0, height: 0 }).project(from);
  return Math.hypot(x, y) > DRIFT.points || Math.abs(to.zoom - from.zoom) > DRIFT.zoom;
}

/**
 * Ties the MapSurface in `map` to the viewpoint that the screens share. Gives the props for it, and a `viewpoint` that is
 * exact at rest and follows a move in coarse steps.
 */
export function useSharedViewpoint(map) {
  const [initialViewpoint] = useState(() => useViewpointStore.getState().viewpoint);
  const [viewpoint, setViewpoint] = useState(initialViewpoint);
  const shown = useRef({ viewpoint: initialViewpoint, at: 0 });

  // An effect, since the focus event comes after the screen's own effects and would undo a flight that they began.
  const isFocused = useIsFocused();
  useEffect(() => {
    const shared = useViewpointStore.getState().viewpoint;
    if (isFocused && !isSameViewpoint(shared, shown.current.viewpoint)) map.current.jumpTo(shared);
  }, [isFocused, map]);

  function show(next) {
    shown.current = { viewpoint: next, at: Date.now() };
    setViewpoint(next);
  }

  function onViewpointChange(next) {
    if (Date.now() - shown.current.at > CATCH_UP_MS && hasDrifted(shown.current.viewpoint, next)) show(next);
  }

  function onViewpointIdle(next) {
    show(next);
    rememberViewpoint(next);
  }

  return { viewpoint, viewpointProps: { initialViewpoint, onViewpointChange, onViewpointIdle } };
}
