import { geometry, namedPieces, resultOf } from "../../../../state/divide/division";
import { takesPoints } from "../../../../utils/divide/division";
import { labelPieces, labelPointsOf } from "../../../../utils/divide/pieceLabels";
import { gapBetween } from "../../../../utils/geo/plane";
import { isOnScreen } from "../../../../utils/geo/screenEdges";

const CUT_HANDLE_SIZE = 28;

/** A handle that moves each cut, where there is room for it, and one that turns them all. */
function cutHandles({ source, plan }, viewport) {
  const { cut } = geometry().planCuts(source, plan);
  const cuts = plan.weights.slice(1).map((_, index) => cut(index).map(viewport.project));
  const turned = Math.floor((cuts.length - 1) / 2);
  const handleOf = (type, index) => {
    const [a, b] = cuts[index];
    return { type, index, angle: Math.atan2(b.y - a.y, b.x - a.x), ...(type === "turn" ? b : a) };
  };
  return [handleOf("turn", turned), ...cuts.map((_, index) => handleOf("move", index))].reduce((kept, handle) => {
    const isFree = isOnScreen(handle, viewport) && kept.every((other) => gapBetween(other, handle) > CUT_HANDLE_SIZE);
    return isFree ? [...kept, handle] : kept;
  }, []);
}

export function divisionHandles(drawing, viewport) {
  const result = resultOf(drawing);
  if (result.plan) return cutHandles(result, viewport);
  const points = takesPoints(drawing.division) ? drawing.division.line : [];
  return points.map((point, index) => ({ type: "corner", index, ...viewport.project(point) }));
}

/** A strip is too narrow for a label, and the panel gives its area. */
export const notesOn = (pieces) =>
  namedPieces(pieces)
    .filter(({ role }) => role !== "strip")
    .map((piece) => ({ mark: !piece.role && piece.mark, areaM2: piece.areaM2, points: labelPointsOf(piece) }));

/** As `layOutDrawing`: the handles of the cuts, and the area of each piece. */
export function layOutDivision(drawing, viewport, options) {
  const handles = divisionHandles(drawing, viewport);
  const boxes = handles.map(({ x, y }) => ({ x, y, width: CUT_HANDLE_SIZE, height: CUT_HANDLE_SIZE }));
  const notes = notesOn(resultOf(drawing).pieces);
  return {
    handles,
    labels: labelPieces(notes, viewport, { ...options, avoid: [...options.avoid, ...boxes] }),
    guides: [],
  };
}
