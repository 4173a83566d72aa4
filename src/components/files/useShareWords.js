import { useTranslation } from "../../state/app/languageStore";
import { sizeTitleKey } from "../../utils/measurements/sizes";
import { useSizeText } from "../measurements/useSizeText";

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
    warningsOf: (shapes) =>
      [...new Set(shapes.flatMap(({ problems = [] }) => problems))].map((problem) => t(`measure.problems.${problem}`)),
    placeLine: (coordinates) => t("files.share.place", { coordinates }),
    totalTitle: t("files.share.total"),
  };
}
