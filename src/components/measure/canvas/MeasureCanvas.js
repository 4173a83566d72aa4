import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { View } from "react-native";
import { useDrawingStore } from "../../../state/measure/drawingStore";
import { useLocationStore, useLocationUpdates } from "../../../state/gps/locationStore";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { shapeColor } from "../../../theme/shapeColor";
import { usePointPins } from "../group/usePointPins";
import LiveLayer from "../overlay/live/LiveLayer";
import RestingLayer from "../overlay/RestingLayer";
import { useActiveTool } from "../tools/useActiveTool";
import DrawingMap from "./DrawingMap";
import { useCanvasMapType } from "./useCanvasMapType";
import { useCanvasTouches } from "../touch/useCanvasTouches";
import { useLabelOptions } from "../overlay/useLabelOptions";
import { useCanvasViewpoint } from "./useCanvasViewpoint";

/** The map with the drawing on it. `saved` holds the saved `shapes` to draw and those `inView` to snap to. */
export default function MeasureCanvas({ mapRef, pins, saved }) {
  const kind = useDrawingStore((state) => state.present.kind);
  const tool = useActiveTool();
  const pointPins = usePointPins(tool);
  const allPins = useMemo(() => [...pins, ...pointPins], [pins, pointPins]);
  const mapType = useCanvasMapType();
  const isFocused = useIsFocused();
  const fix = useLocationStore((state) => (isFocused ? state.fix : null));
  const bottom = useMeasureViewStore((state) => state.bottom);
  const isLaidOut = useMeasureViewStore((state) => state.isLaidOut);
  const labelOptions = useLabelOptions();
  const viewpointProps = useCanvasViewpoint(mapRef);
  const touchProps = useCanvasTouches(mapRef, tool, saved.inView, labelOptions);
  useLocationUpdates(isFocused);

  const color = shapeColor({ kind });

  return (
    <View testID="measure-canvas" collapsable={false} className="absolute inset-0 overflow-hidden" {...touchProps}>
      <DrawingMap
        ref={mapRef}
        testID="measure-map"
        isFlat
        mapType={mapType}
        savedShapes={saved.shapes}
        color={color}
        pins={allPins}
        userFix={fix}
        creditInset={bottom}
        {...viewpointProps}
      />
      {isFocused && mapType !== "standard" && <StatusBar style="light" />}
      {isLaidOut && <RestingLayer tool={tool} color={color} labelOptions={labelOptions} />}
      <LiveLayer color={color} />
    </View>
  );
}
