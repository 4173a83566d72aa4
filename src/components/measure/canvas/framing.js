// Moves Measure's map so that things show between the header and the panel, and clear of the side buttons and the credit.
import { isSameViewpoint } from "../../../state/map/viewpointStore";
import { currentDrawing } from "../../../state/measure/drawingStore";
import { currentViewport, useMeasureViewStore, viewportOf } from "../../../state/measure/measureViewStore";
import { GRAB_RADIUS } from "../../../utils/measure/touch/handles";
import { viewpointFitting } from "../../../utils/geo/bounds";
import { outlineOf } from "../../../utils/geo/shape";
import { CREDIT_HEIGHT, SIDE_BUTTONS } from "../overlay/useLabelOptions";

const MARGIN = 44;
const FIELD_ZOOM = 17;

export function viewpointFor(drawing) {
  const { size, top, bottom } = useMeasureViewStore.getState();
  const padding = {
    top: top + MARGIN,
    bottom: bottom + CREDIT_HEIGHT + GRAB_RADIUS,
    left: MARGIN,
    right: SIDE_BUTTONS.width + GRAB_RADIUS,
  };
  return viewpointFitting(outlineOf(drawing), size, padding);
}

let stopWaiting;

/**
 * Flies to the drawing just as another panel comes. That one's height is known only once it is
 * laid out, so if it then covers a corner, and the user has changed nothing meanwhile, the flight is aimed anew.
 */
export function frameForNewPanel(map) {
  const drawing = currentDrawing();
  const target = viewpointFor(drawing);
  map.flyTo(target);
  const { restingViewpoint: start } = useMeasureViewStore.getState();
  stopWaiting?.();
  stopWaiting = useMeasureViewStore.subscribe(({ bottom, size, restingViewpoint }, before) => {
    if (bottom === before.bottom) return;
    stopWaiting();
    const isUntouched =
      drawing === currentDrawing() && [start, target].some((own) => isSameViewpoint(own, restingViewpoint));
    const { project } = viewportOf(target, size);
    const isCovered = (point) => project(point).y > size.height - bottom - CREDIT_HEIGHT;
    if (isUntouched && outlineOf(drawing).some(isCovered)) map.flyTo(viewpointFor(drawing));
  });
}

/** Keeps the zoom, unless it is too far out to see a field. */
export const viewpointAt = ({ lat, lng }) => ({
  lat,
  lng,
  zoom: Math.max(FIELD_ZOOM, useMeasureViewStore.getState().viewpoint.zoom),
});

/** Brings the map to a walker who is out of sight, or too small to see. */
export function keepInSight(map, point) {
  const { viewpoint, size, top, bottom } = useMeasureViewStore.getState();
  const { x, y } = currentViewport().project(point);
  const isInSight = x > MARGIN && x < size.width - MARGIN && y > top && y < size.height - bottom;
  if (!isInSight || viewpoint.zoom < FIELD_ZOOM - 4) map.flyTo(viewpointAt(point));
}

/** The point amid what the header and the panel leave of the map. */
export function middleOfView() {
  const { size, top, bottom } = useMeasureViewStore.getState();
  return currentViewport().unproject({ x: size.width / 2, y: (top + size.height - bottom) / 2 });
}

/** Follows an edit that takes a shape out of view. Someone who had zoomed in on a part of it is left there. */
export function keepWhole(map, before, after) {
  const { size, top, bottom } = useMeasureViewStore.getState();
  const isClear = ({ x, y }) => x > 0 && x < size.width && y > top && y < size.height - bottom;
  const isInView = (shape) => outlineOf(shape).map(currentViewport().project).every(isClear);
  if (isInView(before) && !isInView(after)) map.flyTo(viewpointFor(after));
}
