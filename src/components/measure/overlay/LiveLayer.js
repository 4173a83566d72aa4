import { usePreviewStore } from "../../../state/measure/previewStore";
import EdgeLabels from "./EdgeLabels";
import { liveStrokes } from "./markStrokes";
import Sheet from "./Sheet";
import Strokes from "./Strokes";

/** What a drag changes, drawn over the shape as it was. */
export default function LiveLayer({ color }) {
  const preview = usePreviewStore((state) => state.preview);
  if (!preview) return null;
  return (
    <Sheet viewport={preview.viewport} testID="live-layer">
      <Strokes strokes={liveStrokes(preview, color)} />
      <EdgeLabels labels={preview.labels} isLive />
    </Sheet>
  );
}
