import { useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { viewpointFitting } from "../../../utils/geo/bounds";
import { MIN_ZOOM, zoomSpanning } from "../../../utils/geo/viewport";
import { FLIGHT_MS, TILT_DEGREES } from "../mapStyling";
import { createAim } from "./aim";
import { viewpointOfRegion, centerDrop, fromGoogleCamera, paddingFor, toGoogleCamera } from "./googleViewpoint";

function send(map, { viewpoint, isFlying }, { drop, pitch }) {
  const target = toGoogleCamera(viewpoint, drop, pitch);
  if (isFlying) map?.animateCamera(target, { duration: FLIGHT_MS });
  else map?.setCamera(target);
}

/** Gives MapSurface's ref (`controls`), and the props through which the MapView in `view` reports its viewpoint. */
export function useGoogleViewpoint(
  view,
  { initialViewpoint, creditInset, isTilted, onViewpointChange, onViewpointIdle },
) {
  const window = useWindowDimensions();
  const [size, setSize] = useState(window);
  // Android builds the map anew, and says so again, each time its screen returns.
  const [readyCount, setReadyCount] = useState(0);
  const isReady = readyCount > 0;
  const [isHeld, setIsHeld] = useState(false);
  const mapPadding = useMemo(() => paddingFor(creditInset, size.height), [creditInset, size.height]);
  const [drop, pitch] = [centerDrop(mapPadding), isTilted ? TILT_DEGREES : 0];
  const [firstCamera] = useState(() => toGoogleCamera(initialViewpoint, drop, pitch));

  const [aim] = useState(() => createAim(initialViewpoint));
  const frame = useRef(null);
  useLayoutEffect(() => {
    frame.current = { size, drop, pitch };
  }, [size, drop, pitch]);

  const controls = useMemo(() => {
    const move = (viewpoint, isFlying) => send(view.current, aim.hold({ viewpoint, isFlying }), frame.current);
    return {
      flyTo: (viewpoint) => move(viewpoint, true),
      jumpTo: (viewpoint) => move(viewpoint, false),
      fitPoints: (points, padding) => move(viewpointFitting(points, frame.current.size, padding), true),
      setPanEnabled: (isEnabled) => setIsHeld(!isEnabled),
      // As a file, iOS would leave the picture in the user's documents.
      snapshot: async () =>
        `data:image/jpeg;base64,${await view.current.takeSnapshot({ format: "jpg", quality: 0.92, result: "base64" })}`,
    };
  }, [view, aim]);

  // The map drops commands until it is ready, and new padding or tilt needs a new target for the same view.
  useEffect(() => {
    if (readyCount > 0) send(view.current, aim.hold(), { drop, pitch });
  }, [readyCount, drop, pitch, aim, view]);

  function handleReady() {
    // The camera that Android restores is reported before any effect runs.
    aim.hold();
    setReadyCount((count) => count + 1);
  }

  function handleRegionChange(region, { isGesture }) {
    if (isGesture) aim.release();
    if (!isReady || isTilted) return;
    const viewpoint = viewpointOfRegion(region, size.width, drop);
    aim.follow(viewpoint);
    onViewpointChange?.(viewpoint);
  }

  // A tilted view's box says little about its viewpoint, so the map is asked once it rests.
  async function handleRegionChangeComplete(region) {
    if (!isReady) return;
    const tilted = isTilted && (await view.current.getCamera().catch(() => null));
    if (isTilted && !tilted) return;
    const viewpoint = tilted ? fromGoogleCamera(tilted, drop) : viewpointOfRegion(region, size.width, drop);
    const unreached = aim.rest(viewpoint);
    if (unreached) send(view.current, unreached, frame.current);
    onViewpointChange?.(viewpoint);
    onViewpointIdle?.(viewpoint);
  }

  const viewProps = {
    initialCamera: firstCamera,
    mapPadding,
    paddingAdjustmentBehavior: "never",
    // The zoom is read from the span of longitudes in view, so that must stay under a whole turn.
    minZoomLevel: Math.max(MIN_ZOOM, zoomSpanning(0.9, size.width)),
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSize(layout),
    onMapReady: handleReady,
    onRegionChange: handleRegionChange,
    onRegionChangeComplete: handleRegionChangeComplete,
  };
  return { controls, viewProps, isHeld, readyCount };
}
