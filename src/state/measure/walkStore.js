// Walking a boundary. The walk is one step of the drawing's history that grows with each fix, so the header and the
// stored draft follow it.
import { create } from "zustand";
import { haltWalk, NEW_WALK, takeFix, withWalk } from "../../utils/measure/walk/walk";
import { amendDrawing, currentDrawing, editDrawing } from "./drawingStore";

/** `status` is "idle", "walking" or "paused". `base` is the drawing before the walk. */
export const useWalkStore = create(() => ({ status: "idle", walk: NEW_WALK, base: null }));

export const useIsWalking = () => useWalkStore((state) => state.status !== "idle");

function advance(change, status) {
  const { walk: before, base } = useWalkStore.getState();
  const walk = change(before);
  useWalkStore.setState({ walk, status });
  if (walk.track === before.track) return;
  if (currentDrawing() === base) editDrawing(() => withWalk(base, walk));
  else amendDrawing(withWalk(base, walk));
}

export const startWalk = () => useWalkStore.setState({ status: "walking", walk: NEW_WALK, base: currentDrawing() });

export function recordFix(fix) {
  if (useWalkStore.getState().status === "walking") advance((walk) => takeFix(walk, fix), "walking");
}

export const pauseWalk = () => advance(haltWalk, "paused");

export const resumeWalk = () => useWalkStore.setState({ status: "walking" });

export function finishWalk() {
  if (useWalkStore.getState().status !== "idle") advance(haltWalk, "idle");
}
