import { useShallow } from "zustand/react/shallow";
import { usePreviewStore } from "../../state/previewStore";
import { coveredLabels } from "../../utils/drawing/liveLabels";
import EdgeLabels from "./EdgeLabels";

/** The labels laid out for `camera`, but for those that a drag covers or has made stale. */
export default function RestingLabels({ labels, camera }) {
  const covered = usePreviewStore(
    useShallow(({ preview }) => (preview ? coveredLabels(labels, preview, preview.viewport.project(camera)) : [])),
  );
  return <EdgeLabels labels={labels.filter(({ key }) => !covered.includes(key))} />;
}
