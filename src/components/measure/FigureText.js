import { useTranslation } from "../../state/languageStore";
import AppText from "../common/AppText";
import { useFigure } from "./useFigure";

// A figure is never cut short: a long one takes smaller type. Each size comes with the width of its average letter.
const SIZES = [
  ["title", 11.6],
  ["section", 9.8],
  ["label", 7.4],
];

/** The figure `field` in `unit`, live during a drag, within about `room` points. */
export default function FigureText({ field, unit, room, testID }) {
  const { format } = useTranslation();
  const text = useFigure((figures) => format.inUnit(figures[field] ?? 0, unit));
  const [variant] = SIZES.find(([, letterWidth]) => text.length * letterWidth <= room) ?? ["tiny"];
  return (
    <AppText variant={variant} testID={testID} maxFontSizeMultiplier={1.2} className="shrink text-ink">
      {text}
    </AppText>
  );
}
