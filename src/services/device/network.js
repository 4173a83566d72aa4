import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a Google address to test the connection; the app contacts no such host.
NetInfo.configure({ reachabilityShouldRun: () => false });
// In Chromium it hears only of a change in the line's speed, which need not come with losing or regaining the line.
for (const type of ["online", "offline"]) globalThis.addEventListener?.(type, () => NetInfo.refresh());

/** Calls `onChange(isOnline)` now and on every change. Returns a function that stops it. */
export const watchConnection = (onChange) => NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
