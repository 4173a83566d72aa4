import { haptics } from "../../../../services/device/haptics";
import { currentDrawing, editDrawing, useDrawing } from "../../../../state/measure/drawingStore";
import { currentViewport } from "../../../../state/measure/measureViewStore";
import { startTool } from "../../../../state/measure/toolStore";
import { kindOf } from "../../../../utils/geo/shape";
import { endCutOut, isComplete } from "../../../../utils/measure/drawing";
import { rotatingDrag, shiftingDrag } from "../../../../utils/measure/exact/carryDrags";
import { cornerNumbers } from "../../../../utils/measure/overlay/cornerNumbers";
import { handleAt } from "../../../../utils/measure/touch/handles";
import { onFirstUse } from "../../../common/onFirstUse";
import Knob, { isKnob } from "../../overlay/Knob";
import { withDrag } from "../../touch/withDrag";
import { moveHandles } from "./moveHandles";

const MoveRows = onFirstUse(() => require("./MoveRows").default);

function touchToMove(scene, spot, { pivotIndex, note }) {
  const drawing = currentDrawing();
  const handles = moveHandles(drawing, currentViewport(), pivotIndex);
  const handle = handleAt(handles, spot);
  if (!handle) return {};
  const isAimed = handle.type === "corner" || pivotIndex !== undefined || !kindOf(drawing).hasCorners;
  scene.map.setPanEnabled(false);
  return withDrag({ ...scene, neighbors: [...scene.neighbors, ...(drawing.originals ?? [])] }, (start) => ({
    onTap() {
      if (handle.type === "turn") return;
      haptics.light();
      startTool(moveTool({ pivotIndex: handle.index, note }));
    },
    onFirstDrag() {
      if (drawing !== currentDrawing()) return;
      const drag =
        handle.type === "turn"
          ? rotatingDrag(drawing, handles[0].point, handle.point, scene.labelOptions)
          : shiftingDrag(drawing, handle.point, isAimed);
      start(drag, { x: handle.x - spot.x, y: handle.y - spot.y });
    },
  }));
}

/** Moves the whole shape, and turns it about its middle or its corner `pivotIndex`. A `note` is { text, tone }. */
export const moveTool = ({ pivotIndex, note } = {}) => ({
  name: "move",
  icon: "move-outline",
  isOffered: isComplete,
  start: () => editDrawing(endCutOut),
  touch: (scene, spot) => touchToMove(scene, spot, { pivotIndex, note }),
  layOut(drawing, viewport, { scale }) {
    const handles = isComplete(drawing) ? moveHandles(drawing, viewport, pivotIndex) : [];
    const guides = [handles.filter(isKnob).map(({ point }) => point)];
    return { handles, labels: [], numbers: cornerNumbers(handles, scale), guides };
  },
  Panel: () => <MoveRows pivotIndex={pivotIndex} note={note} />,
  Overlay: function MoveKnobs({ viewport, color }) {
    const drawing = useDrawing();
    const knobs = isComplete(drawing) ? moveHandles(drawing, viewport, pivotIndex).filter(isKnob) : [];
    return knobs.map((knob) => <Knob key={knob.type} handle={knob} color={color} testID={`shape-${knob.type}`} />);
  },
});
