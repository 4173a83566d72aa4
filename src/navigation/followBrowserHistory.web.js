// The browser's history gets one entry for each step that the app can go back. The entries name no screen: React
// Navigation's links would put places into addresses, and let Forward reopen a 360° view past its quota.

const stepsBack = ({ routes, index }) => index + (routes[0].state?.history?.length ?? 1) - 1;
const entryDepth = () => history.state?.depth ?? 0;

/** Makes the browser's Back button go back within the app. Returns a function that stops it. */
export function followBrowserHistory(navigation) {
  let isCatchingUp = false;

  function catchUp() {
    if (isCatchingUp || !navigation.isReady()) return;
    const depth = stepsBack(navigation.getRootState());
    for (let next = entryDepth() + 1; next <= depth; next++) history.pushState({ depth: next }, "");
    isCatchingUp = entryDepth() > depth;
    if (isCatchingUp) history.go(depth - entryDepth());
  }

  function handleTravel() {
    const isBack = !isCatchingUp && entryDepth() < stepsBack(navigation.getRootState());
    isCatchingUp = false;
    if (isBack && !document.querySelector("[aria-modal]")) navigation.goBack();
    // The top dialog answers Esc, and asks first where typed text would be lost.
    else if (isBack) document.dispatchEvent(new KeyboardEvent("keyup", { key: "Escape" }));
    // A screen or a dialog that stays gets its entry back.
    catchUp();
  }

  const stopListening = navigation.addListener("state", catchUp);
  window.addEventListener("popstate", handleTravel);
  return () => {
    stopListening();
    window.removeEventListener("popstate", handleTravel);
  };
}
