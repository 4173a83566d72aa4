// Picks one page out of many matches without sorting them all.
import { vectorOf } from "../../../src/utils/geo/sphere.js";

// Standing (2 bits), rank (30) and index (21) are packed in one double, so that a typed array can sort them.
const RANKS = 2 ** 30;
const INDEXES = 2 ** 21;

export const rankEqually = () => 0;

export function rankByDistance({ x, y, z }, point) {
  const { x: px, y: py, z: pz } = vectorOf(point);
  return (at) => {
    const [dx, dy, dz] = [x[at] - px, y[at] - py, z[at] - pz];
    return Math.floor((Math.sqrt(dx * dx + dy * dy + dz * dz) / 2.001) * RANKS);
  };
}

function mix(hash, value) {
  const product = Math.imul(hash ^ value, 0x9e3779b1);
  return product ^ (product >>> 15);
}

export function rankByChance({ lot }, seed) {
  const start = [...seed].reduce((hash, letter) => mix(hash, letter.codePointAt(0)), 1);
  return (at) => mix(mix(mix(start, lot[at]), start), 1) >>> 2;
}

/** One page of the indexes in `matches`: live ones first and links last, then by `rankOf(index)`, then in browsing order. */
export function pageInOrder(matches, { offset, limit }, rankOf, { liveUntil, isPage }, now) {
  const wanted = offset + limit;
  const keys = new Float64Array(Math.min(matches.length, wanted) * 2 + 256);
  let [count, worstKept] = [0, Infinity];
  for (let step = 0; step < matches.length; step++) {
    const at = matches[step];
    const key = ((liveUntil[at] > now ? 0 : RANKS * (1 + isPage[at])) + rankOf(at)) * INDEXES + at;
    if (key > worstKept) continue;
    keys[count++] = key;
    if (count === keys.length) [count, worstKept] = [wanted, keys.sort()[wanted - 1]];
  }
  return keys
    .subarray(0, count)
    .sort()
    .subarray(offset, wanted)
    .map((key) => key % INDEXES);
}
