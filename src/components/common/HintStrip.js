import { View } from "react-native";
import { classes } from "../../theme/classes";
import { COLORS } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

/** One tinted line. `tone` is "action", "success", "caution", "danger" or "premium". */
export default function HintStrip({ text, icon, tone = "action", className }) {
  return (
    <View
      role={tone === "caution" || tone === "danger" ? "alert" : undefined}
      className={classes("flex-row items-center justify-center gap-1.5 rounded-segment px-2.5 py-1.5", className)}
      style={{ backgroundColor: COLORS[`${tone}Tint`] }}
    >
      {icon && <Icon name={icon} size={14} color={COLORS[tone]} />}
      <AppText variant="caption" className="shrink text-center" style={{ color: COLORS[tone] }}>
        {text}
      </AppText>
    </View>
  );
}
