import { create } from "zustand";

/** The Measure screen's switches, which last until the app closes. */
export const useMeasureOptionsStore = create(() => ({
  showLabels: true,
  isSnapping: true,
  isAligning: true,
  isFolded: false,
  areaMapType: null,
}));

export const setMeasureOptions = (changes) => useMeasureOptionsStore.setState(changes);
