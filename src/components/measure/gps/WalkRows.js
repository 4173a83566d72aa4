import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { View } from "react-native";
import { currentDrawing } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { useIsInForeground } from "../../../state/app/useIsInForeground";
import { stopTool } from "../../../state/measure/toolStore";
import { breakWalk, pauseWalk, recordFix, resumeWalk, useWalkStore } from "../../../state/measure/walkStore";
import Button from "../../common/Button";
import HintStrip from "../../common/messages/HintStrip";
import { frameForNewPanel, keepInSight } from "../canvas/framing";
import { useGpsSignal } from "./useGpsSignal";

/** The whole panel during a walk. Fixes stop when the screen locks, so it is kept awake. */
export default function WalkRows({ mapRef }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isPaused = useWalkStore((state) => state.status === "paused");
  const { fix, hint } = useGpsSignal("measure.gps.walking");
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (!isInForeground) breakWalk();
  }, [isInForeground]);

  useEffect(() => {
    if (!fix || isPaused || !isInForeground) return;
    recordFix(fix);
    if (isFocused) keepInSight(mapRef.current, fix);
  }, [fix, isPaused, isFocused, isInForeground, mapRef]);

  function handleFinish() {
    stopTool();
    if (currentDrawing().points.length > 1) frameForNewPanel(mapRef.current);
  }

  return (
    <>
      <HintStrip
        icon="walk"
        className="rounded-button py-1"
        {...(isPaused ? { text: t("measure.gps.paused") } : hint)}
      />
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          title={t(isPaused ? "measure.gps.resume" : "measure.gps.pause")}
          icon={isPaused ? "play" : "pause"}
          tone="neutral"
          className="grow"
          onPress={isPaused ? resumeWalk : pauseWalk}
        />
        <Button title={t("measure.gps.finish")} icon="checkmark" className="grow" onPress={handleFinish} />
      </View>
    </>
  );
}
