import { ScrollView, View } from "react-native";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { setMeasureOptions, useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import GlassPanel from "../../common/GlassPanel";
import SwitchRow from "../../common/SwitchRow";
import { TOOLS } from "./tools";
import ToolTile from "./ToolTile";

/** The tools behind "More". It is an overlay, since iOS cannot open one dialog while another is closing. */
export default function ToolMenu({ onPick }) {
  const { t } = useTranslation();
  const drawing = useDrawing();
  const isSnapping = useMeasureOptionsStore((state) => state.isSnapping);
  const tools = TOOLS.filter((tool) => tool.isOffered?.(drawing) ?? true);

  return (
    <GlassPanel style={{ flexShrink: 1 }}>
      <ScrollView>
        <View className="flex-row flex-wrap p-1">
          {tools.map((tool) => (
            <ToolTile
              key={tool.name}
              icon={tool.icon}
              title={t(tool.titleKey ?? `measure.tools.${tool.name}`)}
              isDisabled={tool.canUse?.(drawing) === false}
              onPress={() => onPick(tool)}
            />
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
