import { useMemo } from "react";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useOverlap } from "../../../state/saved/overlap";
import { useMembers } from "../../../state/saved/useMembers";
import { isComplete, shapeOf } from "../../../utils/measure/drawing";
import { figuresOf } from "../../../utils/measure/figures";
import { listTotals } from "../../../utils/measurements/sizes";
import { shapesBeside } from "../../../utils/saved/group";
import { useReopened } from "../useReopened";

const NONE = [];

/** A group's `totals` and `overlapM2` as they will be once the drawing is saved. */
export function useRunningTotal(group) {
  const drawing = useDrawing();
  const reopened = useReopened();
  const { measurements } = useMembers(group);
  const others = useMemo(() => measurements.filter((own) => own !== reopened), [measurements, reopened]);
  const isJoining = isComplete(drawing) && (!reopened || reopened.groupId === group.id);

  // Only the drawing's neighbours are searched again as it changes.
  const { drawn, near, nearWithDrawn } = useMemo(() => {
    if (!isJoining) return { drawn: NONE, near: NONE, nearWithDrawn: NONE };
    const { areaM2, lengthM } = figuresOf(drawing);
    const shape = { ...shapeOf(drawing), areaM2, lengthM };
    const beside = shapesBeside(shape, others);
    return { drawn: [shape], near: beside, nearWithDrawn: [...beside, shape] };
  }, [drawing, isJoining, others]);

  const [savedM2, nearM2, nearWithDrawnM2] = [useOverlap(others), useOverlap(near), useOverlap(nearWithDrawn)];
  return { totals: listTotals([...others, ...drawn]), overlapM2: savedM2 + Math.max(0, nearWithDrawnM2 - nearM2) };
}
