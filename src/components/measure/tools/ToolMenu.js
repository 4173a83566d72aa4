import { ScrollView, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useDrawingStore } from "../../../state/measure/drawingStore";
import { setMeasureOptions, useMeasureOptionsStore } from "../../../state/measure/measureOptionsStore";
import { COLORS } from "../../../theme/tokens";
import { kindOf } from "../../../utils/geo/shape";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";
import GlassPanel from "../../common/GlassPanel";
import SwitchRow from "../../common/lists/SwitchRow";
import { useIsLandUnfound } from "../find/useLandSearch";
import { useActiveTool } from "./useActiveTool";
import { titleKeyOf, useUsableTools } from "./useUsableTools";

function ToolTile({ icon, title, ...press }) {
  return (
    <Tappable label={title} className="w-1/2 flex-row items-center justify-start gap-1.5 pl-2 py-1" {...press}>
      <Icon name={icon} color={COLORS.action} />
      <AppText variant="label" maxFontSizeMultiplier={1.25} className="flex-1 text-ink">
        {title}
      </AppText>
    </Tappable>
  );
}

/** The tools behind "More". It is an overlay, since iOS cannot open one dialog while another is closing. */
export default function ToolMenu({ onPick }) {
  const { t } = useTranslation();
  const isSnapping = useMeasureOptionsStore((state) => state.isSnapping);
  const isAligning = useMeasureOptionsStore((state) => state.isAligning);
  const hasCorners = useDrawingStore(({ present }) => kindOf(present).hasCorners);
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
        {hasCorners && (
          <SwitchRow
            icon="tablet-landscape-outline"
            title={t("measure.tools.align")}
            className="gap-2 border-t border-divider px-3"
            isOn={isAligning}
            onChange={(isOn) => setMeasureOptions({ isAligning: isOn })}
          />
        )}
      </ScrollView>
    </GlassPanel>
  );
}
