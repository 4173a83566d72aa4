import { useDrawing } from "../../../../state/measure/drawingStore";
import Knob, { isKnob } from "../../overlay/Knob";
import { divisionHandles } from "./layOutDivision";

/** Says by an arrow what each of the cuts' handles does. */
export default function CutHandles({ viewport, color }) {
  const drawing = useDrawing();
  const handles = drawing.division ? divisionHandles(drawing, viewport).filter(isKnob) : [];
  return handles.map((handle) => (
    <Knob key={handle.type + handle.index} handle={handle} color={color} testID={`cut-${handle.type}`} />
  ));
}
