import { lockAsync, OrientationLock } from "expo-screen-orientation";

// A page may hold an orientation only while it is full screen, and lets go when that ends.
export function followDevice() {
  if (document.fullscreenElement) document.exitFullscreen().catch(() => {});
}

export const holdPortrait = followDevice;

// Desktops refuse the lock and iPhones the full screen; the player then fills the window as it is.
export function holdLandscape() {
  document.documentElement
    .requestFullscreen?.()
    .then(() => lockAsync(OrientationLock.LANDSCAPE))
    .catch(() => {});
}
