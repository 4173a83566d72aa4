import { useIsFocused } from "@react-navigation/native";

const SHOWN = { position: "absolute", inset: 0, display: "flex", flexDirection: "column", contain: "strict" };
const COVERED = { ...SHOWN, contentVisibility: "hidden" };

/** A browser goes on painting a covered tab, and the keyboard reaches it. This stops both, and keeps its layout. */
export default function TabScene({ children }) {
  return <div style={useIsFocused() ? SHOWN : COVERED}>{children}</div>;
}
