import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { useDrawing } from "../../../state/measure/drawingStore";
import { metersBetween } from "../../../utils/geo/geodesic";
import { unrecordedEdges } from "../../../utils/measure/walk/unrecorded";
import HintStrip from "../../common/messages/HintStrip";

export default function UnrecordedStrip() {
  const { t, format } = useTranslation();
  const unit = useSettingsStore((state) => state.lengthUnit);
  const edges = unrecordedEdges(useDrawing());
  if (edges.length === 0) return null;
  const meters = edges.reduce((sum, [from, to]) => sum + metersBetween(from, to), 0);
  const text = t("measure.gps.unrecorded", { length: format.travel(meters, unit) });
  return (
    <View pointerEvents="none" className="max-w-full">
      <HintStrip tone="caution" icon="footsteps" text={text} />
    </View>
  );
}
