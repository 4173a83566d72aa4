import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { currentDrawing, finishDrawing, useDrawingStore } from "../../../state/measure/drawingStore";
import { useEntitlementStore, useIsPremium } from "../../../state/billing/entitlementStore";
import { useTranslation } from "../../../state/app/languageStore";
import { stopTool } from "../../../state/measure/toolStore";
import { isComplete, shapeOf } from "../../../utils/measure/drawing";
import Button from "../../common/Button";
import { onFirstUse } from "../../common/onFirstUse";
import { useReopened } from "../useReopened";

const SaveMeasurementModal = onFirstUse(() => require("../../measurements/SaveMeasurementModal").default);

/** A new measurement needs premium; changing one that is already saved does not. */
export default function SaveButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSave = useDrawingStore((state) => isComplete(state.present));
  const details = useDrawingStore((state) => state.present.details);
  const reopened = useReopened();
  const isPremium = useIsPremium();
  const [shape, setShape] = useState(null);
  const isAtPaywall = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isAtPaywall.current && useEntitlementStore.getState().isPremium) setShape(shapeOf(currentDrawing()));
      isAtPaywall.current = false;
    }, []),
  );

  function handlePress() {
    if (isPremium || reopened) return setShape(shapeOf(currentDrawing()));
    isAtPaywall.current = true;
    navigation.navigate("Paywall", { reason: "save" });
  }

  function handleSaved({ id }) {
    setShape(null);
    finishDrawing(id);
    stopTool();
  }

  return (
    <>
      <Button
        title={t("common.save")}
        mostTextScale={1.2}
        className="ml-1 flex-1 px-1"
        isDisabled={!canSave}
        onPress={handlePress}
      />
      {shape && (
        <SaveMeasurementModal
          isVisible
          shape={shape}
          details={details}
          measurementId={reopened?.id}
          onSaved={handleSaved}
          onDismiss={() => setShape(null)}
        />
      )}
    </>
  );
}
