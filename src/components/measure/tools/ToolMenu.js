import { ScrollView, View } from "react-native";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { setMeasureOptions, useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import { isComplete, roomIn } from "../../../utils/measure/drawing";
import GlassPanel from "../../common/GlassPanel";
import SwitchRow from "../../common/SwitchRow";
import ToolTile from "./ToolTile";

const hasRoom = (drawing) => roomIn(drawing) > 0;
const LINES = ["area", "distance"];

const TOOLS = [
  { name: "cutOut", icon: "cut-outline", kinds: ["area"], canUse: isComplete },
  { name: "trace", icon: "brush-outline", kinds: LINES, canUse: hasRoom },
  { name: "type", icon: "keypad-outline", canUse: hasRoom },
  { name: "position", icon: "location-outline", canUse: hasRoom },
  { name: "walk", icon: "walk-outline", kinds: LINES, canUse: hasRoom },
  { name: "details", icon: "list-outline", titleKey: "saved.details.title", canUse: isComplete },
  { name: "share", icon: "share-outline", titleKey: "saved.share", canUse: isComplete },
];

/** The tools behind "More". It is an overlay, since iOS cannot open one dialog while another is closing. */
export default function ToolMenu({ onPick }) {
  const { t } = useTranslation();
  const drawing = useDrawing();
  const isSnapping = useMeasureOptionsStore((state) => state.isSnapping);
  const tools = TOOLS.filter(({ kinds }) => !kinds || kinds.includes(drawing.kind));

  return (
    <GlassPanel style={{ flexShrink: 1 }}>
      <ScrollView>
        <View className="flex-row flex-wrap p-1">
          {tools.map(({ name, icon, titleKey = `measure.tools.${name}`, canUse }) => (
            <ToolTile
              key={name}
              icon={icon}
              title={t(titleKey)}
              isDisabled={!canUse(drawing)}
              onPress={() => onPick(name)}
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
