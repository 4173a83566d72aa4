import { useMemo, useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/languageStore";
import { useMapType } from "../../state/useMapType";
import { scaled } from "../../theme/scale";
import { shapeColor } from "../../theme/shapeColor";
import { cameraOnShapes, drawableShapes } from "../../utils/files/framing";
import { listTotals } from "../../utils/measurements/sizes";
import AppText from "../common/AppText";
import Card from "../common/Card";
import StillMap from "./StillMap";
import { useShareWords } from "./useShareWords";

const MARGIN = 28;

/** Where a file's shapes lie, and what they add up to. */
export default function ImportOverview({ fileName, measurements }) {
  const { t } = useTranslation();
  const { sizeLine } = useShareWords();
  const mapType = useMapType();
  const [size, setSize] = useState(null);
  const totals = useMemo(() => listTotals(measurements), [measurements]);
  const shapes = useMemo(
    () => drawableShapes(measurements).map((shape) => ({ ...shape, color: shapeColor(shape) })),
    [measurements],
  );
  const camera = useMemo(() => size && cameraOnShapes(shapes, size, scaled(MARGIN)), [shapes, size]);

  // On the web, a screen under the Paywall is laid out with no size.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

  return (
    <Card>
      <View className="aspect-[2/1] bg-track" onLayout={handleLayout}>
        {camera && <StillMap testID="import-map" camera={camera} mapType={mapType} shapes={shapes} />}
      </View>
      <View className="px-4 py-2.5">
        <AppText variant="strong" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="caption">
          {[t("files.measurementCount", { count: measurements.length }), ...totals.map(sizeLine)].join(" · ")}
        </AppText>
      </View>
    </Card>
  );
}
