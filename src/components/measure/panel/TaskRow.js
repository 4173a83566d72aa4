import { View } from "react-native";
import Button from "../../common/Button";
import HintStrip from "../../common/HintStrip";

/** Takes the tool picker's place while a cut-out or a trace is under way. */
export default function TaskRow({ icon, hint, actionTitle, onAction }) {
  return (
    <View className="flex-row gap-1.5">
      <HintStrip icon={icon} tone="premium" text={hint} className="flex-1 rounded-button" />
      <Button title={actionTitle} tone="neutral" onPress={onAction} />
    </View>
  );
}
