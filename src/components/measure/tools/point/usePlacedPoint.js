import { create } from "zustand";

/** The point that is waiting for its name. */
export const usePlacedPoint = create(() => ({ point: null }));
