// A walked or drawn boundary comes as a line, in several pieces where the recording was paused.
import { measureOutline } from "../../../geo/geodesic.js";
import { MAX_SHAPE_POINTS } from "../../refusal.js";

// Three sides of a square leave a third of their length open, and two leave over two thirds.
const MAX_GAP_SHARE = 0.5;
// A loop that ends this near its start is finished, whatever follows.
const CLOSED_SHARE = 0.02;

const lengthOf = (points) => measureOutline(points, false).lengthM;

function toRun(line) {
  const { points } = line;
  return { lines: [line], start: points[0], end: points.at(-1), lengthM: lengthOf(points), pointCount: points.length };
}

const gapOf = ({ start, end }) => lengthOf([end, start]);

/** `run` with `next` added in whichever direction fits, or null where `next` is a line of its own. */
function joined(run, next) {
  const [ahead, reversed] = [next.start, next.end].map((point) => lengthOf([run.end, point]));
  const jumpM = Math.min(ahead, reversed);
  const isApart = gapOf(run) <= jumpM || jumpM > run.lengthM + next.lengthM;
  if (isApart || [run, next].some((one) => one.pointCount > 3 && gapOf(one) < CLOSED_SHARE * one.lengthM)) return null;
  if (run.pointCount + next.pointCount > MAX_SHAPE_POINTS) return null;
  const [line] = next.lines;
  run.lines.push({ ...line, isReversed: reversed < ahead });
  return {
    ...run,
    end: reversed < ahead ? next.start : next.end,
    lengthM: run.lengthM + jumpM + next.lengthM,
    pointCount: run.pointCount + next.pointCount,
  };
}

const isSamePoint = (a, b) => a.lat === b?.lat && a.lng === b?.lng;

const trackOf = (lines) =>
  lines
    .flatMap(({ points, isReversed }) => (isReversed ? [...points].reverse() : points))
    .filter((point, index, all) => !isSamePoint(point, all[index - 1]));

/** Groups `lines` ({ points }) that follow on from each other, as `{ lines, track() }`. Only a loop has `track`. */
export function groupLoops(lines) {
  const runs = [];
  for (const next of lines.map(toRun)) {
    const longer = runs.length > 0 && joined(runs.at(-1), next);
    if (longer) runs[runs.length - 1] = longer;
    else runs.push(next);
  }
  return runs.map((run) => ({
    lines: run.lines,
    track: run.pointCount > 2 && gapOf(run) < MAX_GAP_SHARE * run.lengthM ? () => trackOf(run.lines) : null,
  }));
}
