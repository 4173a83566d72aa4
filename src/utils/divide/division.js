// A drawing's `division` is the land tool at work on it, so each change to a cut is a step of the drawing's own history.
//
//   { tool: "split", by, weights, bearing, line }    `by` is "equal", "percent", "area" or "line"
//   { tool: "merge" | "subtract", others, line, isDrawing }    saved `others`, and one more whose corners are `line`
//   { tool: "offset", isOutward, meters }
//   { tool: "widen", meters }
export const beginDivision = (division) => (drawing) => ({ ...drawing, division: { line: [], ...division } });

export const changeDivision = (changes) => (drawing) => ({ ...drawing, division: { ...drawing.division, ...changes } });

export const endDivision = ({ division: _division, ...drawing }) => drawing;

export const equalShares = (count) => ({ by: "equal", weights: Array(count).fill(1) });

export const hasCuts = ({ tool, by }) => tool === "split" && by !== "line";

/** Whether a tap adds a point to its `line`. */
export const takesPoints = ({ by, isDrawing }) => by === "line" || Boolean(isDrawing);

/** The other shapes of a merge or a subtraction. */
export const othersOf = ({ others = [], line, by }) =>
  line.length >= 3 && !by ? [...others, { kind: "area", points: line }] : others;
