// What the drawing's division (see utils/divide/division.js) gives. It is worked out from the drawing, and never stored.
import { shallow } from "zustand/shallow";
import { changeDivision } from "../../utils/divide/division";
import { namePieces } from "../../utils/divide/pieces";
import { shapeOf } from "../../utils/measure/drawing";
import { pickShape } from "../../utils/measurements/measurement";
import { translate } from "../app/languageStore";
import { editDrawing } from "../measure/drawingStore";

let loaded;
let last = {};
const results = new WeakMap();

export const loadGeometry = async () => (loaded = await import("../../utils/divide/geometry"));

/** The heavy code, which has loaded before any division begins. */
export const geometry = () => loaded;

// The geometry keeps its work on a shape for as long as it is given the same object.
function sourceOf(drawing) {
  const fields = pickShape(drawing);
  if (!shallow(fields, last.fields)) last = { fields, source: shapeOf(drawing) };
  return last.source;
}

/** As `solveDivision`, with the `source` shape. */
export function resultOf(drawing) {
  if (!results.has(drawing)) {
    const source = sourceOf(drawing);
    results.set(drawing, { source, ...loaded.solveDivision(source, drawing.division) });
  }
  return results.get(drawing);
}

export const namedPieces = (pieces, name = "") => namePieces(pieces, name, (role) => translate(`divide.role.${role}`));

/** The pieces while any are previewed, or else the drawing's own shape. */
export function shownShapes(drawing) {
  const pieces = drawing.division ? resultOf(drawing).pieces : [];
  return pieces.length > 0 ? pieces : [shapeOf(drawing)];
}

export const editDivision = (changes) => editDrawing(changeDivision(changes));
