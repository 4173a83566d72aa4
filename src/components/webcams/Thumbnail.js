import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { classes } from "../../theme/classes";
import { MOTION, WEBCAM_COLORS } from "../../theme/tokens";
import Icon from "../common/Icon";
import { CATEGORY_ICONS } from "./categoryIcons";

/** A camera's picture. Its category's colour and icon show until that loads, and where there is none. */
export default function Thumbnail({ camera, className, children }) {
  const color = WEBCAM_COLORS[camera.category];
  return (
    <View className={classes("overflow-hidden bg-space", className)}>
      <View className="absolute inset-0 items-center justify-center" style={{ backgroundColor: `${color}38` }}>
        <Icon name={`${CATEGORY_ICONS[camera.category]}-outline`} size={28} color={color} />
      </View>
      <Image
        source={camera.thumbnailUrl}
        recyclingKey={camera.id}
        cachePolicy="memory"
        transition={MOTION.fadeMs}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
