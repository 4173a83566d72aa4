import { readMessage } from "../../utils/pages/messages.js";

/** Sends `{ type, … }` to the app. */
export function send(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, window.location.origin);
}

/** Hands each of the app's messages to the handler that is named after its type. */
export function listen(handlers) {
  const byType = new Map(Object.entries(handlers));
  function receive({ data, source }) {
    // A WebView's messages have no source.
    if (source && source !== window.parent) return;
    const message = readMessage(data);
    byType.get(message?.type)?.(message);
  }
  // Android dispatches on the document, without bubbling; iOS and browsers dispatch on the window.
  window.addEventListener("message", receive, { capture: true });
}
