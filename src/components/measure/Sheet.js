import { Platform, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

// A browser then lays out and paints each sheet apart from the rest of the page.
const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    inset: 0,
    ...Platform.select({ web: { contain: "strict", willChange: "transform" } }),
  },
});

/** A clear sheet over the whole map to draw on, which touches pass through. */
export default function Sheet({ viewport, testID, children }) {
  return (
    <View pointerEvents="none" testID={testID} style={styles.sheet}>
      <Svg width={viewport.width} height={viewport.height}>
        {children}
      </Svg>
    </View>
  );
}
