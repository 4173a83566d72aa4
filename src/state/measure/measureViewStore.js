import { Dimensions } from "react-native";
import { create } from "zustand";
import { createViewport } from "../../utils/geo/viewport";
import { rememberViewpoint, useViewpointStore } from "../map/viewpointStore";

/**
 * What Measure's map shows. `viewpoint` changes on every frame, and `restingViewpoint` when the map stops. `top` and
 * `bottom` are the heights that the header and the panel cover; they and `size` are estimates until laid out.
 */
export const useMeasureViewStore = create(() => ({
  viewpoint: useViewpointStore.getState().viewpoint,
  restingViewpoint: useViewpointStore.getState().viewpoint,
  size: Dimensions.get("window"),
  top: 110,
  bottom: 170,
}));

export const setMeasureView = (changes) => useMeasureViewStore.setState(changes);

export function settleViewpoint(viewpoint) {
  setMeasureView({ viewpoint, restingViewpoint: viewpoint });
  rememberViewpoint(viewpoint);
}

export const viewportOf = (viewpoint, { width, height }) => createViewport({ ...viewpoint, width, height });

export function currentViewport() {
  const { viewpoint, size } = useMeasureViewStore.getState();
  return viewportOf(viewpoint, size);
}
