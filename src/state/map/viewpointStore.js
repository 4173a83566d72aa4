import { maxValue, minValue, number, object, pipe } from "valibot";
import { create } from "zustand";
import { POINT } from "../../utils/geo/point";
import { createViewport } from "../../utils/geo/viewport";
import { createStoredValue } from "../app/storedValue";
import { homeViewpoint } from "./homeViewpoint";

const WRITE_DELAY_MS = 600;
// A phone's map settles a little off the viewpoint that it was given.
const UNMOVED = { points: 24, zoom: 0.3 };

const ViewpointSchema = object({ ...POINT, zoom: pipe(number(), minValue(0), maxValue(24)) });

// "camera" is the released name of the row and of its field.
const stored = createStoredValue("camera", { camera: ViewpointSchema }, () => ({ camera: null }));

/** Where the map last came to rest. The Map and Measure screens share it. */
export const useViewpointStore = create(() => ({ viewpoint: homeViewpoint() }));

let writeTimer;
let firstViewpoint = null;

export async function loadViewpoint() {
  clearTimeout(writeTimer);
  await stored.load();
  const kept = stored.useStore.getState().camera;
  firstViewpoint = kept ? null : homeViewpoint();
  useViewpointStore.setState({ viewpoint: kept ?? firstViewpoint });
}

/** True once at most: on a first launch, while the map is still about where it opened. */
export function claimFirstViewpoint() {
  if (!firstViewpoint) return false;
  const { viewpoint } = useViewpointStore.getState();
  const { x, y } = createViewport({ ...viewpoint, width: 0, height: 0 }).project(firstViewpoint);
  const isUnmoved = Math.hypot(x, y) < UNMOVED.points && Math.abs(viewpoint.zoom - firstViewpoint.zoom) < UNMOVED.zoom;
  firstViewpoint = null;
  return isUnmoved;
}

export const isSameViewpoint = (a, b) =>
  Math.abs(a.lat - b.lat) < 1e-8 && Math.abs(a.lng - b.lng) < 1e-8 && Math.abs(a.zoom - b.zoom) < 1e-4;

/** Takes effect at once, and reaches storage when the map has been still for a moment. */
export function rememberViewpoint({ lat, lng, zoom }) {
  const viewpoint = { lat, lng, zoom };
  if (isSameViewpoint(viewpoint, useViewpointStore.getState().viewpoint)) return;
  useViewpointStore.setState({ viewpoint });
  clearTimeout(writeTimer);
  writeTimer = setTimeout(() => stored.update({ camera: viewpoint }), WRITE_DELAY_MS);
}
