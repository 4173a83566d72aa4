import { Platform, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

// A browser then slides the sheet along with a pan, and does not paint it anew.
const OWN_LAYER = Platform.select({ web: { contain: "strict", willChange: "transform" } });

/** A clear sheet over the whole map to draw on, which touches pass through. */
export default function Sheet({ viewport, testID, children }) {
  return (
    <View pointerEvents="none" testID={testID} style={[StyleSheet.absoluteFill, OWN_LAYER]}>
      <Svg width={viewport.width} height={viewport.height}>
        {children}
      </Svg>
    </View>
  );
}
