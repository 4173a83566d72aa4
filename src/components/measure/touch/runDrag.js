import { haptics } from "../../../services/device/haptics";
import { currentDrawing, editDrawing } from "../../../state/measure/drawingStore";
import { useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import {
  currentViewport,
  startSteering,
  stopSteering,
  useMeasureViewStore,
} from "../../../state/measure/measureViewStore";
import { showPreview } from "../../../state/measure/previewStore";
import { scaled } from "../../../theme/scale";
import { watchEdges } from "../../../utils/measure/touch/edgeScroll";
import { liveLabels, loupeSpot } from "../../../utils/measure/overlay/liveLabels";
import { createSnapper } from "../../../utils/measure/touch/snapping";
import { shiftViewpoint } from "../../../utils/geo/viewport";
import { followPicture } from "./loupePicture";

/** How far above a finger the crosshair sits. */
const AIM_LIFT = scaled(52);
const LONGEST_FRAME_S = 0.1;

/**
 * Carries a drag (see utils/measure/touch/drags.js) from the first move to the lift: aims, snaps to `neighbors`, scrolls
 * the `map` near the screen's edge, and shows the preview. `grip` is the { x, y } from the finger to the handle that it
 * took, which then moves just as the finger does. Without one, an aimed drag aims above the finger.
 */
export function runDrag(drag, { map, neighbors, labelOptions }, grip) {
  const before = currentDrawing();
  const { isSnapping, isAligning } = useMeasureOptionsStore.getState();
  const canSnap = (drag.canSnap ?? drag.isAimed) && isSnapping;
  const insets = useMeasureViewStore.getState();
  const speedAt = drag.holdsMapStill ? () => null : watchEdges(insets.size, insets);
  const picture = followPicture(map, update);
  let finger, speed, frame, snapper;
  let pulls = 0;
  startSteering();
  // A move may bring a warning, whose size is known only once it shows.
  const stopClearing = useMeasureViewStore.subscribe((now, then) => now.notes !== then.notes && finger && update());

  function snap(aim, viewport) {
    if (!canSnap || neighbors.length === 0) return null;
    if (snapper?.viewport !== viewport) snapper = { viewport, find: createSnapper(neighbors, viewport) };
    return snapper.find(aim);
  }

  // A saved shape is the surer guide, and nothing pulls while the map scrolls.
  function pull(spot, aimed, viewport) {
    if (speed) return null;
    const point = snap(spot, viewport);
    if (point) return { point, count: 1 };
    return isAligning ? drag.align?.(aimed, viewport) : null;
  }

  function update() {
    const viewport = currentViewport();
    const needsRoom = drag.isAimed && !finger.isMouse;
    const offset = grip ?? { x: 0, y: needsRoom ? -AIM_LIFT : 0 };
    const spot = { x: finger.x + offset.x, y: finger.y + offset.y };
    speed = speedAt({ finger, aim: spot });
    const aimed = viewport.unproject(spot);
    const { point: snapped, marks, count = 0 } = pull(spot, aimed, viewport) ?? {};
    if (count > pulls) haptics.light();
    pulls = count;
    const hasSnapped = count > 0;
    const aim = drag.isAimed && (snapped ? viewport.project(snapped) : spot);
    const loupe =
      needsRoom &&
      grip &&
      !speed &&
      picture.covers(viewport, spot) &&
      loupeSpot(aim, viewport, useMeasureViewStore.getState(), labelOptions.scale);
    const preview = { ...drag.move(snapped ?? aimed, viewport), viewport, hasSnapped, marks, aim, loupe };
    showPreview({ ...preview, labels: preview.labels ?? liveLabels(preview, labelOptions) });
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
      picture.stop();
      stopClearing();
      // Another finger may have pressed Undo meanwhile.
      if (isCompleted && currentDrawing() === before && editDrawing(drag.finish)) haptics.medium();
      showPreview(null);
      stopSteering();
    },
  };
}
