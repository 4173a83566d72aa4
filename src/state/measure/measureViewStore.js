import { Dimensions } from "react-native";
import { create } from "zustand";
import { createViewport } from "../../utils/geo/viewport";
import { isSameViewpoint, rememberViewpoint, useViewpointStore } from "../map/viewpointStore";

/**
 * What Measure's map shows. `viewpoint` changes on every frame, and `restingViewpoint` when the map stops. `top` and
 * `bottom` are the heights that the header and the panel cover; they and `size` are estimates until it `isLaidOut`.
 * `notes` is the size of what the warnings and the scale cover at the left, under the header.
 */
export const useMeasureViewStore = create(() => ({
  viewpoint: useViewpointStore.getState().viewpoint,
  restingViewpoint: useViewpointStore.getState().viewpoint,
  size: Dimensions.get("window"),
  top: 110,
  bottom: 170,
  notes: { width: 0, height: 0 },
  isLaidOut: false,
  // A touch of ours moves the map, and settles it on the lift. Until then the touched handle must stay as it is.
  isSteered: false,
}));

export const setMeasureView = (changes) => useMeasureViewStore.setState(changes);

/** Sets `size`, `top` or `bottom`. A size that is as it was stays the same object. */
export function takeLayout({ size, ...heights }) {
  const { width, height } = useMeasureViewStore.getState().size;
  const isResized = size && (size.width !== width || size.height !== height);
  setMeasureView({ ...heights, ...(isResized && { size }), isLaidOut: true });
}

let laidOut = null;

/** As `takeLayout`, in a moment. A browser reports the sizes one after another, and each would lay the labels out anew. */
export function reportLayout(changes) {
  if (!laidOut) {
    setTimeout(() => {
      const all = laidOut;
      laidOut = null;
      takeLayout(all);
    });
  }
  laidOut = { ...laidOut, ...changes };
}

export function settleViewpoint(reached) {
  // A map also reports where it already was, and what is laid out for that can stay.
  const { restingViewpoint } = useMeasureViewStore.getState();
  const viewpoint = isSameViewpoint(reached, restingViewpoint) ? restingViewpoint : reached;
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
