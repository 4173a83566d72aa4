import { ScrollView } from "react-native";

/** Holds a message in place of the results: near the top, where a keyboard leaves it in view. */
export default function SearchStatus({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
      {children}
    </ScrollView>
  );
}
