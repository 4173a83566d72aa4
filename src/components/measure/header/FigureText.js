import { useTranslation } from "../../../state/app/languageStore";
import { textScale } from "../../../theme/scale";
import AppText from "../../common/AppText";
import { QUICK_TEXT } from "../overlay/live/moving";
import { LiveText, useFigure } from "./useFigure";

// A figure is never cut short: a long one takes smaller type. Each size comes with the width of its average letter.
const SIZES = [
  ["title", 11.6],
  ["section", 9.8],
  ["label", 7.4],
];
const GROWTH = 1.2;

/** The figure `field` in `unit`, live during a drag, within about `room` points. */
export default function FigureText({ field, unit, room, testID }) {
  const { format } = useTranslation();
  const textOf = (figures) => format.inUnit(figures[field] ?? 0, unit);
  const fitting = (text) =>
    SIZES.find(([, letterWidth]) => text.length * letterWidth <= room / textScale(GROWTH))?.[0] ?? "tiny";
  const variant = useFigure((figures) => fitting(textOf(figures)));
  return (
    <AppText
      variant={variant}
      testID={testID}
      maxFontSizeMultiplier={GROWTH}
      className="shrink text-ink"
      style={QUICK_TEXT}
    >
      <LiveText textOf={textOf} />
    </AppText>
  );
}
