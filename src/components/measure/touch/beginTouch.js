// What a touch on the canvas does, by where it lands.
import { haptics } from "../../../services/device/haptics";
import { currentDrawing, editDrawing } from "../../../state/measure/drawingStore";
import { translate } from "../../../state/app/languageStore";
import { currentViewport } from "../../../state/measure/measureViewStore";
import { postNotice } from "../../../state/app/noticeStore";
import { addAt, removeHandle } from "../../../utils/measure/drawing";
import { handleAt, handlesOf, isBeside } from "../../../utils/measure/touch/handles";
import { placingDrag, splitEdge, dragForHandle } from "../../../utils/measure/touch/drags";
import { withDrag } from "./withDrag";

function refuse() {
  haptics.error();
  postNotice(translate("measure.hint.full"));
}

function addPoint(edit) {
  if (editDrawing(edit)) haptics.medium();
  else refuse();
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

/** The callbacks for a touch at `spot`. `scene` is what `runDrag` needs: { map, neighbors, labelOptions }. */
export function beginTouch(scene, tool, spot) {
  if (tool.touch) return tool.touch(scene, spot);
  if (tool.isExclusive) return {};
  const handle = handleAt(handlesOf(currentDrawing(), currentViewport()), spot);
  return handle ? touchHandle(scene, handle, spot) : touchGround(scene, spot);
}
