import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a Google address to test the connection; the app contacts no such host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange(isOnline)` now and on every change. Returns a function that stops it. */
export const watchConnection = (onChange) => NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
