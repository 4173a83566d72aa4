import AppText from "../common/AppText";
import { useOverlapText } from "./useOverlapText";

/** Goes under a total area, and says how much of it is counted twice, given what `useOverlap` found. */
export default function OverlapNote({ overlapM2, ...look }) {
  const text = useOverlapText()(overlapM2);
  return (
    text && (
      <AppText variant="caption" className="pb-1 text-left text-caution" {...look}>
        {text}
      </AppText>
    )
  );
}
