import { View } from "react-native";
import { classes } from "../../theme/classes";
import AppText from "./AppText";

/** A white group on a page, with an optional heading above it. */
export default function Card({ title, className, children }) {
  return (
    <View className="gap-1.5">
      {Boolean(title) && (
        <AppText variant="label" role="heading" className="px-4">
          {title}
        </AppText>
      )}
      <View className={classes("overflow-hidden rounded-panel border border-divider bg-white", className)}>
        {children}
      </View>
    </View>
  );
}
