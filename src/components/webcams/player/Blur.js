import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet } from "react-native";

/** A camera's thumbnail, filling its parent. It is cropped, so the player shows it only out of focus. */
export default memo(function Blur({ camera, radius = 6, opacity = 1 }) {
  return (
    <Image
      source={camera.thumbnailUrl}
      blurRadius={radius}
      cachePolicy="memory"
      accessibilityLabel=""
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
});
