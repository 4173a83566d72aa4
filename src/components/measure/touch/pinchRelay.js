// A finger that lands on a shield is hidden from a phone's map, which would take the other finger of a pinch for a
// pan. So such a pinch is worked out here, and the map is told where to go.
import { startSteering, stopSteering, useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { pinchFrom } from "../../../utils/measure/touch/pinch";
import { handleUnder } from "./beginTouch";

export function createPinchRelay() {
  let sceneNow, tool;
  let [isShielded, pinch] = [false, null];

  function end() {
    if (!pinch) return;
    pinch = null;
    sceneNow().map?.setPanEnabled(true);
    stopSteering();
  }

  return {
    listen: (...own) => void ([sceneNow, tool] = own),
    /** `landed` are the new ones among `fingers`. */
    down(fingers, landed) {
      if (fingers.length === landed.length) isShielded = false;
      isShielded ||= tool.holdsMap || landed.some((spot) => handleUnder(sceneNow(), tool, spot));
      if (fingers.length !== 2 || !isShielded) return end();
      const { viewpoint, size } = useMeasureViewStore.getState();
      pinch = pinchFrom(viewpoint, size, fingers);
      sceneNow().map.setPanEnabled(false);
      startSteering();
    },
    move: (fingers) => pinch && fingers.length === 2 && sceneNow().map.jumpTo(pinch(fingers)),
    end,
  };
}
