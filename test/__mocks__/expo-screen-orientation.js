export const OrientationLock = { DEFAULT: 0, PORTRAIT_UP: 3, LANDSCAPE: 5 };

let lock = OrientationLock.PORTRAIT_UP;

export const getOrientationLockAsync = async () => lock;

export async function lockAsync(orientationLock) {
  if (!Object.values(OrientationLock).includes(orientationLock)) {
    throw new TypeError(`Invalid Orientation Lock: ${orientationLock}`);
  }
  lock = orientationLock;
}
