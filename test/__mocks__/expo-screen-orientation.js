export const OrientationLock = { DEFAULT: 0, PORTRAIT_UP: 3, LANDSCAPE: 5 };

let lock = OrientationLock.PORTRAIT_UP;

export const getOrientationLockAsync = async () => lock;

export async function lockAsync(orientationLock) {
  if (!Object.values(OrientationLock).includes(orientationLock)) {
    throw new TypeError(`Invalid Orientation Lock: ${orientationLock}`);
  }
  lock = orientationLock;
}

export const Orientation = { UNKNOWN: 0, PORTRAIT_UP: 1, PORTRAIT_DOWN: 2, LANDSCAPE_LEFT: 3, LANDSCAPE_RIGHT: 4 };

const listeners = new Set();

export const getOrientationAsync = async () => Orientation.PORTRAIT_UP;
export const emitOrientation = (orientation) =>
  listeners.forEach((listener) => listener({ orientationInfo: { orientation } }));

export function addOrientationChangeListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
