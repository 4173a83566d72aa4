import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { editDrawing } from "../../../../state/measure/drawingStore";
import { stopTool } from "../../../../state/measure/toolStore";
import { carry, pivotOf } from "../../../../utils/measure/exact/carry";
import { readTurn } from "../../../../utils/measure/exact/deed/bearings";
import Button from "../../../common/Button";
import HintStrip from "../../../common/messages/HintStrip";
import EntryModal from "../EntryModal";

export default function MoveRows({ pivotIndex, note }) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);

  function handleSubmit(text) {
    const turn = readTurn(text);
    if (Number.isNaN(turn)) return t("measure.move.notAnAngle");
    editDrawing((drawing) => {
      const pivot = pivotOf(drawing, pivotIndex);
      return turn === 0 ? drawing : carry(drawing, pivot, pivot, turn);
    });
  }

  // The full keyboard, since the number pads lack a minus sign.
  return (
    <>
      <HintStrip tone="premium" text={t("measure.move.hint")} className="rounded-button py-1" {...note} />
      <View className="flex-row gap-1.5">
        <Button
          title={t("measure.move.turnBy")}
          icon="refresh"
          tone="neutral"
          mostTextScale={1.1}
          className="flex-1"
          onPress={() => setIsTyping(true)}
        />
        <Button title={t("measure.done")} tone="neutral" mostTextScale={1.1} onPress={stopTool} />
      </View>
      <EntryModal
        isVisible={isTyping}
        title={t("measure.move.turnBy")}
        icon="refresh"
        label={t("measure.move.angle")}
        onSubmit={handleSubmit}
        onDismiss={() => setIsTyping(false)}
      />
    </>
  );
}
