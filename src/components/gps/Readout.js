import { View } from "react-native";
import { scaled, textScale } from "../../theme/scale";
import AppText from "../common/AppText";

/** One reading; a dash stands for a missing `value`. It takes a row of its own if it would get less than `room`. */
export default function Readout({ title, value, room, action }) {
  const shown = value ?? "—";
  return (
    <View
      className="grow flex-row items-center rounded-panel border border-divider bg-white py-2.5 pl-3.5 pr-1 sm:py-5 sm:pl-5"
      style={{ flexBasis: scaled(room) * textScale() }}
    >
      <View accessible role="group" aria-label={`${title}: ${shown}`} className="flex-1">
        <AppText variant="caption">{title}</AppText>
        <AppText variant="section">{shown}</AppText>
      </View>
      {action}
    </View>
  );
}
