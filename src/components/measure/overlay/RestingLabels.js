import { useShallow } from "zustand/react/shallow";
import { usePreviewStore } from "../../../state/measure/previewStore";
import { coveredLabels } from "../../../utils/measure/overlay/liveLabels";
import EdgeLabels from "./EdgeLabels";

/** The labels laid out for `viewpoint`, but for those that a drag covers or has made stale. */
export default function RestingLabels({ labels, viewpoint }) {
  const covered = usePreviewStore(
    useShallow(({ preview }) => (preview ? coveredLabels(labels, preview, preview.viewport.project(viewpoint)) : [])),
  );
  return <EdgeLabels labels={labels.filter(({ key }) => !covered.includes(key))} />;
}
