// Moves Measure's map so that things show between the header and the panel, and clear of the side buttons and the credit.
import { currentViewport, useMeasureViewStore } from "../../state/measureViewStore";
import { GRAB_RADIUS } from "../../utils/drawing/handles";
import { cameraFitting, outlineOf } from "../../utils/geo/bounds";
import { CREDIT_HEIGHT, SIDE_BUTTONS } from "./useLabelOptions";

const MARGIN = 44;
const FIELD_ZOOM = 17;

export function cameraFor(drawing) {
  const { size, top, bottom } = useMeasureViewStore.getState();
  const padding = {
    top: top + MARGIN,
    bottom: bottom + CREDIT_HEIGHT + GRAB_RADIUS,
    left: MARGIN,
    right: SIDE_BUTTONS.width + GRAB_RADIUS,
  };
  return cameraFitting(outlineOf(drawing), size, padding);
}

/** Keeps the zoom, unless it is too far out to see a field. */
export const cameraAt = ({ lat, lng }) => ({
  lat,
  lng,
  zoom: Math.max(FIELD_ZOOM, useMeasureViewStore.getState().camera.zoom),
});

/** Brings the map to a walker who is out of sight, or too small to see. */
export function keepInSight(map, point) {
  const { camera, size, top, bottom } = useMeasureViewStore.getState();
  const { x, y } = currentViewport().project(point);
  const isInSight = x > MARGIN && x < size.width - MARGIN && y > top && y < size.height - bottom;
  if (!isInSight || camera.zoom < FIELD_ZOOM - 4) map.flyTo(cameraAt(point));
}
