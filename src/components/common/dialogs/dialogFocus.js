import { createContext, useContext, useEffect, useRef } from "react";
import { Platform } from "react-native";

// Android gives a dialog's window the focus a moment after showing it.
const WINDOW_FOCUS_MS = 150;

/** Whether the dialog around is on the screen yet, or null outside one. */
export const IsDialogShown = createContext(null);

/** A TextInput's props for `autoFocus`. Android raises no keyboard for a field whose dialog cannot take the focus yet. */
export function useAutoFocus(autoFocus) {
  const ref = useRef(null);
  const isShown = useContext(IsDialogShown);
  const mustWait = Boolean(autoFocus) && Platform.OS === "android" && isShown !== null;

  useEffect(() => {
    if (!mustWait || !isShown) return undefined;
    const timer = setTimeout(() => ref.current?.focus(), WINDOW_FOCUS_MS);
    return () => clearTimeout(timer);
  }, [mustWait, isShown]);

  return mustWait ? { ref } : { autoFocus };
}
