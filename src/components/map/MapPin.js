import { View } from "react-native";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

/** A pin whose tip is the middle of its bottom edge. With `count` it stands for that many. */
export default function MapPin({ color, icon = "ellipse", count }) {
  return (
    <View collapsable={false} className="size-11 items-center justify-end">
      <View
        className="absolute bottom-0.5 size-3"
        style={{ backgroundColor: color, transform: [{ rotate: "45deg" }] }}
      />
      <View
        className="mb-1.5 h-8 min-w-8 items-center justify-center rounded-full border-2 border-white px-1"
        style={{ backgroundColor: color, boxShadow: "0 1px 3px rgba(0,0,0,0.4)" }}
      >
        {count ? (
          <AppText variant="tiny" allowFontScaling={false} className="text-white">
            {count > 999 ? "999+" : count}
          </AppText>
        ) : (
          <Icon name={icon} size={icon === "ellipse" ? 10 : 15} color={COLORS.white} />
        )}
      </View>
    </View>
  );
}
