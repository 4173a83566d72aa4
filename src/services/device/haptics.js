import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// A device without a motor rejects; feedback is never worth an error.
const pulse = (play) => () => {
  if (Platform.OS !== "web") play().catch(() => {});
};
const impact = (style) => pulse(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle[style]));
const outcome = (type) => pulse(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType[type]));

export const haptics = {
  light: impact("Light"),
  medium: impact("Medium"),
  heavy: impact("Heavy"),
  success: outcome("Success"),
  warning: outcome("Warning"),
  error: outcome("Error"),
};
