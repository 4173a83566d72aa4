import { setMeasureOptions, useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import GlassPanel from "../../common/GlassPanel";
import { useActiveTool } from "../tools/useActiveTool";
import ActionRow from "./ActionRow";
import HintRow from "./HintRow";
import KindRows from "./KindRows";
import SwipeArea from "./SwipeArea";

// The fold waits for the release, since it takes away the row that the finger is on.
const fold = (isFolded) => setMeasureOptions({ isFolded });

export default function ControlPanel({ mapRef, isMoreOpen, onMore, onPick }) {
  const tool = useActiveTool();
  const isFolded = useMeasureOptionsStore((state) => state.isFolded);

  function renderTop() {
    if (tool.Panel) return <tool.Panel mapRef={mapRef} />;
    if (tool.hintKey) return <HintRow tool={tool} />;
    return isFolded ? null : <KindRows mapRef={mapRef} onPick={onPick} />;
  }

  return (
    <SwipeArea testID="control-panel" travel={28} onSwipe={fold}>
      <GlassPanel className="gap-1 p-1.5">
        {renderTop()}
        {!tool.isExclusive && <ActionRow isFolded={isFolded} isMoreOpen={isMoreOpen} onMore={onMore} />}
      </GlassPanel>
    </SwipeArea>
  );
}
