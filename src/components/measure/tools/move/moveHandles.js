import { useMeasureViewStore } from "../../../../state/measure/measureViewStore";
import { scaled } from "../../../../theme/scale";
import { gapBetween } from "../../../../utils/geo/plane";
import { pivotOf } from "../../../../utils/measure/exact/carry";
import { GRAB_RADIUS, handlesOf } from "../../../../utils/measure/touch/handles";

const LEVER = scaled(72);

/** The knob at the pivot, the one that turns the shape about it, and the outline's corners that these leave free. */
export function moveHandles(drawing, viewport, pivotIndex) {
  const point = pivotOf(drawing, pivotIndex);
  const { x, y } = viewport.project(point);
  const hasRoomAbove = y - LEVER - GRAB_RADIUS > useMeasureViewStore.getState().top;
  const lever = { x, y: y + (hasRoomAbove ? -LEVER : LEVER) };
  const knobs = [
    { type: "shift", x, y, point },
    { type: "turn", ...lever, point: viewport.unproject(lever) },
  ];
  const corners = handlesOf(drawing, viewport)
    .filter(
      (own) => own.type === "corner" && own.ring === 0 && knobs.every((knob) => gapBetween(knob, own) > GRAB_RADIUS),
    )
    .map((corner) => ({ ...corner, point: drawing.points[corner.index] }));
  return [...knobs, ...corners];
}
