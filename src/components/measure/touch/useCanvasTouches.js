import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { createTouchReader } from "../../../utils/gestures/touchReader";
import { touchProps } from "../../map/touchProps";
import { beginTouch } from "./beginTouch";
import { createPinchRelay } from "./pinchRelay";

/** The props that make a view around the map take taps, holds and drags. */
export function useCanvasTouches(mapRef, tool, neighbors, labelOptions) {
  const [reader] = useState(createTouchReader);
  const [relay] = useState(createPinchRelay);

  useLayoutEffect(() => {
    const sceneNow = () => ({ map: mapRef.current, neighbors, labelOptions });
    reader.listen((spot) => beginTouch(sceneNow(), tool, spot));
    relay.listen(sceneNow, tool);
  }, [reader, relay, mapRef, tool, neighbors, labelOptions]);
  useEffect(() => reader.cancel, [reader]);
  useEffect(() => relay.end, [relay]);

  return useMemo(() => touchProps(reader, relay), [reader, relay]);
}
