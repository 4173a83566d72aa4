import { View } from "react-native";
import { classes } from "../../../theme/classes";
import { COLORS } from "../../../theme/tokens";
import AppText from "../AppText";
import Icon from "../Icon";
import Tappable from "../Tappable";

/** A title with an optional detail line, between `icon` (or `leading`) and `trailing`. Tappable with `onPress`. */
export default function ListRow({ title, detail, icon, leading, trailing, className, ...props }) {
  const Row = props.onPress ? Tappable : View;
  const label = props.onPress && { label: [title, detail].filter(Boolean).join(", ") };
  return (
    <Row {...label} className={classes("min-h-12 flex-row items-center gap-3 px-4 py-2", className)} {...props}>
      {leading ?? (icon && <Icon name={icon} color={COLORS.action} />)}
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      </View>
      {trailing}
    </Row>
  );
}
