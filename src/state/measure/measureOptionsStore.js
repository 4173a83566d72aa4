import { create } from "zustand";

/** The Measure screen's switches, which last until the app closes. `task` is null, "trace" or "position". */
export const useMeasureOptionsStore = create(() => ({
  showLabels: true,
  isSnapping: true,
  isFolded: false,
  task: null,
}));

export const setMeasureOptions = (changes) => useMeasureOptionsStore.setState(changes);
