// What a touch on the canvas does, by where it lands.
import { haptics } from "../../services/haptics";
import { currentDrawing, editDrawing } from "../../state/drawingStore";
import { translate } from "../../state/languageStore";
import { setMeasureOptions, useMeasureOptionsStore } from "../../state/measureOptionsStore";
import { currentViewport, useMeasureViewStore } from "../../state/measureViewStore";
import { postNotice } from "../../state/noticeStore";
import { useWalkStore } from "../../state/walkStore";
import { removeCorner } from "../../utils/drawing/drawing";
import { handleAt, handlesOf, isBeside } from "../../utils/drawing/handles";
import { addAt, placingStroke, splitEdge, strokeForHandle, tracingStroke } from "../../utils/drawing/strokes";
import { metersPerPoint } from "../../utils/geo/viewport";
import { runStroke } from "./runStroke";

const TRACE_TOLERANCE_POINTS = 1.5;

function refuse() {
  haptics.error();
  postNotice(translate("measure.hint.full"));
}

function addPoint(edit) {
  if (editDrawing(edit)) haptics.medium();
  else refuse();
}

/** Adds the callbacks that run a stroke, once `start(stroke)` is called, and that keep the map still till the lift. */
function withStroke(scene, describe) {
  let running = null;
  const start = (stroke) => (running = runStroke(stroke, scene));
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
      if (running && isCompleted) callbacks.onStrokeDone?.();
    },
  };
}

function touchHandle(scene, handle, spot) {
  const drawing = currentDrawing();
  let isDeleted = false;
  scene.map.setPanEnabled(false);
  return withStroke(scene, (start) => ({
    onTap() {
      if (handle.type === "midpoint") addPoint((own) => splitEdge(own, handle));
      else if (drawing.kind !== "circle" && isBeside(handle, spot)) postNotice(translate("measure.hint.tooClose"));
    },
    onHold() {
      if (handle.type !== "corner" || drawing.kind === "circle" || drawing !== currentDrawing()) return;
      isDeleted = editDrawing((own) => removeCorner(own, handle));
      haptics.heavy();
      // The touched shield may go with the corner, and then the lift is never heard of.
      scene.map.setPanEnabled(true);
    },
    onFirstDrag: () => !isDeleted && drawing === currentDrawing() && start(strokeForHandle(drawing, handle)),
  }));
}

// A drag here is the map's, unless the finger held still first.
function touchGround(scene, spot) {
  const viewport = currentViewport();
  const point = viewport.unproject(spot);
  return withStroke(scene, (start) => ({
    onTap: () => addPoint((drawing) => addAt(drawing, point, viewport)),
    onHold() {
      const stroke = placingStroke(currentDrawing(), point, viewport);
      if (!stroke) return refuse();
      scene.map.setPanEnabled(false);
      haptics.medium();
      start(stroke).move(spot);
    },
  }));
}

function touchToTrace(scene, spot) {
  const toleranceM = TRACE_TOLERANCE_POINTS * metersPerPoint(useMeasureViewStore.getState().camera);
  scene.map.setPanEnabled(false);
  return withStroke(scene, (start) => ({
    onFirstDrag: () => start(tracingStroke(currentDrawing(), toleranceM)).move(spot),
    onStrokeDone: () => setMeasureOptions({ task: null }),
  }));
}

/** The callbacks for a touch at `spot`. `scene` is what `runStroke` needs: { map, neighbors, labelOptions }. */
export function beginTouch(scene, spot) {
  if (useWalkStore.getState().status !== "idle") return {};
  if (useMeasureOptionsStore.getState().task === "trace") return touchToTrace(scene, spot);
  const handle = handleAt(handlesOf(currentDrawing(), currentViewport()), spot);
  return handle ? touchHandle(scene, handle, spot) : touchGround(scene, spot);
}
