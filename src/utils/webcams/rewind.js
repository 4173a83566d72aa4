import { isDaylight, subsolarPoint } from "../geo/sun.js";

const isLit = (camera, time) => isDaylight(camera, subsolarPoint(new Date(time)));

/** The index of the last of `frames` taken by day, while it is night at the camera, and otherwise -1. */
export const lastDaylightIndex = (frames, camera, now) =>
  isLit(camera, now) ? -1 : frames.map(({ at }) => isLit(camera, at)).lastIndexOf(true);
