import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { setMeasureOptions, useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import GlassPanel from "../../common/GlassPanel";
import { useActiveTool } from "../tools/useActiveTool";
import ActionRow from "./ActionRow";
import HintRow from "./HintRow";
import KindRows from "./KindRows";
import { dropSwipeClicks } from "./swipeClicks";

const SWIPE = 28;
const panelRef = dropSwipeClicks(SWIPE);

// One pan per direction: as a pan starts its translation is reset, and its velocity is 0 after a dropped frame.
// The fold waits for the release, since it takes away the row that the finger is on.
const swipeToFold = (isFolded) =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(isFolded ? SWIPE : -SWIPE)
    .onEnd((event, isCompleted) => isCompleted && setMeasureOptions({ isFolded }));

export default function ControlPanel({ mapRef, isMoreOpen, onMore, onPick }) {
  const tool = useActiveTool();
  const isFolded = useMeasureOptionsStore((state) => state.isFolded);
  const swipe = useMemo(() => Gesture.Race(swipeToFold(true), swipeToFold(false)), []);

  function renderTop() {
    if (tool.Panel) return <tool.Panel mapRef={mapRef} />;
    if (tool.hintKey) return <HintRow tool={tool} />;
    return isFolded ? null : <KindRows mapRef={mapRef} onPick={onPick} />;
  }

  return (
    <GestureDetector gesture={swipe}>
      <View ref={panelRef} collapsable={false} testID="control-panel">
        <GlassPanel className="gap-1 p-1.5">
          {renderTop()}
          {!tool.isExclusive && <ActionRow isFolded={isFolded} isMoreOpen={isMoreOpen} onMore={onMore} />}
        </GlassPanel>
      </View>
    </GestureDetector>
  );
}
