// A receiver with no fix writes a blank, a zero or an impossible value, and each would add a line across the world.
const BLANK = /^\s*(-?nan|null|undefined|none|n\/?a)?\s*$/i;
const FAR_IN_STEPS = 10;

export const isBlank = (value) =>
  value === null || value === undefined || Number.isNaN(value) || (typeof value === "string" && BLANK.test(value));

// Number() alone would put a blank on the equator.
const toNumber = (value) =>
  typeof value === "number" ? value : typeof value === "string" ? +(value.trim() || NaN) : NaN;

const gapBetween = (a, b) => Math.max(Math.abs(a[0] - b[0]), Math.abs(a[1] - b[1]));

const isZero = ([x, y]) => x === 0 && y === 0;
const isNoFix = ([x, y]) => Math.min(Math.abs(x), Math.abs(y)) < 1e-6 || Math.abs(y) >= 90 || Math.abs(x) >= 179.99999;

/** A doubtful position is real where the others lie near it, as on the equator, or as far from each other. */
function withoutStrays(positions, { minCount, isRecorded }) {
  const isDoubtful = isRecorded ? isNoFix : isZero;
  const sound = positions.filter((position) => !isDoubtful(position));
  if (sound.length < (isRecorded ? 1 : minCount)) return positions;
  const longestStep = sound.reduce((most, one, index) => Math.max(most, gapBetween(one, sound[index - 1] ?? one)), 0);
  const reach = isRecorded ? 1 + longestStep : Math.max(1, FAR_IN_STEPS * longestStep);
  let [last] = sound;
  return positions.filter((position) => {
    const isStray = isDoubtful(position) && gapBetween(position, last) > reach && !crossesDateLine(position, last);
    if (!isStray) last = position;
    return !isStray;
  });
}

const crossesDateLine = ([x, y], last) => gapBetween([-x, y], last) <= 1 && Math.abs(x) > 179;

/** The positions as [x, y] numbers, less those that hold no place. Null where one is neither a number nor blank. */
export function readPositions(raw, options) {
  const positions = [];
  let hasDoubtful = false;
  for (let index = 0; index < raw.length; index++) {
    const position = raw[index];
    if (position === null) continue;
    if (!Array.isArray(position)) return null;
    const isNumeric = typeof position[0] === "number" && typeof position[1] === "number";
    const x = isNumeric ? position[0] : toNumber(position[0]);
    const y = isNumeric ? position[1] : toNumber(position[1]);
    if (Number.isFinite(x + y)) {
      positions.push(isNumeric ? position : [x, y]);
      hasDoubtful ||= options.isRecorded ? isNoFix(positions[positions.length - 1]) : x === 0 && y === 0;
    } else if (!isBlank(position[0]) && !isBlank(position[1])) return null;
  }
  return hasDoubtful ? withoutStrays(positions, options) : positions;
}
