import { useTranslation } from "../../state/languageStore";
import AppText from "../common/AppText";
import { useFigure } from "./useFigure";

// A figure is never cut short: a long one takes smaller type. Each size comes with the width of its average letter.
const SIZES = [
  ["title", 11.6],
  ["section", 9.8],
  ["label", 7.4],
];

function useFigureText(field, unit, pick) {
  const { format } = useTranslation();
  return useFigure((figures) => pick(format.inUnit(figures[field] ?? 0, unit)));
}

// Apart from its styled parent, so that a move of the finger renders a bare string.
const Digits = ({ field, unit }) => useFigureText(field, unit, String);

/** The figure `field` in `unit`, live during a drag, within about `room` points. */
export default function FigureText({ field, unit, room, testID }) {
  const fitting = (text) => SIZES.find(([, letterWidth]) => text.length * letterWidth <= room)?.[0] ?? "tiny";
  const variant = useFigureText(field, unit, fitting);
  return (
    <AppText variant={variant} testID={testID} maxFontSizeMultiplier={1.2} className="shrink text-ink">
      <Digits field={field} unit={unit} />
    </AppText>
  );
}
