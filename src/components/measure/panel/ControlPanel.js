import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { editDrawing, useDrawingStore } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { setMeasureOptions, useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import { useIsWalking } from "../../../state/measure/walkStore";
import { endCutOut } from "../../../utils/measure/drawing";
import GlassPanel from "../../common/GlassPanel";
import ActionRow from "./ActionRow";
import PositionRows from "../gps/PositionRows";
import { dropSwipeClicks } from "./swipeClicks";
import TaskRow from "./TaskRow";
import ToolRows from "./ToolRows";
import WalkRows from "../gps/WalkRows";

const SWIPE = 28;
const panelRef = dropSwipeClicks(SWIPE);

// One pan per direction: as a pan starts its translation is reset, and its velocity is 0 after a dropped frame.
// The fold waits for the release, since it takes away the row that the finger is on.
const swipeToFold = (isFolded) =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(isFolded ? SWIPE : -SWIPE)
    .onEnd((event, isCompleted) => isCompleted && setMeasureOptions({ isFolded }));

export default function ControlPanel({ mapRef, isMoreOpen, onMore }) {
  const { t } = useTranslation();
  const task = useMeasureOptionsStore((state) => state.task);
  const isFolded = useMeasureOptionsStore((state) => state.isFolded);
  const isCuttingOut = useDrawingStore((state) => state.present.activeRing > 0);
  const isWalking = useIsWalking();
  const swipe = useMemo(() => Gesture.Race(swipeToFold(true), swipeToFold(false)), []);

  function renderTop() {
    if (task === "position") return <PositionRows mapRef={mapRef} />;
    if (task === "trace") {
      const stop = () => setMeasureOptions({ task: null });
      return <TaskRow icon="brush" hint={t("measure.hint.trace")} actionTitle={t("common.cancel")} onAction={stop} />;
    }
    if (isCuttingOut) {
      const stop = () => editDrawing(endCutOut);
      return <TaskRow icon="cut" hint={t("measure.hint.cutOut")} actionTitle={t("measure.done")} onAction={stop} />;
    }
    return isFolded ? null : <ToolRows mapRef={mapRef} />;
  }

  return (
    <GestureDetector gesture={swipe}>
      <View ref={panelRef} collapsable={false} testID="control-panel">
        <GlassPanel className="gap-1 p-1.5">
          {isWalking ? (
            <WalkRows mapRef={mapRef} />
          ) : (
            <>
              {renderTop()}
              <ActionRow isFolded={isFolded} isMoreOpen={isMoreOpen} onMore={onMore} />
            </>
          )}
        </GlassPanel>
      </View>
    </GestureDetector>
  );
}
