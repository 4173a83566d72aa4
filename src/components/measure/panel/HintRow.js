import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { stopTool } from "../../../state/measure/toolStore";
import Button from "../../common/Button";
import HintStrip from "../../common/messages/HintStrip";

/** A tool's hint with its way out, in the kind picker's place. */
export default function HintRow({ tool: { icon, hintKey, leave } }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      <HintStrip
        icon={icon.replace("-outline", "")}
        tone="premium"
        text={t(hintKey)}
        className="flex-1 rounded-button"
      />
      <Button title={t(leave ? "measure.done" : "common.cancel")} tone="neutral" onPress={leave ?? stopTool} />
    </View>
  );
}
