// Walking a boundary. The walk is one step of the drawing's history that grows with the fixes, so the header and the
// stored draft follow it.
import { create } from "zustand";
import { withWalk } from "../../utils/measure/walk/outline";
import { fixesPerRedraw, haltWalk, NEW_WALK, takeFix } from "../../utils/measure/walk/walk";
import { amendDrawing, currentDrawing, editDrawing } from "./drawingStore";

const IDLE = { status: "idle", walk: NEW_WALK, base: null, latestFix: null, undrawnCount: 0 };

/** `status` is "idle", "walking" or "paused". `base` is the drawing before the walk. */
export const useWalkStore = create(() => IDLE);

function redraw() {
  const { walk, base } = useWalkStore.getState();
  useWalkStore.setState({ undrawnCount: 0 });
  const drawing = withWalk(base, walk);
  if (currentDrawing() === base) editDrawing(() => drawing);
  else amendDrawing(drawing);
}

export const startWalk = () => useWalkStore.setState({ ...IDLE, status: "walking", base: currentDrawing() });

export function recordFix(fix) {
  const { status, walk: before, latestFix, undrawnCount } = useWalkStore.getState();
  // The fix from before a break is still the latest one when the walk goes on.
  if (status !== "walking" || fix === latestFix) return;
  const walk = takeFix(before, fix);
  useWalkStore.setState({ walk, latestFix: fix, undrawnCount: undrawnCount + 1 });
  if (walk.fixes !== before.fixes && undrawnCount + 1 >= fixesPerRedraw(walk)) redraw();
}

/** For when no fixes can come. The way from here to the next one counts as unrecorded. */
export function breakWalk() {
  if (useWalkStore.getState().status !== "walking") return;
  useWalkStore.setState(({ walk }) => ({ walk: haltWalk(walk) }));
  redraw();
}

export function pauseWalk() {
  breakWalk();
  useWalkStore.setState({ status: "paused" });
}

export const resumeWalk = () => useWalkStore.setState({ status: "walking" });

export function finishWalk() {
  breakWalk();
  useWalkStore.setState(IDLE);
}
