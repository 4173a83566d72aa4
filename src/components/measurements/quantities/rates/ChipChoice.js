import { View } from "react-native";
import AppText from "../../../common/AppText";
import Chip from "../../../common/Chip";

/** One of a few `options` ({ value, title }), as chips that wrap. */
export default function ChipChoice({ label, options, value, onChange, children }) {
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
        {options.map(({ value: own, title }) => (
          <Chip key={own} role="radio" title={title} isChosen={own === value} onPress={() => onChange(own)} />
        ))}
        {children}
      </View>
    </View>
  );
}
