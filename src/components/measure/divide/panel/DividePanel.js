import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { resultOf } from "../../../../state/divide/division";
import { editDrawing, useDrawing } from "../../../../state/measure/drawingStore";
import { setMeasureOptions, useMeasureOptionsStore } from "../../../../state/measure/measureOptionsStore";
import { endDivision, hasCuts, takesPoints } from "../../../../utils/divide/division";
import HintStrip from "../../../common/messages/HintStrip";
import RoundButton from "../../../common/RoundButton";
import HistoryButtons from "../../panel/HistoryButtons";
import ResultButtons from "../result/ResultButtons";
import CombineRows from "./CombineRows";
import OffsetRows from "./OffsetRows";
import SplitRows from "./SplitRows";
import { useFraming } from "./useFraming";

const ROWS = { split: SplitRows, merge: CombineRows, subtract: CombineRows, offset: OffsetRows, widen: OffsetRows };

function hintOf(division) {
  if (division.tool === "split") return hasCuts(division) ? "cuts" : "line";
  if (division.others) return takesPoints(division) ? "otherShape" : division.tool;
  return null;
}

/** The whole panel while a land tool is at work. */
export default function DividePanel({ mapRef }) {
  const { t } = useTranslation();
  const drawing = useDrawing();
  const isFolded = useMeasureOptionsStore((state) => state.isFolded);
  useFraming(mapRef);
  const { division } = drawing;
  if (!division) return null;
  const result = resultOf(drawing);
  const [Rows, hint] = [ROWS[division.tool], hintOf(division)];

  return (
    <>
      {result.refusal ? (
        <HintStrip tone="caution" className="rounded-button py-1" text={t(`divide.refused.${result.refusal}`)} />
      ) : (
        hint && !isFolded && <HintStrip className="rounded-button py-1" text={t(`divide.hint.${hint}`)} />
      )}
      {!isFolded && <Rows division={division} result={result} />}
      <View className="flex-row items-center">
        <RoundButton icon="close" label={t("divide.leave")} onPress={() => editDrawing(endDivision)} />
        {isFolded ? (
          <RoundButton
            icon="chevron-up"
            label={t("measure.unfold")}
            onPress={() => setMeasureOptions({ isFolded: false })}
          />
        ) : (
          <HistoryButtons />
        )}
        <ResultButtons division={division} result={result} />
      </View>
    </>
  );
}
