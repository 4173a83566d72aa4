// What a touch on the canvas does, by where it lands.
import { haptics } from "../../../services/device/haptics";
import { currentDrawing, editDrawing } from "../../../state/measure/drawingStore";
import { translate } from "../../../state/app/languageStore";
import { useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import {
  currentViewport,
  isMapMoving,
  stopSteering,
  useMeasureViewStore,
} from "../../../state/measure/measureViewStore";
import { noteTap } from "../../../state/app/lastTapStore";
import { postNotice } from "../../../state/app/noticeStore";
import { setTappedEdge } from "../../../state/measure/tappedEdgeStore";
import { addAt, removeCorner } from "../../../utils/measure/drawing";
import { handleAt, handlesOf, tappedLabel, targetOf } from "../../../utils/measure/touch/handles";
import { placingDrag, splitEdge, dragForHandle } from "../../../utils/measure/touch/drags";
import { createSnapper } from "../../../utils/measure/touch/snapping";
import { isOnCredit } from "../../map/touchProps";
import { withDrag } from "./withDrag";

function refuse() {
  haptics.error();
  postNotice(translate("measure.hint.full"));
}

function addPoint(edit) {
  if (editDrawing(edit)) haptics.medium();
  else refuse();
}

/** Where a tap at `spot` lands: there, or on a saved shape within reach. */
export function tappedPoint({ neighbors }, spot) {
  const viewport = currentViewport();
  const snapped = useMeasureOptionsStore.getState().isSnapping && createSnapper(neighbors, viewport)(spot);
  return snapped || viewport.unproject(spot);
}

/** `onTap` and `onHold` for bare ground. A drag there is the map's, unless the finger held still first. */
function onGround(scene, spot, start) {
  const viewport = currentViewport();
  return {
    onTap() {
      const point = tappedPoint(scene, spot);
      const { showLabels } = useMeasureOptionsStore.getState();
      const label = showLabels && tappedLabel(currentDrawing(), viewport, scene.labelOptions, spot);
      if (!label) return addPoint((drawing) => addAt(drawing, point, viewport));
      noteTap({ pageX: spot.x, pageY: spot.y });
      haptics.light();
      setTappedEdge({ edge: label.edge, point });
    },
    onHold() {
      const drag = placingDrag(currentDrawing(), viewport.unproject(spot), viewport);
      if (!drag) return refuse();
      scene.map.setPanEnabled(false);
      haptics.medium();
      start(drag).move(spot);
    },
  };
}

function onHandle(scene, handle, spot, start) {
  const drawing = currentDrawing();
  const target = targetOf(drawing, handle, spot);
  const grip = { x: handle.x - spot.x, y: handle.y - spot.y };
  const onFirstDrag = () => drawing === currentDrawing() && start(dragForHandle(drawing, handle), grip);
  scene.map.setPanEnabled(false);
  if (target === "ground") return { ...onGround(scene, spot, start), onFirstDrag };
  return {
    onFirstDrag,
    onTap() {
      if (handle.type === "midpoint") addPoint((own) => splitEdge(own, handle));
      else if (handle.type === "corner" && target === "tooClose") postNotice(translate("measure.hint.tooClose"));
    },
    onHold() {
      if (handle.type !== "corner" || drawing !== currentDrawing()) return;
      editDrawing((own) => removeCorner(own, handle));
      haptics.heavy();
      // The touched shield may go with the corner, and then the lift is never heard of.
      scene.map.setPanEnabled(true);
    },
  };
}

/** The handle on show that a touch at `spot` would take. None shows while the map moves. */
export function handleUnder({ labelOptions }, tool, spot) {
  if (isMapMoving() || (tool.isExclusive && !tool.layOut)) return null;
  const [drawing, viewport] = [currentDrawing(), currentViewport()];
  return handleAt(tool.layOut?.(drawing, viewport, labelOptions).handles ?? handlesOf(drawing, viewport), spot);
}

/** The callbacks for a touch at `spot`. `scene` is what `runDrag` needs: { map, neighbors, labelOptions }. */
export function beginTouch(scene, tool, spot) {
  // A finger on a gliding map is there to stop it.
  if (isMapMoving() && !tool.holdsMap) return { onTap: stopSteering };
  if (tool.touch) return tool.touch(scene, spot);
  const handle = handleUnder(scene, tool, spot);
  if (handle) return withDrag(scene, (start) => onHandle(scene, handle, spot, start));
  if (tool.isExclusive || isOnCredit(spot, useMeasureViewStore.getState())) return {};
  return withDrag(scene, (start) => onGround(scene, spot, start));
}
