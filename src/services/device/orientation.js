import { lockAsync, OrientationLock } from "expo-screen-orientation";

// Tablets that share their screen between apps refuse a lock, and turn by themselves.
const lock = (orientation) => lockAsync(orientation).catch(() => {});

export const holdPortrait = () => lock(OrientationLock.PORTRAIT_UP);
export const followDevice = () => lock(OrientationLock.DEFAULT);
export const holdLandscape = () => lock(OrientationLock.LANDSCAPE);
