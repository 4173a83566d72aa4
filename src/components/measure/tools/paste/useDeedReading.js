import { useTranslation } from "../../../../state/app/languageStore";
import { currentDrawing } from "../../../../state/measure/drawingStore";
import { kindOf } from "../../../../utils/geo/shape";
import { MAX_CALLS, readDeed } from "../../../../utils/measure/exact/deed/readDeed";
import { plotDeed } from "../../../../utils/measure/exact/deed/traverse";
import { smallerUnit } from "../../../../utils/units/units";
import { useTypedLength } from "../useTypedLength";

// A chain and a compass closed to about this; a worse figure is more likely a slip in the text.
const FAIR_CLOSURE = 300;
const QUOTED_LETTERS = 60;

/** Gives `read(text, start)`: the deed's `shape` and `calls`, with a `note` of its closing error; or a `message`. */
export function useDeedReading() {
  const { t, format } = useTranslation();
  const { decimalMark } = format;
  const { unit: chosen } = useTypedLength();
  const unit = smallerUnit(chosen) ?? chosen;

  function closingNote({ gapM, lengthM }) {
    const ratio = lengthM / gapM;
    const length = format.inUnit(gapM, unit);
    const error = gapM < 0.001 ? length : `${length} (1:${format.number(Number(ratio.toPrecision(2)))})`;
    const isFair = ratio >= FAIR_CLOSURE;
    return {
      tone: isFair ? "success" : "caution",
      text: t(`measure.deed.${isFair ? "closes" : "miscloses"}`, { error }),
    };
  }

  return (text, start) => {
    const { kind } = currentDrawing();
    const { hasArea, minPoints } = kindOf({ kind });
    const { problem, number, phrase, ...deed } = readDeed(text, { unit, decimalMark });
    if (problem === "tooMany") return { message: t("measure.paste.tooMany", { limit: format.number(MAX_CALLS) }) };
    if (problem) {
      const cause = t(problem === "ambiguous" ? "units.errors.ambiguous" : `measure.deed.${problem}`);
      return {
        message: number
          ? t("measure.deed.call", { number, text: phrase.slice(0, QUOTED_LETTERS).trim(), cause })
          : cause,
      };
    }
    const { points, ...closure } = plotDeed(deed, start, hasArea);
    if (points.length < minPoints) return { message: t("measure.deed.tooFew") };
    return { shape: { kind, points }, calls: deed.calls, unit, note: hasArea ? closingNote(closure) : undefined };
  };
}
