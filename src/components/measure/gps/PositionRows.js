import { View } from "react-native";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { stopTool } from "../../../state/measure/toolStore";
import { roomIn } from "../../../utils/measure/drawing";
import Button from "../../common/Button";
import HintStrip from "../../common/messages/HintStrip";
import { addKnownPoint } from "../tools/addKnownPoint";
import { useGpsSignal } from "./useGpsSignal";

/** Stays up from corner to corner, for someone who walks to each in turn. */
export default function PositionRows({ mapRef }) {
  const { t } = useTranslation();
  const { fix, hint } = useGpsSignal("measure.gps.accuracy");
  const isFull = roomIn(useDrawing()) === 0;
  return (
    <>
      <HintStrip
        icon="navigate"
        className="rounded-button py-1"
        {...(isFull ? { tone: "caution", text: t("measure.hint.full") } : hint)}
      />
      <View className="flex-row gap-1.5">
        <Button
          title={t("measure.gps.addHere")}
          icon="location"
          className="flex-1"
          isDisabled={!fix || isFull}
          onPress={() => addKnownPoint(mapRef.current, fix)}
        />
        <Button title={t("measure.done")} tone="neutral" onPress={stopTool} />
      </View>
    </>
  );
}
