// What a touch on the canvas does, by where it lands.
import { haptics } from "../../../services/device/haptics";
import { currentDrawing, editDrawing } from "../../../state/measure/drawingStore";
import { translate } from "../../../state/app/languageStore";
import { setMeasureOptions, useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import { currentViewport, useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { postNotice } from "../../../state/app/noticeStore";
import { useWalkStore } from "../../../state/measure/walkStore";
import { addAt, removeHandle } from "../../../utils/measure/drawing";
import { handleAt, handlesOf, isBeside } from "../../../utils/measure/touch/handles";
import { placingDrag, splitEdge, dragForHandle, tracingDrag } from "../../../utils/measure/touch/drags";
import { metersPerPoint } from "../../../utils/geo/viewport";
import { runDrag } from "./runDrag";

const TRACE_TOLERANCE_POINTS = 1.5;

function refuse() {
  haptics.error();
  postNotice(translate("measure.hint.full"));
}

function addPoint(edit) {
  if (editDrawing(edit)) haptics.medium();
  else refuse();
}

/** Adds the callbacks that run a drag, once `start(drag)` is called, and that keep the map still till the lift. */
function withDrag(scene, describe) {
  let running = null;
  const start = (drag) => (running = runDrag(drag, scene));
  const callbacks = describe(start);
  return {
    ...callbacks,
    onDrag(spot) {
      if (!running) callbacks.onFirstDrag?.();
      running?.move(spot);
    },
    onEnd(isCompleted) {
      running?.end(isCompleted);
      scene.map.setPanEnabled(true);
      if (running && isCompleted) callbacks.onDragDone?.();
    },
  };
}

function touchHandle(scene, handle, spot) {
  const drawing = currentDrawing();
  let isDeleted = false;
  scene.map.setPanEnabled(false);
  return withDrag(scene, (start) => ({
    onTap() {
      if (handle.type === "midpoint") addPoint((own) => splitEdge(own, handle));
      else if (handle.type === "corner" && isBeside(handle, spot)) postNotice(translate("measure.hint.tooClose"));
    },
    onHold() {
      if (handle.type !== "corner" || drawing !== currentDrawing()) return;
      isDeleted = editDrawing((own) => removeHandle(own, handle));
      haptics.heavy();
      // The touched shield may go with the corner, and then the lift is never heard of.
      scene.map.setPanEnabled(true);
    },
    onFirstDrag: () => !isDeleted && drawing === currentDrawing() && start(dragForHandle(drawing, handle)),
  }));
}

// A drag here is the map's, unless the finger held still first.
function touchGround(scene, spot) {
  const viewport = currentViewport();
  const point = viewport.unproject(spot);
  return withDrag(scene, (start) => ({
    onTap: () => addPoint((drawing) => addAt(drawing, point, viewport)),
    onHold() {
      const drag = placingDrag(currentDrawing(), point, viewport);
      if (!drag) return refuse();
      scene.map.setPanEnabled(false);
      haptics.medium();
      start(drag).move(spot);
    },
  }));
}

function touchToTrace(scene, spot) {
  const toleranceM = TRACE_TOLERANCE_POINTS * metersPerPoint(useMeasureViewStore.getState().viewpoint);
  scene.map.setPanEnabled(false);
  return withDrag(scene, (start) => ({
    onFirstDrag: () => start(tracingDrag(currentDrawing(), toleranceM)).move(spot),
    onDragDone: () => setMeasureOptions({ task: null }),
  }));
}

/** The callbacks for a touch at `spot`. `scene` is what `runDrag` needs: { map, neighbors, labelOptions }. */
export function beginTouch(scene, spot) {
  if (useWalkStore.getState().status !== "idle") return {};
  if (useMeasureOptionsStore.getState().task === "trace") return touchToTrace(scene, spot);
  const handle = handleAt(handlesOf(currentDrawing(), currentViewport()), spot);
  return handle ? touchHandle(scene, handle, spot) : touchGround(scene, spot);
}
