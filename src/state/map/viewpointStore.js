import { maxValue, minValue, number, object, pipe } from "valibot";
import { create } from "zustand";
import { POINT } from "../../utils/geo/point";
import { createStoredValue } from "../app/storedValue";

const WORLD_VIEWPOINT = { lat: 30, lng: 10, zoom: 2.5 };
const WRITE_DELAY_MS = 600;

const ViewpointSchema = object({ ...POINT, zoom: pipe(number(), minValue(0), maxValue(24)) });

// "camera" is the released name of the row and of its field.
const stored = createStoredValue("camera", { camera: ViewpointSchema }, () => ({ camera: WORLD_VIEWPOINT }));

/** Where the map last came to rest. The Map and Measure screens share it. */
export const useViewpointStore = create(() => ({ viewpoint: WORLD_VIEWPOINT }));

let writeTimer;

export async function loadViewpoint() {
  clearTimeout(writeTimer);
  await stored.load();
  useViewpointStore.setState({ viewpoint: stored.useStore.getState().camera });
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
