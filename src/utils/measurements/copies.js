import { boundsOf } from "../geo/bounds.js";

const DIGITS = 6;

// The same for a shape that was exported and read again, which may start at another corner or run the other way.
function fingerprintOf({ kind, points, areaM2, lengthM }) {
  const box = Object.values(boundsOf(points)).map((degrees) => degrees.toFixed(DIGITS));
  return [kind, points.length, Math.round(areaM2), Math.round(lengthM), ...box].join();
}

/** The ids of those `candidates` whose shape is among `saved`, under any name. Each saved shape stands for one. */
export function findSavedCopies(candidates, saved) {
  const pointCounts = new Set(candidates.map(({ points }) => points.length));
  const counts = new Map();
  for (const key of saved.filter(({ points }) => pointCounts.has(points.length)).map(fingerprintOf)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  const copies = new Set();
  for (const candidate of counts.size > 0 ? candidates : []) {
    const key = fingerprintOf(candidate);
    if (!counts.get(key)) continue;
    counts.set(key, counts.get(key) - 1);
    copies.add(candidate.id);
  }
  return copies;
}
