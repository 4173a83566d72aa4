import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View } from "react-native";
import { classes } from "../../theme/classes";
import { scaled } from "../../theme/scale";
import { BLUR, RADII, SHADOWS } from "../../theme/tokens";

/** A frosted card. `style` places it and `className` lays out its content. Android has no blur, only the fill. */
export default function GlassPanel({ radius = RADII.panel, shadow = "panel", style, className, children, ...props }) {
  const corners = { borderRadius: scaled(radius) };
  return (
    <View style={[corners, { boxShadow: SHADOWS[shadow] }, style]} {...props}>
      {Platform.OS !== "android" && (
        <BlurView
          intensity={BLUR.panel}
          tint="light"
          style={[StyleSheet.absoluteFill, corners, { overflow: "hidden" }]}
        />
      )}
      <View style={corners} className={classes("shrink overflow-hidden border border-glassEdge bg-glass", className)}>
        {children}
      </View>
    </View>
  );
}
