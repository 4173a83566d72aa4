import { Switch, View } from "react-native";
import { COLORS } from "../../../theme/tokens";
import ListRow from "./ListRow";

/** The whole row is the switch, so that its target is large and it is announced once. */
export default function SwitchRow({ isOn, onChange, ...row }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={isOn}
            trackColor={{ true: COLORS.successBright, false: COLORS.outline }}
            thumbColor={COLORS.white}
            activeThumbColor={COLORS.white}
          />
        </View>
      }
      {...row}
    />
  );
}
