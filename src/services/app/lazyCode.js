/** A phone's bundle holds all of the app's code, so nothing can fail to arrive. */
export function guardLazyCode() {}
export const keepCodeForOffline = () => {};
