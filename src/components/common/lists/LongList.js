import { FlatList, Platform } from "react-native";

/**
 * A FlatList that draws only two screenfuls beyond each edge. Its rows should be memoized, since every row is asked to
 * render again as the list scrolls.
 */
export default function LongList(list) {
  return (
    <FlatList
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll counts as a drag, also the one that a shorter list causes while typing.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      {...list}
    />
  );
}
