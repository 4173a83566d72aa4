import { View } from "react-native";
import { classes } from "../../theme/classes";
import AppText from "./AppText";

export default function NoticeBubble({ text, className }) {
  return (
    <View
      role="status"
      testID="toast"
      pointerEvents="none"
      className={classes("max-w-full rounded-panel border border-outline bg-ink px-4 py-3 sm:max-w-md", className)}
    >
      <AppText variant="label" className="text-white">
        {text}
      </AppText>
    </View>
  );
}
