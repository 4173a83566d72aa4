import { resultOf } from "../../../../state/divide/division";
import { COLORS } from "../../../../theme/tokens";
import { othersOf, takesPoints } from "../../../../utils/divide/division";
import { pieceColor } from "../pieceColor";

/** What the map draws over a drawing that is being divided: the pieces, or else the shapes picked, and a drawn line. */
export function divisionShapes(drawing) {
  const { division } = drawing;
  if (!division) return [];
  const { pieces } = resultOf(drawing);
  // Strips come first, so that what remains keeps its own outline.
  const shapes = [...(pieces.length > 0 ? pieces : othersOf(division))].reverse().map((piece, index) => ({
    ...piece,
    id: `piece ${index}`,
    color: pieceColor(piece),
    isGlowing: true,
  }));
  const { line, by } = division;
  if (line.length < 2 || (by && !takesPoints(division))) return shapes;
  const points = by || line.length < 3 ? line : [...line, line[0]];
  return [...shapes, { id: "the line", kind: "distance", points, color: COLORS.white, isGlowing: true }];
}
