import { View } from "react-native";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

/** A camera's time of day, after a sun or a moon. */
export default function LocalTime({ text, icon }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={12} color={icon === "sunny" ? COLORS.caution : COLORS.premium} />
      <AppText variant="caption" className="shrink">
        {text}
      </AppText>
    </View>
  );
}
