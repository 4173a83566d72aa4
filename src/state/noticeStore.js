import { create } from "zustand";

export const useNoticeStore = create(() => ({ notice: null }));

/** Shows an already translated line for a few seconds. */
export const postNotice = (text) => useNoticeStore.setState({ notice: { text } });

export const clearNotice = () => useNoticeStore.setState({ notice: null });
