import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** A clear sheet over the whole map to draw on, which touches pass through. */
export default function Sheet({ viewport, testID, children }) {
  return (
    <View pointerEvents="none" testID={testID} style={StyleSheet.absoluteFill}>
      <Svg width={viewport.width} height={viewport.height}>
        {children}
      </Svg>
    </View>
  );
}
