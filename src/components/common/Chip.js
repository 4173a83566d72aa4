import { View } from "react-native";
import { classes } from "../../theme/classes";
import { COLORS } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** A filter or shortcut. With `isChosen` set either way, it is a checkbox to a screen reader. */
export default function Chip({ title, icon, iconColor = COLORS.body, isChosen, ...props }) {
  return (
    <Tappable label={title} role={isChosen === undefined ? "button" : "checkbox"} aria-checked={isChosen} {...props}>
      <View
        className={classes(
          "flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-2",
          isChosen ? "border-action bg-action" : "border-divider bg-white",
        )}
      >
        {icon && <Icon name={icon} size={16} color={isChosen ? COLORS.white : iconColor} />}
        <AppText variant="label" className={isChosen ? "text-white" : "text-ink"}>
          {title}
        </AppText>
      </View>
    </Tappable>
  );
}
