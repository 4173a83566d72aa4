import { haptics } from "../../../services/device/haptics";
import { currentDrawing, editDrawing } from "../../../state/measure/drawingStore";
import { useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import { currentViewport, settleViewpoint, useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { showPreview } from "../../../state/measure/previewStore";
import { scaled } from "../../../theme/scale";
import { scrollSpeed } from "../../../utils/measure/touch/edgeScroll";
import { liveLabels } from "../../../utils/measure/overlay/liveLabels";
import { createSnapper } from "../../../utils/measure/touch/snapping";
import { shiftViewpoint } from "../../../utils/geo/viewport";

/** How far above a finger the crosshair sits. */
const AIM_LIFT = scaled(52);
const LONGEST_FRAME_S = 0.1;

/**
 * Carries a drag (see utils/measure/touch/drags.js) from the first move to the lift: aims, snaps to `neighbors`, scrolls
 * the `map` near the screen's edge, and shows the preview.
 */
export function runDrag(drag, { map, neighbors, labelOptions }) {
  const before = currentDrawing();
  const canSnap = drag.isAimed && useMeasureOptionsStore.getState().isSnapping;
  let finger, speed, frame, snapper;
  let hasSnapped = false;

  function snap(aim, viewport) {
    if (!canSnap || speed) return null;
    const { viewpoint } = useMeasureViewStore.getState();
    if (snapper?.viewpoint !== viewpoint) snapper = { viewpoint, find: createSnapper(neighbors, viewport) };
    return snapper.find(aim);
  }

  function update() {
    const viewport = currentViewport();
    const aim = { x: finger.x, y: finger.y - (drag.isAimed && !finger.isMouse ? AIM_LIFT : 0) };
    speed = scrollSpeed({ finger, aim }, viewport, useMeasureViewStore.getState());
    const snapped = snap(aim, viewport);
    if (snapped && !hasSnapped) haptics.light();
    hasSnapped = Boolean(snapped);
    const preview = {
      ...drag.move(snapped ?? viewport.unproject(aim)),
      viewport,
      hasSnapped,
      aim: drag.isAimed && (snapped ? viewport.project(snapped) : aim),
    };
    showPreview({ ...preview, labels: liveLabels(preview, labelOptions) });
  }

  // A phone's map reports its viewpoint a frame or two late, so each step starts from the last one asked for.
  function scroll(viewpoint, since) {
    frame = requestAnimationFrame(() => {
      frame = null;
      if (!speed) return;
      const now = Date.now();
      const seconds = Math.min(LONGEST_FRAME_S, (now - since) / 1000);
      const next = shiftViewpoint(viewpoint, speed.x * seconds, speed.y * seconds);
      map.jumpTo(next);
      update();
      scroll(next, now);
    });
  }

  return {
    move(spot) {
      finger = spot;
      update();
      if (speed && !frame) scroll(useMeasureViewStore.getState().viewpoint, Date.now());
    },
    end(isCompleted) {
      if (frame) cancelAnimationFrame(frame);
      // Another finger may have pressed Undo meanwhile.
      if (isCompleted && currentDrawing() === before && editDrawing(drag.finish)) haptics.medium();
      showPreview(null);
      settleViewpoint(useMeasureViewStore.getState().viewpoint);
    },
  };
}
