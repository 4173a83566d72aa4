/** On phones the navigator answers the back button and the edge swipe itself. */
export const followBrowserHistory = () => () => {};
