import { Dimensions } from "react-native";
import { create } from "zustand";
import { createViewport } from "../utils/geo/viewport";
import { rememberCamera, useCameraStore } from "./cameraStore";

/**
 * What Measure's map shows. `camera` changes on every frame, and `restingCamera` when the map stops. `top` and
 * `bottom` are the heights that the header and the panel cover; they and `size` are estimates until laid out.
 */
export const useMeasureViewStore = create(() => ({
  camera: useCameraStore.getState().camera,
  restingCamera: useCameraStore.getState().camera,
  size: Dimensions.get("window"),
  top: 110,
  bottom: 170,
}));

export const setMeasureView = (changes) => useMeasureViewStore.setState(changes);

export function settleCamera(camera) {
  setMeasureView({ camera, restingCamera: camera });
  rememberCamera(camera);
}

export const viewportOf = (camera, { width, height }) => createViewport({ ...camera, width, height });

export function currentViewport() {
  const { camera, size } = useMeasureViewStore.getState();
  return viewportOf(camera, size);
}
