import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { useDrawing } from "../../../../state/measure/drawingStore";
import { startTool, stopTool } from "../../../../state/measure/toolStore";
import { activePoints } from "../../../../utils/measure/drawing";
import { rectangleAround, rectangleFrom } from "../../../../utils/measure/exact/rectangle";
import Button from "../../../common/Button";
import HintStrip from "../../../common/messages/HintStrip";
import { middleOfView } from "../../canvas/framing";
import FieldsModal from "../FieldsModal";
import { addKnownRing } from "../addKnownPoint";
import { moveTool } from "../move/moveTool";
import { useTypedLength } from "../useTypedLength";

export default function RectangleRows({ mapRef, tapped }) {
  const { t } = useTranslation();
  const { unit, symbol, read } = useTypedLength();
  const drawing = useDrawing();
  const [isTyping, setIsTyping] = useState(false);
  const first = tapped ?? activePoints(drawing)[0];
  const fields = [
    { name: "width", label: t("measure.rectangle.width", { unit: symbol }), unit },
    { name: "length", label: t("measure.length.label", { unit: symbol }), unit },
  ];

  function handleSubmit(texts) {
    const [width, length] = [texts.width, texts.length].map(read);
    if (width.message || length.message) return { width: width.message, length: length.message };
    const corners = first
      ? rectangleFrom(first, width.meters, length.meters)
      : rectangleAround(middleOfView(), width.meters, length.meters);
    addKnownRing(mapRef.current, corners);
    if (drawing.activeRing === 0) startTool(moveTool({ pivotIndex: first && 0 }));
  }

  return (
    <>
      <HintStrip
        tone="premium"
        className="rounded-button py-1"
        text={t(first ? "measure.rectangle.opposite" : "measure.rectangle.first")}
      />
      <View className="flex-row gap-1.5">
        <Button
          title={t("measure.rectangle.type")}
          icon="keypad-outline"
          mostTextScale={1.1}
          className="flex-1"
          onPress={() => setIsTyping(true)}
        />
        <Button title={t("common.cancel")} tone="neutral" mostTextScale={1.1} onPress={stopTool} />
      </View>
      <FieldsModal
        isVisible={isTyping}
        title={t("measure.rectangle.type")}
        icon="square-outline"
        fields={fields}
        onSubmit={handleSubmit}
        onDismiss={() => setIsTyping(false)}
      />
    </>
  );
}
