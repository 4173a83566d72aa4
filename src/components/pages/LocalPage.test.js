import { act, render, screen } from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { createRef } from "react";
import { AppState, Linking, Platform } from "react-native";
import { mayNavigate, messagesTo, sendFromPage } from "react-native-webview";
import { PAGE_STATUS } from "../../utils/pages/messages";
import LocalPage from "./LocalPage";

const webView = () => screen.getByTestId("globe-page");
const PROCESS_GONE = Platform.select({ ios: "onContentProcessDidTerminate", android: "onRenderProcessGone" });
const killProcess = () => act(() => webView().props[PROCESS_GONE]({ nativeEvent: {} }));

async function showPage() {
  const props = { ref: createRef(), onMessage: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn() };
  render(<LocalPage page="globe" label="Globe" {...props} />);
  await act(async () => {});
  return props;
}

function moveApp(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

test("the page is a file on the device, and may read no other file", async () => {
  await showPage();
  expect(webView().props.source.uri).toMatch(/^file:\/\/\/.*\.html$/);
  expect(webView().props.allowFileAccessFromFileURLs).toBeFalsy();
  expect(webView().props.allowUniversalAccessFromFileURLs).toBeFalsy();
});

test("text crosses the bridge unchanged in both directions", async () => {
  const { ref, onMessage } = await showPage();
  const message = { type: "title", text: `</script><b>"'\`\${x}\\ \u2028 🌍 مرحبا` };
  ref.current.post(message);
  await sendFromPage(webView(), message);
  expect(messagesTo(webView())).toEqual([message]);
  expect(onMessage.mock.calls).toEqual([[message]]);
});

test.each(["", "not JSON", "null", "7", "{}"])("%j from the page is ignored", async (data) => {
  const { onMessage } = await showPage();
  webView().props.onMessage({ nativeEvent: { data } });
  expect(onMessage).not.toHaveBeenCalled();
});

test("the page goes nowhere else, and nothing opens in the system's browser", async () => {
  await showPage();
  const { uri } = webView().props.source;
  expect(mayNavigate(webView(), uri)).toBe(true);
  expect(mayNavigate(webView(), uri.replace("file:///", "file:///private/"))).toBe(true);
  for (const url of [uri.replace("file://", "https://example.test"), "tel:1", "file:///notes.html", "about:blank"])
    expect(mayNavigate(webView(), url)).toBe(false);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test.each([
  ["process", killProcess],
  ["WebGL context", () => sendFromPage(webView(), { type: PAGE_STATUS.lost })],
])("a page that loses its %s comes back in a new WebView", async (_what, lose) => {
  const { ref, onReady } = await showPage();
  await sendFromPage(webView(), { type: PAGE_STATUS.ready });
  ref.current.post({ type: "before" });
  await lose();
  await sendFromPage(webView(), { type: PAGE_STATUS.ready });
  ref.current.post({ type: "after" });
  expect(onReady).toHaveBeenCalledTimes(2);
  expect(messagesTo(webView())).toEqual([{ type: "after" }]);
});

test("a page lost in the background waits for the user's return", async () => {
  await showPage();
  moveApp("background");
  killProcess();
  expect(screen.queryByTestId("globe-page")).toBeNull();
  moveApp("active");
  expect(webView()).toBeTruthy();
});

test("a page that keeps dying is given up", async () => {
  const { onUnavailable } = await showPage();
  for (let loss = 0; loss < 4; loss++) killProcess();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId("globe-page")).toBeNull();
});

test("a page without WebGL is unavailable", async () => {
  const { onUnavailable } = await showPage();
  await sendFromPage(webView(), { type: PAGE_STATUS.unavailable });
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test("a page that cannot be copied to the device is unavailable", async () => {
  jest.spyOn(Asset, "loadAsync").mockRejectedValueOnce(new Error("No space left"));
  const { onUnavailable } = await showPage();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
