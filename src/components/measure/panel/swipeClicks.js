/** On a phone, a pan that starts cancels the press under it. */
export const dropSwipeClicks = () => undefined;
