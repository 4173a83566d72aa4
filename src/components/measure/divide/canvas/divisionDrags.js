// The drags (see utils/measure/touch/drags.js) of a division's handles. Each shows the areas as the finger moves.
import { geometry, resultOf } from "../../../../state/divide/division";
import { changeDivision } from "../../../../utils/divide/division";
import { labelPieces } from "../../../../utils/divide/pieceLabels";
import { ringsOf } from "../../../../utils/geo/rings";
import { figuresOf } from "../../../../utils/measure/figures";
import { EMPTY_PREVIEW } from "../../../../utils/measure/touch/drags";
import { notesOn } from "./layOutDivision";

// Beyond these, a move shows less, so that it keeps up with the finger.
const [MOST_TURNED_CUTS, MOST_CORNERS_CUT_LIVE] = [6, 300];

/** `follow(point)` gives the `changes` to the division, and the `lines` and `notes` that show them. */
function divisionDrag(drawing, labelOptions, follow) {
  const still = { ...EMPTY_PREVIEW, figures: figuresOf(drawing) };
  const replaces = resultOf(drawing).pieces.map((_, index) => `piece:${index}`);
  let step = { changes: {} };
  return {
    holdsMapStill: true,
    move(point, viewport) {
      step = follow(point);
      return { ...still, replaces, lines: step.lines, labels: labelPieces(step.notes, viewport, labelOptions) };
    },
    finish: () => changeDivision(step.changes)(drawing),
  };
}

export function movingDrag(drawing, { index }, labelOptions) {
  const { source, plan } = resultOf(drawing);
  const weightsAt = geometry().cutMover(source, plan, index);
  const by = drawing.division.by === "area" ? "area" : "percent";
  return divisionDrag(drawing, labelOptions, (point) => {
    const weights = weightsAt(point);
    const { cut, share } = geometry().planCuts(source, { ...plan, weights });
    return { changes: { by, weights }, lines: [cut(index)], notes: [share(index), share(index + 1)] };
  });
}

export function turningDrag(drawing, { index }, labelOptions) {
  const { source, plan } = resultOf(drawing);
  const bearingAt = geometry().cutTurner(source, geometry().planCuts(source, plan).cut(index));
  const every = plan.weights.slice(1).map((_, number) => number);
  const shown = every.length > MOST_TURNED_CUTS ? [index] : every;
  return divisionDrag(drawing, labelOptions, (point) => {
    const bearing = bearingAt(point);
    const { cut, share } = geometry().planCuts(source, { ...plan, bearing });
    return { changes: { bearing }, lines: shown.map(cut), notes: [...shown, shown.at(-1) + 1].map(share) };
  });
}

/** Aims the point at `index` of the drawn line, which may be one past its end. */
export function linePointDrag(drawing, { index }, labelOptions) {
  const { source } = resultOf(drawing);
  const { division } = drawing;
  const isLive = division.by && ringsOf(source).flat().length <= MOST_CORNERS_CUT_LIVE;
  const drag = divisionDrag(drawing, labelOptions, (point) => {
    const line = [...division.line.slice(0, index), point, ...division.line.slice(index + 1)];
    const pieces = isLive ? geometry().solveDivision(source, { ...division, line }).pieces : [];
    return { changes: { line }, lines: [line.slice(Math.max(0, index - 1), index + 2)], notes: notesOn(pieces) };
  });
  return { ...drag, isAimed: true, holdsMapStill: false };
}
