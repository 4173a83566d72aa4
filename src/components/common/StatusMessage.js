import { View } from "react-native";
import { COLORS } from "../../theme/tokens";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

/** An empty or error state, with the next step as its button. */
export default function StatusMessage({ icon, title, message, actionTitle, onAction, children }) {
  return (
    <View className="grow items-center justify-center gap-2 p-5">
      {icon && (
        <View className="mb-1 size-14 items-center justify-center rounded-full bg-actionTint">
          <Icon name={icon} size={28} color={COLORS.action} />
        </View>
      )}
      <AppText variant="section" className="text-center">
        {title}
      </AppText>
      {Boolean(message) && <AppText className="max-w-sm text-center">{message}</AppText>}
      {onAction && <Button title={actionTitle} className="mt-2 px-6" onPress={onAction} />}
      {children}
    </View>
  );
}
