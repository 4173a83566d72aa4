import { View } from "react-native";
import { classes } from "../../theme/classes";
import Badge from "./Badge";

export default function BadgeRow({ badges, className, ...props }) {
  return (
    <View pointerEvents="none" className={classes("flex-row flex-wrap gap-1", className)} {...props}>
      {badges.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </View>
  );
}
