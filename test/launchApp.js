// Screen tests drive the whole app through these.
import { setConnected } from "@react-native-community/netinfo";
import { act, cleanupAsync, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import fs from "node:fs";
import path from "node:path";
import { BackHandler, DeviceEventEmitter, Platform } from "react-native";
import { resetStores } from "zustand";
import App from "../App";
import { queryClient } from "../src/state/app/queryClient";
import { useStartupStore } from "../src/state/app/useStartup";

// The app loads a screen when it opens. On a cold cache, compiling them all would take much of the first test's time.
const SCREENS = path.join(__dirname, "../src/screens");
for (const file of fs.readdirSync(SCREENS)) if (file.endsWith("Screen.js")) require(path.join(SCREENS, file));

queryClient.setDefaultOptions({ queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity } });
afterEach(() => act(() => setConnected(true)));

/** Starts the app, or restarts it: only what reached storage is kept. */
export async function launchApp(findFirstScreen = () => screen.findByRole("tab", { name: "GPS" })) {
  await cleanupAsync();
  queryClient.clear();
  resetStores();
  render(<App />);
  await findFirstScreen();
  // The map reports its first camera a moment after it shows.
  await act(async () => {});
  await waitFor(() => expect(useStartupStore.getState().isComplete).toBe(true));
}

/** Waits for a control, presses it, and lets what that started settle. */
export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const openTab = (name) => press(name, "tab");

export const testOnAndroid = Platform.OS === "android" ? test : test.skip;

/** Presses Android's back button, and gives whether that left the app. */
export async function pressBack() {
  const exit = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  const hasLeft = exit.mock.calls.length > 0;
  exit.mockRestore();
  return hasLeft;
}
