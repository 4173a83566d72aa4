import { create } from "zustand";

/** `spotCount` counts the places on screen that show the notice themselves. */
export const useNoticeStore = create(() => ({ notice: null, spotCount: 0 }));

/** Shows an already translated line for a few seconds. `action` ({ title, run }) adds a button. */
export const postNotice = (text, action) => useNoticeStore.setState({ notice: { text, action } });

export const clearNotice = () => useNoticeStore.setState({ notice: null });

/** Says that a place on screen shows the notice, until the returned function is called. */
export function offerSpot() {
  const count = (step) => useNoticeStore.setState(({ spotCount }) => ({ spotCount: spotCount + step }));
  count(1);
  return () => count(-1);
}
