/** Makes the browser ask before it reloads or leaves the page, whenever `wouldLoseWork()`. Returns a function that stops it. */
export function askBeforeLeaving(wouldLoseWork) {
  const ask = (event) => wouldLoseWork() && event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}
