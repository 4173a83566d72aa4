// What a touch on the canvas does while a land tool is at work.
import { haptics } from "../../../../services/device/haptics";
import { editDivision, geometry, resultOf } from "../../../../state/divide/division";
import { currentDrawing } from "../../../../state/measure/drawingStore";
import { currentViewport, useMeasureViewStore } from "../../../../state/measure/measureViewStore";
import { takesPoints } from "../../../../utils/divide/division";
import { gapToSegment } from "../../../../utils/geo/plane";
import { kindOf } from "../../../../utils/geo/shape";
import { GRAB_RADIUS, handleAt } from "../../../../utils/measure/touch/handles";
import { createSnapper } from "../../../../utils/measure/touch/snapping";
import { isOnCredit } from "../../../map/touchProps";
import { withDrag } from "../../touch/withDrag";
import { linePointDrag, movingDrag, turningDrag } from "./divisionDrags";
import { divisionHandles } from "./layOutDivision";

const DRAGS = { move: movingDrag, turn: turningDrag, corner: linePointDrag };

function alignToEdge(source, spot, viewport) {
  const gapOf = ({ a, b }) => gapToSegment(a, b, spot);
  const [edge] = kindOf(source)
    .edges(source, viewport)
    .filter((own) => gapOf(own) < GRAB_RADIUS)
    .sort((first, second) => gapOf(first) - gapOf(second));
  return edge && { bearing: geometry().bearingAlong(source, edge.from, edge.to) };
}

function toggleOther(others, neighbors, point) {
  const shape = geometry().shapeAt(neighbors, point);
  const rest = others.filter(({ id }) => id !== shape?.id);
  return shape && { others: rest.length < others.length ? rest : [...others, shape] };
}

/** The changes that a tap makes, if any. A point of a cutting line snaps to the shape, since cuts start on its edge. */
function tapChanges(drawing, neighbors, spot, viewport) {
  const { division } = drawing;
  const { source, plan } = resultOf(drawing);
  const point = viewport.unproject(spot);
  if (takesPoints(division)) return { line: [...division.line, createSnapper([source], viewport)(spot) ?? point] };
  if (plan) return alignToEdge(source, spot, viewport);
  return division.others && toggleOther(division.others, neighbors, point);
}

export function touchDivision(scene, spot) {
  const [drawing, viewport] = [currentDrawing(), currentViewport()];
  const { division } = drawing;
  const handle = handleAt(divisionHandles(drawing, viewport), spot);
  const isCurrent = () => drawing === currentDrawing();
  if (!handle && isOnCredit(spot, useMeasureViewStore.getState())) return {};
  if (handle) scene.map.setPanEnabled(false);

  return withDrag({ ...scene, neighbors: [resultOf(drawing).source, ...scene.neighbors] }, (start) => ({
    onTap() {
      const changes = handle?.type !== "corner" && isCurrent() && tapChanges(drawing, scene.neighbors, spot, viewport);
      if (changes && editDivision(changes)) haptics.medium();
    },
    onHold() {
      if (!takesPoints(division) || !isCurrent()) return;
      haptics.heavy();
      // The touched shield goes with its point, and then the lift is never heard of.
      scene.map.setPanEnabled(Boolean(handle));
      if (handle) editDivision({ line: division.line.filter((_, index) => index !== handle.index) });
      else start(linePointDrag(drawing, { index: division.line.length }, scene.labelOptions)).move(spot);
    },
    onFirstDrag() {
      if (!handle || !isCurrent()) return;
      start(DRAGS[handle.type](drawing, handle, scene.labelOptions), { x: handle.x - spot.x, y: handle.y - spot.y });
    },
  }));
}
