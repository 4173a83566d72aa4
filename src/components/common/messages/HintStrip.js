import { View } from "react-native";
import { classes } from "../../../theme/classes";
import { COLORS } from "../../../theme/tokens";
import AppText from "../AppText";
import Icon from "../Icon";
import Tappable from "../Tappable";

/** One tinted line. `tone` is "action", "success", "caution", "danger" or "premium". `onAction` adds a button. */
export default function HintStrip({ text, icon, tone = "action", actionTitle, onAction, className }) {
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
      {onAction && (
        <Tappable label={actionTitle} className="max-w-[45%] pl-1.5" onPress={onAction}>
          <AppText variant="label" className="text-center underline" style={{ color: COLORS[tone] }}>
            {actionTitle}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}
