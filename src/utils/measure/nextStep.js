import { activePoints, isComplete, roomIn } from "./drawing.js";

/** The name of the hint for what to do next. */
export function nextStep(drawing) {
  const { kind, activeRing } = drawing;
  const count = activePoints(drawing).length;
  if (kind === "circle") return count === 0 ? "center" : "radius";
  if (roomIn(drawing) === 0) return "full";
  if (activeRing > 0) return "cutOut";
  if (count === 0) return kind === "area" ? "firstCorner" : "firstPoint";
  if (!isComplete(drawing)) return kind === "area" ? "nextCorner" : "nextPoint";
  return "adjust";
}
