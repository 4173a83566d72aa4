import { useTranslation } from "../../state/app/languageStore";
import { findShapeProblems } from "../../utils/geo/shapeProblems";
import { sizeTitleKey } from "../../utils/measurements/sizes";
import { useSizeText } from "../measurements/useSizeText";

// Checking a long outline is slow, and a dialog renders many times.
const checked = new WeakMap();
function problemsOf(shape) {
  if (!checked.has(shape)) checked.set(shape, findShapeProblems(shape).problems);
  return checked.get(shape);
}

/** The wording that the shared text and the shared picture have in common. */
export function useShareWords() {
  const { t } = useTranslation();
  const { area, length } = useSizeText();
  const sizeTitle = ({ name }) => t(sizeTitleKey(name));
  const sizeText = ({ value, isArea }) => (isArea ? area(value) : length(value));
  return {
    length,
    sizeTitle,
    sizeText,
    sizeLine: (size) => `${sizeTitle(size)}: ${sizeText(size)}`,
    warningsOf: (shapes) => [...new Set(shapes.flatMap(problemsOf))].map((problem) => t(`measure.problems.${problem}`)),
    placeLine: (coordinates) => t("files.share.place", { coordinates }),
    totalTitle: t("files.share.total"),
  };
}
