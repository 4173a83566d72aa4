import { create } from "zustand";

/** The `edge` whose label was tapped, and the `point` under the finger; null while no length is being typed. */
export const useTappedEdgeStore = create(() => ({ tapped: null }));

export const setTappedEdge = (tapped) => useTappedEdgeStore.setState({ tapped });
