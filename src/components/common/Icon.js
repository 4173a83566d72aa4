import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { scaled } from "../../theme/scale";
import { COLORS } from "../../theme/tokens";

/** Decorative: the control around it carries the label. */
export default memo(function Icon({ name, size = 20, color = COLORS.ink }) {
  return <Ionicons name={name} size={scaled(size)} color={color} aria-hidden />;
});
