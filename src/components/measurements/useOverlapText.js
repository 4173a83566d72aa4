import { useTranslation } from "../../state/app/languageStore";
import { useSizeText } from "./useSizeText";

// Less than this is rounding, as where two shapes share an edge.
const LEAST_M2 = 0.01;

/** Words what `findOverlap` found, or gives null where there is nothing to say. */
export function useOverlapText() {
  const { t } = useTranslation();
  const { area } = useSizeText();
  return (overlapM2) => {
    if (Number.isNaN(overlapM2)) return t("saved.overlap.unknown");
    return overlapM2 >= LEAST_M2 ? t("saved.overlap.twice", { area: area(overlapM2) }) : null;
  };
}
