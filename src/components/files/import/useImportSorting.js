import { useMemo, useState } from "react";
import { PALETTE } from "../../../theme/tokens";
import { classColumns, classify } from "../../../utils/measurements/classes";

const { red, orange, yellow, green, teal, blue, purple, pink, brown } = PALETTE;
// The first few are the easiest to tell apart.
const COLORING = { palette: [green, orange, blue, purple, yellow, teal, red, brown, pink], blankColor: "#8E8E93" };

/**
 * What was `found` in a file, grouped and coloured as chosen. Its points are kept at first only where they are all that
 * it has, or were favorites before: beside shapes they are often mere labels.
 */
export function useImportSorting(found) {
  const [choices, setChoices] = useState({ groupColumn: null, colorColumn: null });
  const { groupColumn, colorColumn } = choices;
  const keepsPoints =
    choices.keepsPoints ?? (found.measurements.length === 0 || found.points.some(({ isOwn }) => isOwn));
  const columns = useMemo(() => classColumns([...found.measurements, ...found.points], found.columns), [found]);
  const [measurements, points] = useMemo(
    () => [found.measurements, found.points].map((list) => classify(list, { groupColumn, colorColumn }, COLORING)),
    [found, groupColumn, colorColumn],
  );
  const skipped = useMemo(
    () => found.skipped.filter(({ reason }) => !keepsPoints || reason !== "point"),
    [found, keepsPoints],
  );
  return {
    ...choices,
    keepsPoints,
    columns,
    measurements,
    skipped,
    points: keepsPoints ? points : [],
    choose: (changes) => setChoices({ ...choices, ...changes }),
  };
}
