import { useSizeText } from "./useSizeText";

/** Gives `summary(measurement)`: its area and outer edge on one line, or a path's length. */
export function useSizeSummary() {
  const { area, length } = useSizeText();
  return ({ areaM2, lengthM }) => (areaM2 === null ? length(lengthM) : `${area(areaM2)} · ${length(lengthM)}`);
}
