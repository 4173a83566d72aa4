import { View } from "react-native";
import { classes } from "../../../theme/classes";
import { COLORS } from "../../../theme/tokens";
import AppText from "../AppText";
import Button from "../Button";
import Icon from "../Icon";

/** An empty or error state, with the next step as its button. `isCompact` suits a panel over a picture. */
export default function StatusMessage({ icon, title, message, actionTitle, onAction, isCompact = false, children }) {
  return (
    <View className={classes("grow items-center justify-center", isCompact ? "gap-1 p-3" : "gap-2 p-5")}>
      {icon && !isCompact && (
        <View className="mb-1 size-14 items-center justify-center rounded-full bg-actionTint">
          <Icon name={icon} size={28} color={COLORS.action} />
        </View>
      )}
      <AppText variant="section" role="heading" className="text-center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant={isCompact ? "caption" : "body"} aria-live="polite" className="max-w-sm text-center">
          {message}
        </AppText>
      )}
      {onAction && <Button title={actionTitle} className="mt-2 px-6" onPress={onAction} />}
      {children}
    </View>
  );
}
