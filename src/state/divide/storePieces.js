import { endDivision } from "../../utils/divide/division";
import { heritageOf } from "../../utils/divide/pieces";
import { clearDrawing, editDrawing } from "../measure/drawingStore";
import { saveMeasurements } from "../saved/measurementsStore";

/** Stores all of `pieces` or none, and ends the division. The drawing and the saved `originals` stay, unless replaced. */
export async function storePieces(pieces, originals, isReplacing) {
  const drafts = pieces.map((piece) => ({ ...heritageOf(originals[0]), ...piece }));
  await saveMeasurements(drafts, { replacing: isReplacing ? originals.map(({ id }) => id) : [] });
  if (isReplacing) clearDrawing();
  else editDrawing(endDivision);
}
