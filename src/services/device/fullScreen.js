/** On a phone, only the app itself ends its full screen. */
export const watchFullScreenEnd = () => () => {};
