import { haptics } from "../../services/haptics";
import { currentDrawing, editDrawing } from "../../state/drawingStore";
import { useMeasureOptionsStore } from "../../state/measureOptionsStore";
import { currentViewport, settleCamera, useMeasureViewStore } from "../../state/measureViewStore";
import { showPreview } from "../../state/previewStore";
import { scaled } from "../../theme/scale";
import { scrollSpeed } from "../../utils/drawing/edgeScroll";
import { liveLabels } from "../../utils/drawing/liveLabels";
import { createSnapper } from "../../utils/drawing/snapping";
import { shiftCamera } from "../../utils/geo/viewport";

/** How far above a finger the crosshair sits. */
const AIM_LIFT = scaled(52);
const LONGEST_FRAME_S = 0.1;

/**
 * Carries a stroke (see utils/drawing/strokes.js) from the first move to the lift: aims, snaps to `neighbors`, scrolls
 * the `map` near the screen's edge, and shows the preview.
 */
export function runStroke(stroke, { map, neighbors, labelOptions }) {
  const before = currentDrawing();
  const canSnap = stroke.isAimed && useMeasureOptionsStore.getState().isSnapping;
  let finger, speed, frame, snapper;
  let hasSnapped = false;

  function snap(aim, viewport) {
    if (!canSnap || speed) return null;
    const { camera } = useMeasureViewStore.getState();
    if (snapper?.camera !== camera) snapper = { camera, find: createSnapper(neighbors, viewport) };
    return snapper.find(aim);
  }

  function update() {
    const viewport = currentViewport();
    const aim = { x: finger.x, y: finger.y - (stroke.isAimed && !finger.isMouse ? AIM_LIFT : 0) };
    speed = scrollSpeed({ finger, aim }, viewport, useMeasureViewStore.getState());
    const snapped = snap(aim, viewport);
    if (snapped && !hasSnapped) haptics.light();
    hasSnapped = Boolean(snapped);
    const preview = {
      ...stroke.move(snapped ?? viewport.unproject(aim)),
      viewport,
      hasSnapped,
      aim: stroke.isAimed && (snapped ? viewport.project(snapped) : aim),
    };
    showPreview({ ...preview, labels: liveLabels(preview, labelOptions) });
  }

  // A phone's map reports its camera a frame or two late, so each step starts from the last one asked for.
  function scroll(camera, since) {
    frame = requestAnimationFrame(() => {
      frame = null;
      if (!speed) return;
      const now = Date.now();
      const seconds = Math.min(LONGEST_FRAME_S, (now - since) / 1000);
      const next = shiftCamera(camera, speed.x * seconds, speed.y * seconds);
      map.jumpTo(next);
      update();
      scroll(next, now);
    });
  }

  return {
    move(spot) {
      finger = spot;
      update();
      if (speed && !frame) scroll(useMeasureViewStore.getState().camera, Date.now());
    },
    end(isCompleted) {
      if (frame) cancelAnimationFrame(frame);
      // Another finger may have pressed Undo meanwhile.
      if (isCompleted && currentDrawing() === before && editDrawing(stroke.finish)) haptics.medium();
      showPreview(null);
      settleCamera(useMeasureViewStore.getState().camera);
    },
  };
}
