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
  // A touch of ours moves the map, and settles it on the lift. Until then the touched handle must stay as it is.
  isSteered: false,
}));

export const setMeasureView = (changes) => useMeasureViewStore.setState(changes);

let laidOut = null;

/** Sets `size`, `top` or `bottom`. A browser reports them one after another, and each would lay the labels out anew. */
export function reportLayout(changes) {
  if (!laidOut) {
    setTimeout(() => {
      const all = laidOut;
      laidOut = null;
      setMeasureView(all);
    });
  }
  laidOut = { ...laidOut, ...changes };
}

export function settleViewpoint(viewpoint) {
  setMeasureView({ viewpoint, restingViewpoint: viewpoint });
  rememberViewpoint(viewpoint);
}

export const startSteering = () => setMeasureView({ isSteered: true });

export function stopSteering() {
  setMeasureView({ isSteered: false });
  settleViewpoint(useMeasureViewStore.getState().viewpoint);
}

const viewports = new WeakMap();

/** The same object for as long as the map shows the same, so that what was laid out for it can be kept. */
export function viewportOf(viewpoint, { width, height }) {
  const known = viewports.get(viewpoint);
  if (known?.width !== width || known.height !== height) {
    viewports.set(viewpoint, createViewport({ ...viewpoint, width, height }));
  }
  return viewports.get(viewpoint);
}

const SLACK = { points: 0.5, zoom: 0.005 };

/** How far what was laid out at rest has since slid on the screen. */
export function driftOf({ viewpoint, restingViewpoint }) {
  const { x, y } = createViewport({ ...viewpoint, width: 0, height: 0 }).project(restingViewpoint);
  return { x, y, isZooming: Math.abs(viewpoint.zoom - restingViewpoint.zoom) > SLACK.zoom };
}

export function isMapMoving(view = useMeasureViewStore.getState()) {
  const { x, y, isZooming } = driftOf(view);
  return isZooming || Math.hypot(x, y) > SLACK.points;
}

export function currentViewport() {
  const { viewpoint, size } = useMeasureViewStore.getState();
  return viewportOf(viewpoint, size);
}
