import { useCallback, useEffect, useState } from "react";
import { noteOutcome } from "../../../state/webcams/failedWebcamsStore";
import { withChanges } from "../../../utils/saved/format";

/** `[outcomes, onOutcome]`: by the id of each open camera, "starting" (a first frame), "showing" or "failed", and nothing before that. */
export function useOutcomes() {
  const [outcomes, setOutcomes] = useState({});
  const onOutcome = useCallback((id, outcome) => {
    if (outcome) noteOutcome(id, outcome);
    setOutcomes((before) => withChanges(before, { [id]: outcome }));
  }, []);
  return [outcomes, onOutcome];
}

/** A page's side of `useOutcomes`. */
export function useReportOutcome(id, outcome, onOutcome) {
  useEffect(() => {
    if (!outcome) return undefined;
    onOutcome(id, outcome);
    return () => onOutcome(id, undefined);
  }, [id, outcome, onOutcome]);
}
