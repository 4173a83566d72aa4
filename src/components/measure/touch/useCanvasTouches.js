import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { createTouchReader } from "../../../utils/gestures/touchReader";
import { beginTouch } from "./beginTouch";
import { touchProps } from "../../map/touchProps";

/** The props that make a view around the map take taps, holds and drags. */
export function useCanvasTouches(mapRef, tool, neighbors, labelOptions) {
  const [reader] = useState(createTouchReader);

  useLayoutEffect(
    () => reader.listen((spot) => beginTouch({ map: mapRef.current, neighbors, labelOptions }, tool, spot)),
    [reader, mapRef, tool, neighbors, labelOptions],
  );
  useEffect(() => reader.cancel, [reader]);

  return useMemo(() => touchProps(reader), [reader]);
}
