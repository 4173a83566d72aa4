import { endDivision } from "../../utils/divide/division";
import { heritageOf } from "../../utils/divide/pieces";
import { membershipOf } from "../../utils/saved/group";
import { clearDrawing, editDrawing } from "../measure/drawingStore";
import { saveMeasurements } from "../saved/measurementsStore";

/**
 * Stores all of `pieces` or none, and ends the division. The drawing and the saved `originals` stay, unless replaced.
 * Pieces of an unsaved drawing join the `workingGroup`, as it would have.
 */
export async function storePieces(pieces, { originals, isReplacing, workingGroup }) {
  const heritage = originals.length > 0 ? heritageOf(originals[0]) : membershipOf(workingGroup);
  const drafts = pieces.map((piece) => ({ ...heritage, ...piece }));
  await saveMeasurements(drafts, { replacing: isReplacing ? originals.map(({ id }) => id) : [] });
  if (isReplacing) clearDrawing();
  else editDrawing(endDivision);
}
