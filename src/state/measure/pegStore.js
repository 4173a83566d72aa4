import { create } from "zustand";
import { metersBetween } from "../../utils/geo/geodesic";
import { nearestPeg, pegsOf } from "../../utils/measure/peg/peg";
import { useLocationStore } from "../gps/locationStore";

/** The corners that can be walked to, and the `index` of the one that is the goal. */
export const usePegStore = create(() => ({ pegs: [], index: 0 }));

/** The nearest corner of `shapes` is the first goal. */
export function startPegging(shapes) {
  const pegs = pegsOf(shapes);
  const { fix } = useLocationStore.getState();
  usePegStore.setState({ pegs, index: fix ? nearestPeg(pegs, (peg) => metersBetween(fix, peg)).index : 0 });
}

/** `index` wraps round at both ends. */
export const choosePeg = (index) =>
  usePegStore.setState(({ pegs }) => ({ index: (index + pegs.length) % pegs.length }));
