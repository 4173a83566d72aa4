import { useMemo, useState } from "react";
import { View } from "react-native";
import { useMapType } from "../../../state/map/useMapType";
import { scaled } from "../../../theme/scale";
import { shapeColor } from "../../../theme/shapeColor";
import { COLORS } from "../../../theme/tokens";
import { viewpointOnShapes, drawablePoints, drawableShapes, pinsOnSpecks } from "../../../utils/files/framing";
import { createViewport } from "../../../utils/geo/viewport";
import Card from "../../common/Card";
import SizesCaption from "../SizesCaption";
import StillMap from "../StillMap";

const PADDING = { top: scaled(40), right: scaled(24), bottom: scaled(40), left: scaled(24) };

const NONE = [];

const pinOf = ({ lat, lng, name }, index) => ({
  id: `point-${index}`,
  lat,
  lng,
  color: COLORS.dangerBright,
  icon: "heart",
  label: name,
});

/** Where a file's shapes or `points` lie, and what they add up to. */
export default function ImportOverview({ fileName, measurements, points = NONE, warnings }) {
  const mapType = useMapType();
  const [size, setSize] = useState(null);
  const shapes = useMemo(
    () => drawableShapes(measurements).map((shape) => ({ ...shape, color: shapeColor(shape) })),
    [measurements],
  );
  const scene = useMemo(() => {
    if (!size) return null;
    const viewpoint = viewpointOnShapes(shapes, size, PADDING, points);
    const specks = pinsOnSpecks(shapes, createViewport({ ...viewpoint, ...size }));
    return { viewpoint, pins: [...specks, ...drawablePoints(points).map(pinOf)] };
  }, [shapes, points, size]);

  // On the web, a screen under the Paywall is laid out with no size.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

  return (
    <Card>
      <View className="aspect-[16/9] bg-track" onLayout={handleLayout}>
        {scene && <StillMap testID="import-map" {...scene} mapType={mapType} shapes={shapes} />}
      </View>
      <SizesCaption shapes={measurements} drawnCount={shapes.length} title={fileName} warnings={warnings} />
    </Card>
  );
}
