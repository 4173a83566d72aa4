import { View } from "react-native";
import AppText from "../common/AppText";

/** One reading; a dash stands for a missing `value`. */
export default function Readout({ title, value, action }) {
  const shown = value ?? "—";
  return (
    <View className="flex-1 flex-row items-center rounded-panel border border-divider bg-white py-3 pl-3.5 pr-1">
      <View accessible role="group" aria-label={`${title}: ${shown}`} className="flex-1">
        <AppText variant="caption">{title}</AppText>
        <AppText variant="section">{shown}</AppText>
      </View>
      {action}
    </View>
  );
}
