import { View } from "react-native";
import { classes } from "../../theme/classes";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

/** A small label on a picture. Red, with a dot, is kept for LIVE. */
export default function Badge({ text, icon, isLive = false }) {
  return (
    <View
      className={classes(
        "max-w-full flex-row items-center gap-1 rounded-pill px-1.5 py-0.5",
        isLive ? "bg-danger" : "bg-smoke",
      )}
    >
      {isLive && <View className="size-1.5 rounded-full bg-white" />}
      {icon && <Icon name={icon} size={11} color={COLORS.white} />}
      <AppText variant="tiny" maxFontSizeMultiplier={1.15} className="shrink text-white">
        {text}
      </AppText>
    </View>
  );
}
