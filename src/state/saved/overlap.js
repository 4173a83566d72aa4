import { useEffect, useState } from "react";
import { kindOf } from "../../utils/geo/shape";

// Long enough for the screen to draw first, and for a run of taps to cost one search.
const SETTLE_MS = 150;

// By the first and last shape, since a list is made anew whenever any measurement changes.
const answers = new WeakMap();

/** Resolves to the m² that the areas of `shapes` count twice, or to NaN where that could not be worked out. */
export async function findOverlap(shapes) {
  const areas = shapes.filter((shape) => kindOf(shape).hasArea);
  if (areas.length < 2) return 0;
  if (!answers.has(areas[0])) answers.set(areas[0], new WeakMap());
  const byLast = answers.get(areas[0]);
  const known = byLast.get(areas.at(-1));
  if (known?.areas.length === areas.length && areas.every((own, index) => own === known.areas[index])) return known.m2;
  try {
    const { twiceCoveredM2 } = await import("../../utils/divide/geometry");
    const m2 = await twiceCoveredM2(areas);
    byLast.set(areas.at(-1), { areas, m2 });
    return m2;
  } catch {
    return NaN;
  }
}

/** As `findOverlap`, and the answer before it meanwhile, so that a note does not blink at each change. */
export function useOverlap(shapes) {
  const [answer, setAnswer] = useState(0);
  useEffect(() => {
    if (shapes.length < 2) return undefined;
    let isWanted = true;
    const timer = setTimeout(() => findOverlap(shapes).then((m2) => isWanted && setAnswer(m2)), SETTLE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [shapes]);
  return shapes.length < 2 ? 0 : answer;
}
