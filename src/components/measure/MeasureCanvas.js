import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { View } from "react-native";
import { useDrawing } from "../../state/drawingStore";
import { useLocationStore, useLocationUpdates } from "../../state/locationStore";
import { setMeasureView, useMeasureViewStore } from "../../state/measureViewStore";
import { shapeColor } from "../../theme/shapeColor";
import { mapShapesOf } from "../../utils/drawing/drawing";
import MapSurface from "../map/MapSurface";
import LiveLayer from "./LiveLayer";
import RestingLayer from "./RestingLayer";
import { useCanvasMapType } from "./useCanvasMapType";
import { useCanvasTouches } from "./useCanvasTouches";
import { useLabelOptions } from "./useLabelOptions";
import { useCanvasCamera } from "./useCanvasCamera";

// A hidden tab is laid out with no size on the web.
const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setMeasureView({ size: layout });

/** The map with the drawing on it. `saved` holds the saved `shapes` to draw and those `inView` to snap to. */
export default function MeasureCanvas({ mapRef, saved }) {
  const drawing = useDrawing();
  const mapType = useCanvasMapType();
  const isFocused = useIsFocused();
  const fix = useLocationStore((state) => (isFocused ? state.fix : null));
  const bottom = useMeasureViewStore((state) => state.bottom);
  const labelOptions = useLabelOptions();
  const cameraProps = useCanvasCamera(mapRef);
  const touchProps = useCanvasTouches(mapRef, saved.inView, labelOptions);
  useLocationUpdates(isFocused);

  const color = shapeColor({ kind: drawing.kind });
  const own = useMemo(
    () => mapShapesOf(drawing).map((shape) => ({ ...shape, color, isGlowing: true })),
    [drawing, color],
  );
  const shapes = useMemo(() => [...saved.shapes, ...own], [saved.shapes, own]);

  return (
    <View
      testID="measure-canvas"
      collapsable={false}
      className="absolute inset-0 overflow-hidden"
      onLayout={handleLayout}
      {...touchProps}
    >
      <MapSurface
        ref={mapRef}
        testID="measure-map"
        isFlat
        mapType={mapType}
        shapes={shapes}
        userFix={fix}
        creditInset={bottom}
        {...cameraProps}
      />
      {isFocused && mapType !== "standard" && <StatusBar style="light" />}
      <RestingLayer drawing={drawing} color={color} labelOptions={labelOptions} />
      <LiveLayer color={color} />
    </View>
  );
}
