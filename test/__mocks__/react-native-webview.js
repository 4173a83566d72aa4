// Stands in for the native view, and for the page inside it. Find one by its test id, such as "globe-page".
import { act } from "@testing-library/react-native";
import { useImperativeHandle, useState } from "react";
import { View } from "react-native";

const { createOnShouldStartLoadWithRequest, defaultOriginWhitelist } = jest.requireActual(
  "react-native-webview/lib/WebViewShared",
);

export function WebView({ ref, ...props }) {
  const [posted] = useState([]);
  useImperativeHandle(ref, () => ({
    postMessage(text) {
      if (typeof text !== "string") throw new TypeError("The native command takes a string");
      posted.push(text);
    },
  }));
  return <View {...props} posted={posted} />;
}

/** What the app has posted to this page, oldest first. */
export const messagesTo = (webView) => webView.props.posted.map((text) => JSON.parse(text));

/** Speaks as the page. It starts with { type: PAGE_STATUS.ready }. */
export const sendFromPage = (webView, message) =>
  act(async () => webView.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

/** Whether the page may go to `url`, by the library's own rules. */
export function mayNavigate({ props }, url) {
  let answer;
  const { originWhitelist = defaultOriginWhitelist, onShouldStartLoadWithRequest } = props;
  const ask = createOnShouldStartLoadWithRequest(
    (isAllowed) => (answer = isAllowed),
    originWhitelist,
    onShouldStartLoadWithRequest,
  );
  ask({ nativeEvent: { url } });
  return answer;
}
