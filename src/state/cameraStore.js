import { maxValue, minValue, number, object, pipe } from "valibot";
import { create } from "zustand";
import { createStoredValue } from "./storedValue";

const WORLD_CAMERA = { lat: 30, lng: 10, zoom: 2.5 };
const WRITE_DELAY_MS = 600;

const within = (low, high) => pipe(number(), minValue(low), maxValue(high));
const CameraSchema = object({ lat: within(-90, 90), lng: within(-180, 180), zoom: within(0, 24) });

const stored = createStoredValue("camera", { camera: CameraSchema }, () => ({ camera: WORLD_CAMERA }));

/** Where the map last came to rest. The Map and Measure screens share it. */
export const useCameraStore = create(() => ({ camera: WORLD_CAMERA }));

let writeTimer;

export async function loadCamera() {
  clearTimeout(writeTimer);
  await stored.load();
  useCameraStore.setState(stored.useStore.getState());
}

export const isSameCamera = (a, b) =>
  Math.abs(a.lat - b.lat) < 1e-8 && Math.abs(a.lng - b.lng) < 1e-8 && Math.abs(a.zoom - b.zoom) < 1e-4;

/** Takes effect at once, and reaches storage when the map has been still for a moment. */
export function rememberCamera({ lat, lng, zoom }) {
  const camera = { lat, lng, zoom };
  if (isSameCamera(camera, useCameraStore.getState().camera)) return;
  useCameraStore.setState({ camera });
  clearTimeout(writeTimer);
  writeTimer = setTimeout(() => stored.update({ camera }), WRITE_DELAY_MS);
}
