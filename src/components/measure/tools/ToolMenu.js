import { ScrollView, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { setMeasureOptions, useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import GlassPanel from "../../common/GlassPanel";
import SwitchRow from "../../common/SwitchRow";
import { useIsLandUnfound } from "../find/useLandSearch";
import ToolTile from "./ToolTile";
import { useActiveTool } from "./useActiveTool";
import { titleKeyOf, useUsableTools } from "./useUsableTools";

/** The tools behind "More". It is an overlay, since iOS cannot open one dialog while another is closing. */
export default function ToolMenu({ onPick }) {
  const { t } = useTranslation();
  const isSnapping = useMeasureOptionsStore((state) => state.isSnapping);
  const [active, isUnfound] = [useActiveTool(), useIsLandUnfound()];
  const isOnPanel = (tool) => tool.isQuick && !active.name && !isUnfound;
  const tools = useUsableTools().filter((tool) => !isOnPanel(tool));

  return (
    <GlassPanel style={{ flexShrink: 1 }}>
      <ScrollView>
        <View className="flex-row flex-wrap p-1">
          {tools.map((tool) => (
            <ToolTile key={tool.name} icon={tool.icon} title={t(titleKeyOf(tool))} onPress={() => onPick(tool)} />
          ))}
        </View>
        <SwitchRow
          icon="magnet-outline"
          title={t("measure.tools.snap")}
          className="gap-2 border-t border-divider px-3"
          isOn={isSnapping}
          onChange={(isOn) => setMeasureOptions({ isSnapping: isOn })}
        />
      </ScrollView>
    </GlassPanel>
  );
}
